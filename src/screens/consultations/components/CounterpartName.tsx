import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { Counterpart } from "./useCounterpart";

export function CounterpartName({ counterpart }: { counterpart: Counterpart }): ReactNode {
    const { t } = useTranslation("catalog");
    return (
        <View className="shrink flex-row items-center gap-1">
            <AppText variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
                {counterpart.name}
            </AppText>
            {counterpart.isVerifiedDoctor && (
                <View accessible role="img" accessibilityLabel={t("badges.verifiedDoctor")}>
                    <Icon name="checkmark-circle" size={16} color="tint" />
                </View>
            )}
        </View>
    );
}

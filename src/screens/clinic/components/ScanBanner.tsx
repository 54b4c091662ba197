import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { BRAND_GRADIENT } from "@/theme/tokens";

export function ScanBanner({ onPress }: { onPress(): void }): ReactNode {
    const { t } = useTranslation("clinic");
    return (
        <Touchable onPress={onPress} className="overflow-hidden rounded-card bg-tintFill">
            <LinearGradient
                colors={BRAND_GRADIENT}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={StyleSheet.absoluteFill}
            />
            <View className="flex-row items-center gap-3 p-4">
                <View className="h-12 w-12 items-center justify-center">
                    <View className="absolute inset-0 rounded-notice bg-white opacity-20" />
                    <Icon name="scan" size={28} color="onTint" />
                </View>
                <View className="flex-1">
                    <AppText variant="headline" color="onTint">
                        {t("today.scanTitle")}
                    </AppText>
                    <AppText variant="footnote" color="onTint">
                        {t("today.scanText")}
                    </AppText>
                </View>
                <Icon name="chevron-forward" size={18} color="onTint" />
            </View>
        </Touchable>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";

const TIPS = [
    { name: "front", icon: "person-outline" },
    { name: "light", icon: "sunny-outline" },
    { name: "uncovered", icon: "glasses-outline" },
] as const;

export function PhotoTips(): ReactNode {
    const { t } = useTranslation("face");
    return (
        <Card className="flex-row gap-2">
            {TIPS.map(({ name, icon }) => (
                <View key={name} className="flex-1 items-center gap-1">
                    <Icon name={icon} size={22} color="tint" />
                    <AppText variant="caption1" weight={500} className="max-w-[88px] text-center">
                        {t(`tips.${name}`)}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}

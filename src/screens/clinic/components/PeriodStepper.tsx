import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { AppText } from "@/components/text/AppText";

interface PeriodStepperProps {
    title: string;
    unit: "week" | "month";
    isLast?: boolean;
    onStep(direction: -1 | 1): void;
}

export function PeriodStepper({ title, unit, isLast, onStep }: PeriodStepperProps): ReactNode {
    const { t } = useTranslation("clinic");
    return (
        <View className="flex-row items-center">
            <AppText variant="headline" role="heading" className="flex-1 pl-3.5">
                {title}
            </AppText>
            <IconButton
                icon="chevron-back"
                label={t(`period.previous.${unit}`)}
                variant="plain"
                color="tint"
                onPress={() => onStep(-1)}
            />
            <IconButton
                icon="chevron-forward"
                label={t(`period.next.${unit}`)}
                variant="plain"
                color="tint"
                disabled={isLast}
                onPress={() => onStep(1)}
            />
        </View>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";

export function RecoveryProgress({ dayNumber, recoveryDays }: { dayNumber: number; recoveryDays: number }): ReactNode {
    const { t } = useTranslation("evidence");
    const isRecovering = dayNumber <= recoveryDays && recoveryDays > 0;
    const elapsedPercent = isRecovering ? (100 * dayNumber) / recoveryDays : 100;
    const laterText = t(recoveryDays === 0 ? "aftercare.noDowntime" : "aftercare.recovered");
    return (
        <View className="gap-2">
            <AppText variant="title1" role="heading">
                {dayNumber === 0 ? t("aftercare.treatmentDay") : t("aftercare.day", { dayNumber })}
            </AppText>
            {recoveryDays > 0 && (
                <View className="h-2 overflow-hidden rounded-full bg-fill">
                    <View className="h-2 min-w-2 rounded-full bg-tintFill" style={{ width: `${elapsedPercent}%` }} />
                </View>
            )}
            <AppText variant="footnote" color="labelSecondary">
                {isRecovering ? t("aftercare.progress", { recoveryDays }) : laterText}
            </AppText>
        </View>
    );
}

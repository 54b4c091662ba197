import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import type { ClinicOverview } from "@/types/catalog";
import { isMatchRateLow } from "@/utils/matchRate";

function MatchRateBar({ label, rate }: { label: string; rate: ClinicOverview["priceMatchRate"] }): ReactNode {
    const { t } = useTranslation("catalog");
    const colors = useColors();
    const isLow = isMatchRateLow(rate);
    return (
        <View accessible className="gap-1.5">
            <View className="flex-row items-baseline justify-between gap-2">
                <AppText variant="subhead" className="flex-1">
                    {label}
                </AppText>
                {rate ? (
                    <AppText variant="subhead" weight={600} color={isLow ? "warning" : "success"}>
                        {t("matchRates.value", rate)}
                    </AppText>
                ) : (
                    <AppText variant="footnote" color="labelSecondary">
                        {t("matchRates.withheld")}
                    </AppText>
                )}
            </View>
            <View className="h-1.5 overflow-hidden rounded-full bg-fill">
                {rate && (
                    <View
                        className="h-1.5 rounded-full"
                        style={{
                            width: `${(100 * rate.matchCount) / rate.sampleCount}%`,
                            backgroundColor: isLow ? colors.star : colors.green,
                        }}
                    />
                )}
            </View>
        </View>
    );
}

export function MatchRatesCard({ clinic }: { clinic: ClinicOverview }): ReactNode {
    const { t } = useTranslation("catalog");
    return (
        <Card className="gap-3">
            <MatchRateBar label={t("matchRates.price")} rate={clinic.priceMatchRate} />
            <MatchRateBar label={t("matchRates.doctor")} rate={clinic.doctorMatchRate} />
            <AppText variant="caption1" color="labelSecondary">
                {t("matchRates.source")}
            </AppText>
        </Card>
    );
}

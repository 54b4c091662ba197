import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useCity } from "@/hooks/useCity";
import { usePaidPrices } from "@/hooks/useEvidence";
import type { Schemas } from "@/types/api";
import { formatYuan, formatYuanRange } from "@/utils/money";
import { PriceHistogram } from "./PriceHistogram";

function Distribution({ prices, cityName }: { prices: Schemas["PaidPrices"]; cityName: string }): ReactNode {
    const { t } = useTranslation("evidence");
    const { histogram, median, lowerQuartile, upperQuartile, sampleCount, minSampleCount } = prices;
    if (median === null || lowerQuartile === null || upperQuartile === null) {
        return (
            <>
                <AppText variant="subhead" weight={600}>
                    {t("paidPrices.withheldTitle")}
                </AppText>
                <AppText variant="footnote" color="labelSecondary">
                    {t("paidPrices.withheldText", { sampleCount, minSampleCount, city: cityName })}
                </AppText>
            </>
        );
    }
    const range = formatYuanRange(lowerQuartile, upperQuartile);
    return (
        <>
            <View className="flex-row items-baseline justify-between gap-3">
                <AppText variant="footnote" color="labelSecondary" className="shrink">
                    {t("paidPrices.title")}
                </AppText>
                <AppText variant="caption1" color="labelSecondary">
                    {t("paidPrices.sampleCount", { sampleCount })}
                </AppText>
            </View>
            <AppText variant="title3" className="mb-2">
                {range}
            </AppText>
            <PriceHistogram
                bins={histogram}
                median={median}
                lowerQuartile={lowerQuartile}
                upperQuartile={upperQuartile}
                label={t("paidPrices.chart", { range, median: formatYuan(median), city: cityName })}
            />
            <View className="mt-1 flex-row justify-between gap-2">
                <AppText variant="caption2" color="labelSecondary">
                    {formatYuan(histogram[0]?.from ?? lowerQuartile)}
                </AppText>
                <AppText variant="caption2" weight={600} color="tint" className="shrink text-center">
                    {t("paidPrices.median", { median: formatYuan(median) })}
                </AppText>
                <AppText variant="caption2" color="labelSecondary">
                    {formatYuan(histogram[histogram.length - 1]?.to ?? upperQuartile)}
                </AppText>
            </View>
        </>
    );
}

/** What patients in the current city reported paying. It is omitted if it cannot load, since the screen works without it. */
export function PaidPricesCard({ treatmentId }: { treatmentId: string }): ReactNode {
    const city = useCity();
    const { data: prices, isLoading } = usePaidPrices(treatmentId, city.code);
    if (isLoading) {
        return (
            <Skeleton>
                <SkeletonBlock className="h-[156px] rounded-card" />
            </Skeleton>
        );
    }
    if (!prices) return null;
    return (
        <Card className="gap-0.5">
            <Distribution prices={prices} cityName={city.name} />
        </Card>
    );
}

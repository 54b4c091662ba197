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

/** The share of the axis, at each end, that the centre of the median label cannot enter without overlapping. */
const AXIS_END_SHARE = 0.25;

function PriceAxis({ from, to, median }: { from: number; to: number; median: number }): ReactNode {
    const { t } = useTranslation("evidence");
    const medianShare = to > from ? (median - from) / (to - from) : 0.5;
    const leadingSpace = Math.min(1, Math.max(0, (medianShare - AXIS_END_SHARE) / (1 - 2 * AXIS_END_SHARE)));
    return (
        <View className="mt-1 flex-row gap-1">
            <AppText variant="caption2" color="labelSecondary">
                {formatYuan(from)}
            </AppText>
            <View style={{ flexGrow: leadingSpace }} />
            <AppText variant="caption2" weight={600} color="tint" className="shrink text-center">
                {t("paidPrices.median", { median: formatYuan(median) })}
            </AppText>
            <View style={{ flexGrow: 1 - leadingSpace }} />
            <AppText variant="caption2" color="labelSecondary">
                {formatYuan(to)}
            </AppText>
        </View>
    );
}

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
            <PriceAxis
                from={histogram[0]?.from ?? median}
                to={histogram[histogram.length - 1]?.to ?? median}
                median={median}
            />
        </>
    );
}

/** What patients in the current city reported paying. Omitted without any report, or if it cannot load. */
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
    if (!prices || prices.sampleCount === 0) return null;
    return (
        <Card className="gap-0.5">
            <Distribution prices={prices} cityName={city.name} />
        </Card>
    );
}

import type { ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import { useChartProgress } from "@/hooks/useChartProgress";
import { useColors } from "@/theme/useColors";
import type { Schemas } from "@/types/api";

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
/** Percentages of the chart's width. */
const MAX_SLOT_WIDTH = 20;
const BAR_GAP = 1;

interface PriceHistogramProps {
    bins: Schemas["PaidPrices"]["histogram"];
    median: number;
    lowerQuartile: number;
    upperQuartile: number;
    label: string;
}

/** The median's bin is solid, the bins of the interquartile range are tinted, and the others are gray. */
export function PriceHistogram({ bins, median, lowerQuartile, upperQuartile, label }: PriceHistogramProps): ReactNode {
    const colors = useColors();
    const progress = useChartProgress();
    const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
    const maxCount = Math.max(...bins.map(({ count }) => count));
    const slotWidth = Math.min(MAX_SLOT_WIDTH, 100 / bins.length);
    const firstSlotX = (100 - slotWidth * bins.length) / 2;
    return (
        <Animated.View
            accessible
            role="img"
            accessibilityLabel={label}
            style={[{ transformOrigin: "bottom" }, growthStyle]}
        >
            <Svg width="100%" height={CHART_HEIGHT}>
                {bins.map(({ from, to, count }, index) => {
                    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT);
                    const isInRange = to > lowerQuartile && from <= upperQuartile;
                    const hasMedian = from <= median && median < to;
                    return (
                        <Rect
                            key={from}
                            x={`${firstSlotX + index * slotWidth + BAR_GAP / 2}%`}
                            y={CHART_HEIGHT - height}
                            width={`${slotWidth - BAR_GAP}%`}
                            height={height}
                            rx={BAR_RADIUS}
                            fill={isInRange ? colors.tint : colors.separator}
                            fillOpacity={isInRange && !hasMedian ? 0.45 : 1}
                        />
                    );
                })}
            </Svg>
        </Animated.View>
    );
}

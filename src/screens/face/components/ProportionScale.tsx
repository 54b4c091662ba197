import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/text/AppText";
import { useChartProgress } from "@/hooks/useChartProgress";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useColors } from "@/theme/useColors";
import type { FeatureScore } from "@/types/face";

const HEIGHT = 20;
const MARKER_WIDTH = 10;
/** Equals the server's range for an oval face, so that the scale agrees with the beauty type. */
const MIDDLE_RANGE = { min: 44, max: 56 };

function getNearerEnd(score: number): "low" | "high" | undefined {
    if (score < MIDDLE_RANGE.min) return "low";
    return score > MIDDLE_RANGE.max ? "high" : undefined;
}

/** Slides from `startX` to `endX` when it appears. */
function Marker({ startX, endX }: { startX: number; endX: number }): ReactNode {
    const progress = useChartProgress();
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: interpolate(progress.get(), [0, 1], [startX, endX]) }],
    }));
    return (
        <Animated.View style={[{ position: "absolute", left: -MARKER_WIDTH / 2 }, slideStyle]}>
            <View
                className="rounded-full border-2 border-surface bg-tint"
                style={{ width: MARKER_WIDTH, height: HEIGHT }}
            />
        </Animated.View>
    );
}

/** A score as a marker between two neutral descriptions. No bar is filled, since neither end is more or better. */
export function ProportionScale({ feature, score }: FeatureScore): ReactNode {
    const { t } = useTranslation("face");
    const colors = useColors();
    const [{ width }, handleLayout] = useLayoutSize();
    const nearerEnd = getNearerEnd(score);
    const name = t(`features.${feature}.name`);
    const ends = { low: t(`features.${feature}.low`), high: t(`features.${feature}.high`) };
    const getX = (position: number): number => HEIGHT / 2 + (Math.max(0, width - HEIGHT) * position) / 100;
    const y = HEIGHT / 2;

    function renderEnd(end: "low" | "high"): ReactNode {
        const isNearer = end === nearerEnd;
        return (
            <AppText
                variant="caption1"
                weight={isNearer ? 600 : 400}
                color={isNearer ? "tint" : "labelSecondary"}
                className={end === "high" ? "flex-1 text-right" : "flex-1"}
            >
                {ends[end]}
            </AppText>
        );
    }

    return (
        <View
            accessible
            role="img"
            accessibilityLabel={t("result.scaleLabel", { name, score, ...ends })}
            className="gap-0.5"
        >
            <View className="flex-row items-center gap-2">
                {renderEnd("low")}
                <AppText variant="footnote" weight={600} className="max-w-[40%] text-center">
                    {name}
                </AppText>
                {renderEnd("high")}
            </View>
            <View className="-mx-2" onLayout={handleLayout}>
                <Svg width={width} height={HEIGHT}>
                    <Line
                        x1={getX(0)}
                        x2={getX(100)}
                        y1={y}
                        y2={y}
                        stroke={colors.tintSoft}
                        strokeWidth={8}
                        strokeLinecap="round"
                    />
                    <Line
                        x1={getX(50)}
                        x2={getX(50)}
                        y1={y - 5}
                        y2={y + 5}
                        stroke={colors.gray}
                        strokeWidth={1}
                        opacity={0.6}
                    />
                </Svg>
                {width > 0 && <Marker startX={getX(50)} endX={getX(score)} />}
            </View>
        </View>
    );
}

import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";

const PULSE_PERIOD_MS = 1200;

/** One placeholder shape. `className` sets its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
    return <View className={clsx("bg-fillStrong", className)} />;
}

/** Pulses the SkeletonBlocks inside it and announces loading. */
export function Skeleton({ children, className }: { children: ReactNode; className?: string }): ReactNode {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
        return () => cancelAnimation(opacity);
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" accessibilityLabel={t("loading")} style={animatedStyle}>
            <View className={className}>{children}</View>
        </Animated.View>
    );
}

interface RowsSkeletonProps {
    rowCount?: number;
    /** For rows that lie directly on the screen's background, without a card. */
    isPlain?: boolean;
    className?: string;
}

export function RowsSkeleton({ rowCount = 4, isPlain = false, className }: RowsSkeletonProps): ReactNode {
    return (
        <Skeleton className={clsx(!isPlain && "rounded-card bg-surface px-3.5 py-1", className)}>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} className="flex-row items-center gap-3 py-2.5">
                    <SkeletonBlock className={clsx("rounded-image", isPlain ? "h-20 w-24" : "h-16 w-16")} />
                    <View className="flex-1 gap-2.5">
                        <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
                        <SkeletonBlock className="h-3.5 w-1/4 rounded-full" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}

/** For a form of labelled fields. It brings its own gutter. */
export function FormSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-8 px-4 pt-1">
            {["h-[50px]", "h-[50px]", "h-[122px]", "h-[50px]"].map((heightClassName, index) => (
                <View key={index} className="gap-2">
                    <SkeletonBlock className="mx-3.5 h-2.5 w-1/4 rounded-full" />
                    <SkeletonBlock className={clsx("rounded-notice", heightClassName)} />
                </View>
            ))}
        </Skeleton>
    );
}

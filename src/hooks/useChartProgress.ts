import { useEffect } from "react";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

const CHART_DURATION_MS = 400;

/** Rises from 0 to 1 once, on mount. With reduced motion, Reanimated sets it to 1 at once. */
export function useChartProgress(): SharedValue<number> {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, { duration: CHART_DURATION_MS }));
    }, [progress]);
    return progress;
}

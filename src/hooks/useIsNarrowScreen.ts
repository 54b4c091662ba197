import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, and on larger ones with a display zoom. */
export function useIsNarrowScreen(): boolean {
    return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, TAB_BAR_HEIGHT } from "@/theme/tokens";

export const HasFooterContext = createContext(false);

/** The iOS inset has spare room above the home indicator. Android's navigation buttons fill theirs. */
const OFFSET_FROM_SAFE_AREA = Platform.OS === "android" ? 8 : -8;

/** Distance from the bottom of the screen to a floating bar. */
export function useFloatingBarOffset(): number {
    return Math.max(useSafeAreaInsets().bottom + OFFSET_FROM_SAFE_AREA, 12);
}

/** Bottom padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
    const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const hasFooter = useContext(HasFooterContext);
    const floatingBarOffset = useFloatingBarOffset();
    const insets = useSafeAreaInsets();
    if (isInTabs) return floatingBarOffset + TAB_BAR_HEIGHT + GUTTER;
    return (hasFooter ? 0 : insets.bottom) + GUTTER;
}

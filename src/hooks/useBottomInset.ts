import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, TAB_BAR_HEIGHT } from "@/theme/tokens";

export const HasFooterContext = createContext(false);

/** Distance from the bottom of the screen to a floating bar. */
export function useFloatingBarOffset(): number {
    return Math.max(useSafeAreaInsets().bottom - 8, 12);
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

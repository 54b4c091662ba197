import { clsx } from "clsx";
import { useContext, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { HasFooterContext, useBottomInset } from "@/hooks/useBottomInset";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

const CARET_CLEARANCE = 40;
const FOOTER_HEIGHT = 76;

interface ScrollContentProps {
    children: ReactNode;
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
    /** Replaces the default gutter and gap. */
    className?: string;
}

/** The scrolling body of a screen. It keeps the focused input above the keyboard and the footer. */
export function ScrollContent({ children, onRefresh, className = "gap-2.5 px-4" }: ScrollContentProps): ReactNode {
    const paddingBottom = useBottomInset();
    const hasFooter = useContext(HasFooterContext);
    const refreshProps = usePullToRefresh(onRefresh);
    return (
        <KeyboardAwareScrollView
            bottomOffset={CARET_CLEARANCE + (hasFooter ? FOOTER_HEIGHT : 0)}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        >
            <View className={clsx("grow", className)}>{children}</View>
        </KeyboardAwareScrollView>
    );
}

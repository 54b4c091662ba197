import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineNotice } from "@/components/feedback/OfflineNotice";
import { HasFooterContext } from "@/hooks/useBottomInset";
import { LargeTitleHeader, StackHeader, type HeaderProps } from "./ScreenHeader";

interface ScreenProps extends HeaderProps {
    /** Replaces the default header. With null, the content starts behind the status bar and places its own OfflineNotice. */
    header?: ReactNode;
    /** Pinned below the content, and above the keyboard. Usually an ActionBar. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The frame of every screen: safe area, header, offline notice, a width cap for tablets, and an optional footer. */
export function Screen({ header, footer, children, ...headerProps }: ScreenProps): ReactNode {
    const insets = useSafeAreaInsets();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const DefaultHeader = isTab ? LargeTitleHeader : StackHeader;
    return (
        <View
            role="main"
            className={clsx("flex-1", headerProps.background === "plain" ? "bg-background" : "bg-grouped")}
        >
            <View className="w-full max-w-content flex-1 self-center">
                {header !== null && (
                    <View style={{ paddingTop: Math.max(insets.top, 8) }}>
                        {header ?? <DefaultHeader {...headerProps} />}
                        <OfflineNotice className="mx-4 mb-2" />
                    </View>
                )}
                <HasFooterContext value={Boolean(footer)}>{children}</HasFooterContext>
            </View>
            {footer ? <KeyboardStickyView offset={{ opened: insets.bottom }}>{footer}</KeyboardStickyView> : null}
        </View>
    );
}

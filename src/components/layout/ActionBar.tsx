import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A screen's footer: a row with the price on the left and at most one filled button. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View className="border-t-hairline border-separator bg-surface" style={{ paddingBottom: insets.bottom }}>
            <View className="w-full max-w-content flex-row items-center gap-2.5 self-center px-4 py-2.5">
                {children}
            </View>
        </View>
    );
}

import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** A row of chips or cards that scrolls to the screen's edges from inside the gutter. */
export function HorizontalScroller({
    children,
    className = "gap-2.5",
}: {
    children: ReactNode;
    className?: string;
}): ReactNode {
    return (
        <View className="-mx-4">
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                <View className={clsx("flex-row px-4", className)}>{children}</View>
            </ScrollView>
        </View>
    );
}

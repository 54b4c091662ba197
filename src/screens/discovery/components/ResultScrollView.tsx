import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCompareBarInset } from "@/hooks/useCompare";

/** The body under the search box: dragging hides the keyboard, and the end stays clear of the CompareBar. */
export function ResultScrollView({ children }: { children: ReactNode }): ReactNode {
    const paddingBottom = useBottomInset() + useCompareBarInset();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" className="flex-1">
            <View className="gap-2.5 px-4" style={{ paddingBottom }}>
                {children}
            </View>
        </ScrollView>
    );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionBar } from "@/components/layout/ActionBar";

/** Stacks its buttons when their labels do not fit on one row. */
export function OrderActionBar({ children }: { children: ReactNode }): ReactNode {
    return (
        <ActionBar>
            <View className="flex-1 flex-row flex-wrap gap-2.5">{children}</View>
        </ActionBar>
    );
}

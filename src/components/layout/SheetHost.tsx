import { PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSheetStore } from "@/stores/sheets";

/** Draws sheets over `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
    const isCovered = useSheetStore(({ openCount }) => openCount > 0);
    return (
        <PortalProvider>
            <View
                // A flattened view would be inserted natively when these props change, which reparents every screen.
                collapsable={false}
                accessibilityElementsHidden={isCovered}
                importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
                className="flex-1"
            >
                {children}
            </View>
        </PortalProvider>
    );
}

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
    return <View className="bg-separator" style={{ height: StyleSheet.hairlineWidth, marginLeft: inset }} />;
}

import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
    return <View {...viewProps} className={clsx("rounded-card bg-surface p-3.5", className)} />;
}

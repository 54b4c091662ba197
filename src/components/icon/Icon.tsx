import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = "label" }: IconProps): ReactNode {
    return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

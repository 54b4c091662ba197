import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import type { ColorName } from "@/theme/tokens";
import { Touchable } from "./Touchable";

const VARIANTS = {
    surface: { background: "bg-surface", color: "label" },
    gray: { background: "bg-fill", color: "label" },
    tinted: { background: "bg-tintSoft", color: "tint" },
    filled: { background: "bg-tintFill", color: "onTint" },
    scrim: { background: "bg-scrim", color: "onTint" },
    plain: { background: "bg-transparent", color: "label" },
} as const;

export interface IconButtonProps {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    color?: ColorName;
    /** Diameter of the circle. The touch target is never smaller than 44. */
    size?: number;
    disabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = "surface",
    color,
    size = 40,
    disabled,
}: IconButtonProps): ReactNode {
    return (
        <Touchable
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onPress()}
            className={clsx("min-h-11 min-w-11 items-center justify-center", disabled && "opacity-40")}
        >
            <View
                className={clsx("items-center justify-center rounded-full", VARIANTS[variant].background)}
                style={{ width: size, height: size }}
            >
                <Icon name={icon} size={Math.max(18, size * 0.52)} color={color ?? VARIANTS[variant].color} />
            </View>
        </Touchable>
    );
}

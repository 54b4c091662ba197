import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";
import { Touchable } from "./Touchable";

const VARIANTS = {
    filled: { background: "bg-tintFill", color: "onTint" },
    tinted: { background: "bg-tintSoft", color: "tint" },
    gray: { background: "bg-fillStrong", color: "label" },
    plain: { background: "bg-transparent", color: "tint" },
    destructive: { background: "bg-dangerSoft", color: "danger" },
} as const;

const SIZES = {
    large: { height: 50, padding: "px-5", text: "headline", iconSize: 19 },
    medium: { height: 36, padding: "px-4", text: "subhead", iconSize: 17 },
    small: { height: 30, padding: "px-3", text: "footnote", iconSize: 15 },
} as const;

export interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: IconName;
    isLoading?: boolean;
    disabled?: boolean;
    accessibilityLabel?: string;
    className?: string;
}

export function Button(props: ButtonProps): ReactNode {
    const { label, onPress, variant = "filled", size = "large", icon, isLoading = false, disabled = false } = props;
    const colors = useColors();
    const { height, padding, text, iconSize } = SIZES[size];
    const color = disabled ? "labelSecondary" : VARIANTS[variant].color;
    const background = VARIANTS[disabled && variant !== "plain" ? "gray" : variant].background;
    return (
        <Touchable
            accessibilityLabel={props.accessibilityLabel ?? label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            onPress={() => onPress()}
            hitSlop={Math.max(0, (MIN_TOUCH_SIZE - height) / 2)}
            className={clsx(
                "flex-row items-center justify-center gap-1.5 rounded-full py-1",
                padding,
                background,
                props.className,
            )}
            style={{ minHeight: height }}
        >
            {isLoading ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                icon && <Icon name={icon} size={iconSize} color={color} />
            )}
            <AppText
                variant={text}
                weight={600}
                color={color}
                className="shrink text-center"
                maxFontSizeMultiplier={1.5}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

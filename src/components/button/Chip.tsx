import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { Touchable } from "./Touchable";

interface ChipProps {
    label: string;
    onPress(): void;
    /** When given, the chip is announced as a checkbox; otherwise as a button. */
    isSelected?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
    accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, icon, trailingIcon, accessibilityLabel }: ChipProps): ReactNode {
    const color = isSelected ? "tint" : "label";
    return (
        <Touchable
            role={isSelected === undefined ? "button" : "checkbox"}
            aria-checked={isSelected}
            accessibilityLabel={accessibilityLabel ?? label}
            onPress={() => onPress()}
            hitSlop={5}
            className={clsx(
                "min-h-[34px] flex-row items-center gap-1 rounded-full border px-3.5",
                isSelected ? "border-tint bg-tintSoft" : "border-separator bg-surface",
            )}
        >
            {icon && <Icon name={icon} size={15} color={color} />}
            <AppText
                variant="footnote"
                weight={isSelected ? 600 : 500}
                color={color}
                numberOfLines={1}
                className="shrink"
            >
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
        </Touchable>
    );
}

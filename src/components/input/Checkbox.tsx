import type { ReactNode } from "react";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

export function Checkbox({
    label,
    isChecked,
    onChange,
}: {
    label: string;
    isChecked: boolean;
    onChange(isChecked: boolean): void;
}): ReactNode {
    return (
        <Touchable
            role="checkbox"
            aria-checked={isChecked}
            accessibilityLabel={label}
            feedback="fade"
            onPress={() => onChange(!isChecked)}
            className="min-h-11 flex-row items-center gap-2.5 px-1"
        >
            <Icon name={isChecked ? "checkbox" : "square-outline"} size={24} color={isChecked ? "tint" : "gray"} />
            <AppText variant="footnote" className="flex-1">
                {label}
            </AppText>
        </Touchable>
    );
}

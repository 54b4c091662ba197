import type { ReactNode } from "react";
import { Icon } from "@/components/icon/Icon";

/** The circle of a radio option. The enclosing control carries the role and state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
    return (
        <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isSelected ? "tint" : "gray"}
        />
    );
}

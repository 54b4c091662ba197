import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { useCompareSelection, type CompareTarget } from "@/hooks/useCompare";
import { joinDetails } from "@/utils/text";

/** The round control at the end of a row that adds its listing or clinic to Compare, or removes it. */
export function CompareToggle(target: CompareTarget): ReactNode {
    const { t } = useTranslation("discovery");
    const { item, isSelected, addItem, removeItem } = useCompareSelection(target);
    const name = joinDetails("listing" in target && target.listing.title, item.name);
    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={t("compare.toggle", { name })}
            onPress={isSelected ? removeItem : addItem}
            className="min-h-11 min-w-11 items-center justify-center"
        >
            <View
                className={clsx(
                    "h-[30px] w-[30px] items-center justify-center rounded-full",
                    isSelected ? "bg-tintFill" : "bg-tintSoft",
                )}
            >
                <Icon name={isSelected ? "checkmark" : "add"} size={19} color={isSelected ? "onTint" : "tint"} />
            </View>
        </Touchable>
    );
}

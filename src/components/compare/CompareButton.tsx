import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/button/Button";
import { useCompareSelection, type CompareTarget } from "@/hooks/useCompare";
import { useCompareStore } from "@/stores/compare";

/** For an action bar: adds the listing or clinic to Compare and, once it is there, opens the comparison. */
export function CompareButton(props: CompareTarget & Pick<ButtonProps, "className">): ReactNode {
    const { t } = useTranslation("discovery");
    const navigation = useNavigation();
    const { isSelected, addItem } = useCompareSelection(props);
    const itemCount = useCompareStore(({ items }) => items.length);
    return (
        <Button
            variant="tinted"
            label={isSelected ? t("compare.open", { itemCount }) : t("compare.title")}
            accessibilityLabel={isSelected ? t("compare.openSpoken", { itemCount }) : undefined}
            onPress={isSelected ? () => navigation.navigate("Compare") : addItem}
            className={props.className}
        />
    );
}

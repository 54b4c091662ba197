import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UnderlineTabs } from "@/components/input/UnderlineTabs";
import { CATEGORIES, parseCategory, type Category } from "@/types/category";

interface CategoryTabsProps {
    /** Undefined selects "All". */
    category: Category | undefined;
    onChange(category: Category | undefined): void;
}

export function CategoryTabs({ category, onChange }: CategoryTabsProps): ReactNode {
    const { t } = useTranslation();
    const options = [
        { value: "all", label: t("all") },
        ...CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
    ];
    return (
        <UnderlineTabs
            options={options}
            value={category ?? "all"}
            onChange={(value) => onChange(parseCategory(value))}
        />
    );
}

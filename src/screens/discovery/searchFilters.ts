import { useTranslation } from "react-i18next";
import type { StoredCity } from "@/stores/city";
import type { Category } from "@/types/category";
import { formatYuan, formatYuanRange } from "@/utils/money";

/** In fen. */
export interface PriceRange {
    minPrice?: number;
    maxPrice?: number;
}

export interface SearchFilters extends PriceRange {
    /** Undefined searches every city. */
    city?: StoredCity;
    category?: Category;
}

export function hasPriceRange({ minPrice, maxPrice }: PriceRange): boolean {
    return minPrice !== undefined || maxPrice !== undefined;
}

/** The city is not counted: it always has a chip of its own. */
export function countActiveFilters(filters: SearchFilters): number {
    return Number(filters.category !== undefined) + Number(hasPriceRange(filters));
}

export function usePriceRangeLabel(): (range: PriceRange) => string {
    const { t } = useTranslation("discovery");
    return ({ minPrice, maxPrice }) => {
        if (maxPrice === undefined) return t("filters.priceFrom", { amount: formatYuan(minPrice ?? 0) });
        if (minPrice === undefined) return t("filters.priceUpTo", { amount: formatYuan(maxPrice) });
        return formatYuanRange(minPrice, maxPrice);
    };
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { useCityName } from "@/hooks/useCity";
import { countActiveFilters, hasPriceRange, usePriceRangeLabel, type SearchFilters } from "../searchFilters";

interface FilterChipsProps {
    filters: SearchFilters;
    onChange(filters: SearchFilters): void;
    onOpenSheet(): void;
}

export function FilterChips({ filters, onChange, onOpenSheet }: FilterChipsProps): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const getCityName = useCityName();
    const getPriceRangeLabel = usePriceRangeLabel();
    const activeCount = countActiveFilters(filters);
    const cityName = filters.city ? getCityName(filters.city) : t("filters.allCities");

    function renderRemovableChip(name: string, removal: SearchFilters): ReactNode {
        return (
            <Chip
                label={name}
                accessibilityLabel={t("filters.remove", { name })}
                isSelected
                trailingIcon="close"
                onPress={() => onChange({ ...filters, ...removal })}
            />
        );
    }

    return (
        <View className="px-4">
            <HorizontalScroller className="gap-2 py-2.5">
                <Chip
                    icon="options-outline"
                    label={activeCount > 0 ? String(activeCount) : t("filters.title")}
                    accessibilityLabel={t("filters.open", { activeCount })}
                    onPress={onOpenSheet}
                />
                <Chip
                    label={cityName}
                    accessibilityLabel={t("filters.changeCity", { name: cityName })}
                    trailingIcon="chevron-down"
                    onPress={onOpenSheet}
                />
                {filters.category &&
                    renderRemovableChip(t(`common:categories.${filters.category}`), { category: undefined })}
                {hasPriceRange(filters) &&
                    renderRemovableChip(getPriceRangeLabel(filters), { minPrice: undefined, maxPrice: undefined })}
            </HorizontalScroller>
        </View>
    );
}

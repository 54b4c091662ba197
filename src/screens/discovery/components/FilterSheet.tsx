import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/button/Button";
import { Chip } from "@/components/button/Chip";
import { FormTextField } from "@/components/input/FormTextField";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { Sheet, SheetTextInput } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { useCities, useCity, useCityName } from "@/hooks/useCity";
import { i18n } from "@/locales/i18n";
import { CATEGORIES } from "@/types/category";
import { createYuanSchema } from "@/utils/formSchemas";
import { formatYuanInput } from "@/utils/money";
import { usePriceRangeLabel, type PriceRange, type SearchFilters } from "../searchFilters";

const PRICE_PRESETS: PriceRange[] = [
    { maxPrice: 300_000 },
    { minPrice: 300_000, maxPrice: 1_000_000 },
    { minPrice: 1_000_000 },
];

const optionalPriceSchema = z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createYuanSchema().optional());

const priceRangeSchema = z
    .object({ minPrice: optionalPriceSchema, maxPrice: optionalPriceSchema })
    .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
        path: ["maxPrice"],
        error: () => i18n.t("discovery:filters.invalidRange"),
    });

function toPriceTexts({ minPrice, maxPrice }: PriceRange): z.input<typeof priceRangeSchema> {
    const toText = (price?: number): string => (price === undefined ? "" : formatYuanInput(price));
    return { minPrice: toText(minPrice), maxPrice: toText(maxPrice) };
}

function FilterHeading({ children }: { children: string }): ReactNode {
    return (
        <AppText variant="subhead" weight={600} role="heading">
            {children}
        </AppText>
    );
}

interface FilterFormProps {
    filters: SearchFilters;
    onApply(filters: SearchFilters): void;
}

/** Edits a copy of `filters`. It is mounted anew each time the sheet opens. */
function FilterForm({ filters, onApply }: FilterFormProps): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const currentCity = useCity();
    const getCityName = useCityName();
    const getPriceRangeLabel = usePriceRangeLabel();
    const otherCities = (useCities().data ?? []).filter(
        ({ code, hasClinics }) => hasClinics && code !== currentCity.code,
    );
    const [city, setCity] = useState(filters.city);
    const [category, setCategory] = useState(filters.category);
    const { control, handleSubmit, reset } = useForm({
        resolver: zodResolver(priceRangeSchema),
        defaultValues: toPriceTexts(filters),
    });
    const priceTexts = useWatch({ control });

    function renderPreset(preset: PriceRange): ReactNode {
        const { minPrice, maxPrice } = toPriceTexts(preset);
        const isSelected = priceTexts.minPrice === minPrice && priceTexts.maxPrice === maxPrice;
        const label = getPriceRangeLabel(preset);
        const togglePreset = (): void => reset(toPriceTexts(isSelected ? {} : preset));
        return <Chip key={label} label={label} isSelected={isSelected} onPress={togglePreset} />;
    }

    return (
        <>
            <FilterHeading>{t("filters.city")}</FilterHeading>
            <HorizontalScroller className="gap-2 pb-1.5">
                {[currentCity, undefined, ...otherCities].map((option) => (
                    <Chip
                        key={option?.code ?? "all"}
                        label={option ? getCityName(option) : t("filters.allCities")}
                        isSelected={option?.code === city?.code}
                        onPress={() => setCity(option)}
                    />
                ))}
            </HorizontalScroller>
            <FilterHeading>{t("filters.category")}</FilterHeading>
            <View className="flex-row flex-wrap gap-x-2 gap-y-2.5 pb-1.5">
                {CATEGORIES.map((option) => (
                    <Chip
                        key={option}
                        label={t(`common:categories.${option}`)}
                        isSelected={option === category}
                        onPress={() => setCategory(option === category ? undefined : option)}
                    />
                ))}
            </View>
            <FilterHeading>{t("filters.price")}</FilterHeading>
            <HorizontalScroller className="gap-2">{PRICE_PRESETS.map(renderPreset)}</HorizontalScroller>
            <View className="flex-row gap-2.5">
                {(["minPrice", "maxPrice"] as const).map((name) => (
                    <FormTextField
                        key={name}
                        control={control}
                        name={name}
                        label={t(`filters.${name}`)}
                        prefix="¥"
                        placeholder={t("filters.anyPrice")}
                        inputMode="decimal"
                        InputComponent={SheetTextInput}
                        className="flex-1"
                    />
                ))}
            </View>
            <View className="flex-row gap-2.5">
                <Button variant="gray" label={t("filters.reset")} onPress={() => onApply({ city: currentCity })} />
                <Button
                    label={t("filters.apply")}
                    onPress={handleSubmit((priceRange) => onApply({ city, category, ...priceRange }))}
                    className="flex-1"
                />
            </View>
        </>
    );
}

export function FilterSheet(props: FilterFormProps & { isOpen: boolean; onClose(): void }): ReactNode {
    const { t } = useTranslation("discovery");

    function applyFilters(filters: SearchFilters): void {
        props.onApply(filters);
        props.onClose();
    }

    return (
        <Sheet title={t("filters.title")} isOpen={props.isOpen} onClose={props.onClose}>
            <FilterForm filters={props.filters} onApply={applyFilters} />
        </Sheet>
    );
}

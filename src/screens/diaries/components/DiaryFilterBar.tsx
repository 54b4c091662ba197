import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { useTreatmentOptions } from "@/hooks/useTreatments";
import { CATEGORIES } from "@/types/category";
import type { DiaryFilter } from "@/types/diary";

export type FeedFilter = Pick<DiaryFilter, "verified" | "category" | "treatmentId">;

interface DiaryFilterBarProps {
    filter: FeedFilter;
    onChange(filter: FeedFilter): void;
    hasVerifiedOption?: boolean;
}

export function isFilterEmpty(filter: FeedFilter): boolean {
    return Object.values(filter).every((value) => value === undefined);
}

/** A row of categories, and below it the treatments of the selected one. */
export function DiaryFilterBar({ filter, onChange, hasVerifiedOption }: DiaryFilterBarProps): ReactNode {
    const { t } = useTranslation(["diaries", "common"]);
    const treatments = useTreatmentOptions().data?.filter(({ category }) => category === filter.category) ?? [];
    return (
        <View className="px-4 pb-1.5">
            <HorizontalScroller className="gap-2 py-[5px]">
                <Chip label={t("common:all")} isSelected={isFilterEmpty(filter)} onPress={() => onChange({})} />
                {hasVerifiedOption && (
                    <Chip
                        label={t("feed.verifiedOnly")}
                        isSelected={filter.verified === true}
                        onPress={() => onChange({ ...filter, verified: filter.verified ? undefined : true })}
                    />
                )}
                {CATEGORIES.map((category) => (
                    <Chip
                        key={category}
                        label={t(`common:categories.${category}`)}
                        isSelected={filter.category === category}
                        onPress={() =>
                            onChange({
                                verified: filter.verified,
                                category: filter.category === category ? undefined : category,
                            })
                        }
                    />
                ))}
            </HorizontalScroller>
            {treatments.length > 0 && (
                <HorizontalScroller key={filter.category} className="gap-2 py-[5px]">
                    {treatments.map(({ id, name }) => (
                        <Chip
                            key={id}
                            label={name}
                            isSelected={filter.treatmentId === id}
                            onPress={() =>
                                onChange({ ...filter, treatmentId: filter.treatmentId === id ? undefined : id })
                            }
                        />
                    ))}
                </HorizontalScroller>
            )}
        </View>
    );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { Touchable } from "@/components/button/Touchable";
import { CategoryRow } from "@/components/cards/CategoryRow";
import { Icon } from "@/components/icon/Icon";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useCity } from "@/hooks/useCity";
import { useConfirm } from "@/hooks/useConfirm";
import { useClearSearchHistory, useSearchHistory } from "@/hooks/useSearch";
import { useTreatments } from "@/hooks/useTreatments";
import type { Category } from "@/types/category";
import { ResultScrollView } from "./ResultScrollView";

const POPULAR_TREATMENT_COUNT = 6;

interface QuerySelection {
    onSelectQuery(query: string): void;
}

function RecentSearches({ onSelectQuery }: QuerySelection): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const queries = useSearchHistory();
    const clearHistory = useClearSearchHistory();
    const confirm = useConfirm();
    const clearLabel = t("common:actions.clear");

    async function confirmClearing(): Promise<void> {
        const title = t("search.clearHistoryTitle");
        if (await confirm({ title, confirmLabel: clearLabel, isDestructive: true })) clearHistory.mutate();
    }

    if (queries.length === 0) return null;
    return (
        <View className="gap-3 pt-2">
            <SectionHeader title={t("search.recent")} action={{ label: clearLabel, onPress: confirmClearing }} />
            <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
                {queries.map((query) => (
                    <View key={query} className="max-w-full">
                        <Chip icon="time-outline" label={query} onPress={() => onSelectQuery(query)} />
                    </View>
                ))}
            </View>
        </View>
    );
}

function PopularSearches({ onSelectQuery }: QuerySelection): ReactNode {
    const { t } = useTranslation("discovery");
    const city = useCity();
    const { data: treatments = [] } = useTreatments({ cityCode: city.code });
    if (treatments.length === 0) return null;
    return (
        <View className="pt-2">
            <SectionHeader title={t("search.popular", { city: city.name })} className="mb-1.5" />
            {treatments.slice(0, POPULAR_TREATMENT_COUNT).map(({ id, name, photoKey }) => (
                <Touchable
                    key={id}
                    feedback="fade"
                    onPress={() => onSelectQuery(name)}
                    className="flex-row items-center gap-3 py-1.5"
                >
                    <RemotePhoto photoKey={photoKey} displayWidth={60} className="h-11 w-11 rounded-thumbnail" />
                    <AppText variant="callout" className="flex-1">
                        {name}
                    </AppText>
                    <Icon name="search" size={16} color="gray" />
                </Touchable>
            ))}
        </View>
    );
}

/** Shown while there is nothing to search for. */
export function SearchSuggestions(props: QuerySelection & { onSelectCategory(category: Category): void }): ReactNode {
    const { t } = useTranslation("discovery");
    return (
        <ResultScrollView>
            <RecentSearches onSelectQuery={props.onSelectQuery} />
            <View className="gap-2 pt-2">
                <SectionHeader title={t("search.browse")} />
                <CategoryRow onSelect={props.onSelectCategory} />
            </View>
            <PopularSearches onSelectQuery={props.onSelectQuery} />
        </ResultScrollView>
    );
}

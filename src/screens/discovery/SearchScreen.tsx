import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { BackButton } from "@/components/button/BackButton";
import { CompareBar } from "@/components/compare/CompareBar";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SearchField } from "@/components/input/SearchField";
import { UnderlineTabs } from "@/components/input/UnderlineTabs";
import { Screen } from "@/components/layout/Screen";
import { useCity } from "@/hooks/useCity";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useSaveSearch } from "@/hooks/useSearch";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { FilterChips } from "./components/FilterChips";
import { FilterSheet } from "./components/FilterSheet";
import { GroupedResults } from "./components/GroupedResults";
import { SearchSuggestions } from "./components/SearchSuggestions";
import { TypedResults } from "./components/TypedResults";
import { countActiveFilters, type SearchFilters } from "./searchFilters";

type SearchTab = "all" | Schemas["SearchResult"]["type"];

const RESULT_TYPES = ["listing", "clinic", "doctor", "diary", "treatment"] as const;

function NoResults({ filters, onRemoveFilters }: { filters: SearchFilters; onRemoveFilters(): void }): ReactNode {
    const { t } = useTranslation("discovery");
    const hasNarrowingFilter = countActiveFilters(filters) > 0;
    const canRemoveFilters = hasNarrowingFilter || filters.city !== undefined;
    const actionLabel = t(hasNarrowingFilter ? "search.removeFilters" : "search.searchAllCities");
    return (
        <EmptyState
            artworkName="skincare"
            title={t("search.emptyTitle")}
            text={t(hasNarrowingFilter ? "search.emptyFilteredText" : "search.emptyText")}
            action={canRemoveFilters ? { label: actionLabel, onPress: onRemoveFilters } : undefined}
        />
    );
}

export function SearchScreen({ navigation, route: { key: routeKey, params } }: ScreenProps<"Search">): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const currentCity = useCity();
    const isNarrow = useIsNarrowScreen();
    const { mutate: saveSearch } = useSaveSearch();
    const [text, setText] = useState(params?.query ?? "");
    const [tab, setTab] = useState<SearchTab>("all");
    const [filters, setFilters] = useState<SearchFilters>({ city: currentCity, category: params?.category });
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const query = useDebouncedValue(text.trim());

    // Results appear while typing, so opening one also counts as submitting. Going back does not.
    useEffect(
        () =>
            navigation.addListener("blur", () => {
                const isStillInStack = navigation.getState().routes.some(({ key }) => key === routeKey);
                if (isStillInStack && query !== "") saveSearch(query);
            }),
        [navigation, routeKey, query, saveSearch],
    );

    function submitSearch(submittedText: string): void {
        setText(submittedText);
        Keyboard.dismiss();
        if (submittedText.trim() !== "") saveSearch(submittedText.trim());
    }

    const { city, ...otherFilters } = filters;
    const request = { query, cityCode: city?.code, ...otherFilters };
    const empty = <NoResults filters={filters} onRemoveFilters={() => setFilters({})} />;
    const tabs = [
        { value: "all" as const, label: t("common:all") },
        ...RESULT_TYPES.map((type) => ({ value: type, label: t(`search.types.${type}`) })),
    ];
    const header = (
        <View className="flex-row items-center gap-2 pb-2 pl-3.5 pr-4">
            <BackButton variant="gray" />
            <View className="flex-1">
                <SearchField
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={() => submitSearch(text)}
                    placeholder={t(isNarrow ? "search.shortPlaceholder" : "search.placeholder")}
                    autoFocus={!params?.query && !params?.category}
                />
            </View>
        </View>
    );

    return (
        <Screen header={header} background="plain">
            {query === "" && countActiveFilters(filters) === 0 ? (
                <SearchSuggestions
                    onSelectQuery={submitSearch}
                    onSelectCategory={(category) => setFilters({ ...filters, category })}
                />
            ) : (
                <>
                    <UnderlineTabs<SearchTab> options={tabs} value={tab} onChange={setTab} />
                    <FilterChips filters={filters} onChange={setFilters} onOpenSheet={() => setIsSheetOpen(true)} />
                    {tab === "all" ? (
                        <GroupedResults request={request} empty={empty} onSelectType={setTab} />
                    ) : (
                        <TypedResults
                            key={JSON.stringify([tab, request])}
                            request={{ ...request, type: tab }}
                            empty={empty}
                        />
                    )}
                </>
            )}
            <CompareBar />
            <FilterSheet
                isOpen={isSheetOpen}
                filters={filters}
                onApply={setFilters}
                onClose={() => setIsSheetOpen(false)}
            />
        </Screen>
    );
}

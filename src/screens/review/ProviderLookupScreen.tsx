import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { SearchField } from "@/components/input/SearchField";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useProviderSearch } from "@/hooks/useReviewCatalog";
import type { ScreenProps } from "@/navigation/types";
import type { ProviderType, ReviewProvider } from "@/types/review";
import { CaseRow, ROW_PICTURE_SIZE } from "./components/CaseRow";
import { ProviderStatusBadge } from "./components/providers/ProviderStatusBadge";
import { useProviderSummary } from "./components/providers/useProviderSummary";

export function ProviderLookupScreen({ navigation }: ScreenProps<"ProviderLookup">): ReactNode {
    const { t } = useTranslation(["review", "common"]);
    const [text, setText] = useState("");
    const [type, setType] = useState<ProviderType | "all">("all");
    const query = useProviderSearch({ query: useDebouncedValue(text.trim()), type: type === "all" ? undefined : type });
    const getSummary = useProviderSummary();

    function renderProvider(provider: ReviewProvider): ReactElement {
        const { renderPicture, title, detail } = getSummary(provider);
        return (
            <CaseRow
                picture={renderPicture(ROW_PICTURE_SIZE)}
                title={title}
                detail={detail}
                trailing={<ProviderStatusBadge provider={provider} />}
                onPress={() => navigation.navigate("ProviderReview", { type: provider.type, id: provider.id })}
            />
        );
    }

    return (
        <Screen title={t("manage.providers")}>
            <View className="gap-2.5 px-4 pb-2.5">
                <SearchField value={text} onChangeText={setText} placeholder={t("lookup.placeholder")} />
                <SegmentedControl<ProviderType | "all">
                    value={type}
                    onChange={setType}
                    options={[
                        { value: "all", label: t("common:all") },
                        { value: "clinic", label: t("lookup.clinics") },
                        { value: "doctor", label: t("lookup.doctors") },
                    ]}
                />
            </View>
            <PagedList
                query={query}
                layout="grouped"
                skeleton={<ListRowsSkeleton leading="avatar" rowCount={8} />}
                renderItem={renderProvider}
                empty={<EmptyState icon="search-outline" title={t("lookup.emptyTitle")} text={t("lookup.emptyText")} />}
            />
        </Screen>
    );
}

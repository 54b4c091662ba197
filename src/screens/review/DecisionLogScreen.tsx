import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useDecisionLog } from "@/hooks/useReviewQueues";
import type { DecisionSubjectType } from "@/types/review";
import { DecisionRow } from "./components/DecisionRow";

const SUBJECT_FILTERS: (DecisionSubjectType | undefined)[] = [
    undefined,
    "claim",
    "clinic",
    "doctor",
    "diary",
    "report",
    "transfer",
    "treatment",
    "article",
];

export function DecisionLogScreen(): ReactNode {
    const { t } = useTranslation(["review", "common"]);
    const [subjectType, setSubjectType] = useState<DecisionSubjectType>();
    const query = useDecisionLog(subjectType);
    useRefetchOnFocus(query.refetch);
    return (
        <Screen title={t("log.title")} subtitle={t("log.subtitle")}>
            <View className="px-4 pb-1.5">
                <HorizontalScroller className="gap-2 py-[5px]">
                    {SUBJECT_FILTERS.map((filter) => (
                        <Chip
                            key={filter ?? "all"}
                            label={filter ? t(`log.subjects.${filter}`) : t("common:all")}
                            isSelected={filter === subjectType}
                            onPress={() => setSubjectType(filter)}
                        />
                    ))}
                </HorizontalScroller>
            </View>
            <PagedList
                query={query}
                layout="grouped"
                skeleton={<ListRowsSkeleton leading="icon" rowCount={8} />}
                renderItem={(entry) => <DecisionRow entry={entry} />}
                empty={<EmptyState artworkName="checklist" title={t("log.emptyTitle")} text={t("log.emptyText")} />}
            />
        </Screen>
    );
}

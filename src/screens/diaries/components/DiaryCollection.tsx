import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CaseCard } from "@/components/cards/CaseCard";
import { DiaryCard } from "@/components/cards/DiaryCard";
import { DiaryMasonrySkeleton } from "@/components/cards/DiarySkeletons";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { useDiaries } from "@/hooks/useDiaries";
import { GUTTER } from "@/theme/tokens";
import type { DiaryFilter, DiarySummary } from "@/types/diary";
import { CasesSkeleton } from "./CasesSkeleton";

const HALF_COLUMN_GAP = 5;

interface DiaryCollectionProps {
    filter: DiaryFilter;
    header?: ReactElement;
    /** Given while the user has narrowed the list. The empty state then offers it. */
    onClearFilter?: () => void;
}

function renderCase(diary: DiarySummary): ReactElement {
    return <CaseCard diary={diary} />;
}

function renderDiary(diary: DiarySummary): ReactElement {
    return (
        <View style={{ paddingHorizontal: HALF_COLUMN_GAP }}>
            <DiaryCard diary={diary} />
        </View>
    );
}

/** The diaries that match `filter`: cases in one column, other diaries as masonry. */
export function DiaryCollection({ filter, header, onClearFilter }: DiaryCollectionProps): ReactNode {
    const { t } = useTranslation("diaries");
    const query = useDiaries(filter);
    // A new key returns the list to its top when the filter changes.
    const listKey = JSON.stringify(filter);
    const section = filter.isCase ? "cases" : "feed";
    const empty = onClearFilter ? (
        <EmptyState
            title={t("feed.noMatchTitle")}
            text={t("feed.noMatchText")}
            action={{ label: t("feed.showAll"), onPress: onClearFilter }}
        />
    ) : (
        <EmptyState title={t(`${section}.emptyTitle`)} text={t(`${section}.emptyText`)} />
    );

    if (filter.isCase) {
        return (
            <PagedList
                key={listKey}
                query={query}
                header={header}
                empty={empty}
                skeleton={<CasesSkeleton />}
                renderItem={renderCase}
            />
        );
    }
    return (
        <PagedList
            key={listKey}
            masonry
            numColumns={2}
            query={query}
            header={header}
            empty={empty}
            skeleton={<DiaryMasonrySkeleton />}
            paddingHorizontal={GUTTER - HALF_COLUMN_GAP}
            renderItem={renderDiary}
        />
    );
}

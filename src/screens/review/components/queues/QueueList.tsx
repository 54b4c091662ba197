import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Card } from "@/components/layout/Card";
import { PagedList } from "@/components/layout/PagedList";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useQueueRefresh } from "@/hooks/useReviewQueues";
import type { QueueName } from "@/types/review";
import { CaseRow, ROW_PICTURE_SIZE } from "../CaseRow";
import { CaseSummaryHeader, type CaseSummary } from "../CaseSummaryHeader";
import { CaseSkeleton } from "../CaseSkeleton";

interface QueueListProps<Case> {
    queueName: QueueName;
    query: PagedQuery<Case>;
    tiles: ReactElement;
    getSummary(item: Case): CaseSummary;
    renderEvidence(item: Case): ReactNode;
    renderActions(item: Case): ReactNode;
    onOpen(item: Case): void;
}

/** A queue: the oldest case as a card with its evidence and buttons, then the others as rows. */
export function QueueList<Case extends { id: string }>(props: QueueListProps<Case>): ReactNode {
    const { queueName, query, tiles, getSummary, renderEvidence, renderActions, onOpen } = props;
    const { t } = useTranslation("review");
    const { formatElapsed } = useDateFormat();
    useQueueRefresh(queueName, query);
    const oldestCase = query.data?.[0];
    const remainingQuery = query.data ? { ...query, data: query.data.slice(1) } : query;

    function renderRow(item: Case): ReactElement {
        const { renderPicture, title, detail, waitingSince } = getSummary(item);
        const trailing = (
            <AppText variant="footnote" color="labelSecondary">
                {waitingSince && formatElapsed(waitingSince)}
            </AppText>
        );
        const picture = renderPicture(ROW_PICTURE_SIZE);
        return (
            <CaseRow picture={picture} title={title} detail={detail} trailing={trailing} onPress={() => onOpen(item)} />
        );
    }

    const header = (
        <View className="gap-2.5 pb-2.5">
            {tiles}
            {oldestCase && (
                <>
                    <SectionHeader title={t("queues.oldestFirst")} />
                    {/* A new key discards the typed reason when another case or submission takes this position. */}
                    <Card key={`${oldestCase.id}:${getSummary(oldestCase).waitingSince}`} className="gap-3">
                        <CaseSummaryHeader summary={getSummary(oldestCase)} />
                        {renderEvidence(oldestCase)}
                        <View className="flex-row gap-2.5">{renderActions(oldestCase)}</View>
                    </Card>
                </>
            )}
        </View>
    );
    const emptyState = (
        <EmptyState artworkName="checklist" title={t("queues.emptyTitle")} text={t(`queues.emptyText.${queueName}`)} />
    );

    return (
        <PagedList
            query={remainingQuery}
            layout="grouped"
            header={header}
            skeleton={<CaseSkeleton className="pt-10" />}
            renderItem={renderRow}
            empty={oldestCase ? <View /> : emptyState}
        />
    );
}

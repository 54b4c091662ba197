import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import {
    decideClaim,
    decideDiary,
    decideReport,
    getDiaryReview,
    getQueueSummary,
    getReport,
    listClaimQueue,
    listDecisions,
    listDiaryQueue,
    listFailedTransfers,
    listReportQueue,
    openClaim,
    recordManualTransfer,
    retryTransfer,
} from "@/services/reviewQueues";
import type { Page, Schemas } from "@/types/api";
import type { Api } from "@/services/api";
import type { DecisionSubjectType, QueueName } from "@/types/review";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useRefetchOnFocus } from "./useRefetchOnFocus";
import { REVIEW_QUERY_OPTIONS, useReviewMutation } from "./useReviewMutation";
import { useServices } from "./useServices";

const SUMMARY_REFRESH_INTERVAL_MS = 30_000;

type ResourceName = "diaries" | "reports" | "claims" | "transfers";

const reviewKeys = {
    summary: ["review", "summary"] as const,
    decisions: (subjectType: DecisionSubjectType | undefined) => ["review", "decisions", subjectType] as const,
    list: (resourceName: ResourceName) => ["review", resourceName, "list"] as const,
    detail: (resourceName: ResourceName, id: string) => ["review", resourceName, "detail", id] as const,
};

function useReviewList<Item>(
    resourceName: ResourceName,
    listItems: (api: Api, cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
    const { api } = useServices();
    return usePagedQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewKeys.list(resourceName),
        fetchPage: (cursor) => listItems(api, cursor),
    });
}

function useReviewDetail<Item>(
    resourceName: ResourceName,
    id: string,
    getItem: (api: Api, id: string) => Promise<Item>,
): UseQueryResult<Item> {
    const { api } = useServices();
    return useQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewKeys.detail(resourceName, id),
        queryFn: () => getItem(api, id),
    });
}

export function useQueueSummary(): UseQueryResult<Schemas["QueueSummary"]> {
    const { api } = useServices();
    return useQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewKeys.summary,
        queryFn: () => getQueueSummary(api),
        refetchInterval: SUMMARY_REFRESH_INTERVAL_MS,
    });
}

/** Reloads a queue on return to its tab, and when the polled summary disagrees with the fully loaded list. */
export function useQueueRefresh(queueName: QueueName, { data, hasNextPage, refetch }: PagedQuery<unknown>): void {
    const summaryQuery = useQueueSummary();
    const totalCount = summaryQuery.data?.[queueName].count;
    const isOutdated = data !== undefined && totalCount !== undefined && !hasNextPage && totalCount !== data.length;
    useRefetchOnFocus(refetch);
    useRefetchOnFocus(summaryQuery.refetch);
    useEffect(() => {
        if (isOutdated) void refetch();
    }, [isOutdated, totalCount, refetch]);
}

export function useDecisionLog(subjectType: DecisionSubjectType | undefined): PagedQuery<Schemas["DecisionLogEntry"]> {
    const { api } = useServices();
    return usePagedQuery({
        ...REVIEW_QUERY_OPTIONS,
        queryKey: reviewKeys.decisions(subjectType),
        fetchPage: (cursor) => listDecisions(api, { subjectType, cursor }),
    });
}

export function useDiaryQueue(): PagedQuery<Schemas["DiaryReview"]> {
    return useReviewList("diaries", listDiaryQueue);
}

export function useDiaryReview(diaryId: string): UseQueryResult<Schemas["DiaryReview"]> {
    return useReviewDetail("diaries", diaryId, getDiaryReview);
}

export function useDecideDiary({
    id,
    revision,
}: Schemas["DiaryReview"]): UseMutationResult<unknown, Error, Schemas["Decision"]> {
    return useReviewMutation((api, decision) => decideDiary(api, id, { ...decision, revision }));
}

export function useReportQueue(): PagedQuery<Schemas["Report"]> {
    return useReviewList("reports", listReportQueue);
}

export function useReport(reportId: string): UseQueryResult<Schemas["Report"]> {
    return useReviewDetail("reports", reportId, getReport);
}

/** The decision is about the reported content: approving it dismisses the report, and rejecting it removes it. */
export function useDecideReport(reportId: string): UseMutationResult<unknown, Error, Schemas["Decision"]> {
    return useReviewMutation((api, { decision, reason }) =>
        decideReport(api, reportId, { decision: decision === "approve" ? "dismiss" : "remove", reason }),
    );
}

export function useClaimQueue(): PagedQuery<Schemas["ClaimDetail"]> {
    return useReviewList("claims", listClaimQueue);
}

export function useClaimEvidence(claimId: string): UseQueryResult<Schemas["ClaimEvidence"]> {
    return useReviewDetail("claims", claimId, openClaim);
}

export function useDecideClaim(claimId: string): UseMutationResult<unknown, Error, Schemas["Decision"]> {
    return useReviewMutation((api, decision) => decideClaim(api, claimId, decision));
}

export function useFailedTransfers(): PagedQuery<Schemas["FailedTransfer"]> {
    return useReviewList("transfers", listFailedTransfers);
}

export function useRetryTransfer(transferId: string): UseMutationResult<unknown, Error, void> {
    return useReviewMutation((api) => retryTransfer(api, transferId));
}

export function useRecordManualTransfer(transferId: string): UseMutationResult<unknown, Error, string> {
    return useReviewMutation((api, reference) => recordManualTransfer(api, transferId, reference));
}

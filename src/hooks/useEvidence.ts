import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { getPaidPrices, listRecoveryEntries, saveFeedback } from "@/services/evidence";
import type { Schemas } from "@/types/api";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

type RecoveryQuery = { treatmentId: string; dayNumber: number };

const evidenceKeys = {
    paidPrices: (treatmentId: string, cityCode: string) => ["paid-prices", treatmentId, cityCode] as const,
    recoverySummary: (query: RecoveryQuery) => ["recovery", "summary", query] as const,
    recoveryEntries: (query: RecoveryQuery) => ["recovery", "entries", query] as const,
};

export function usePaidPrices(treatmentId: string, cityCode: string): UseQueryResult<Schemas["PaidPrices"]> {
    const { api } = useServices();
    return useQuery({
        queryKey: evidenceKeys.paidPrices(treatmentId, cityCode),
        queryFn: () => getPaidPrices(api, treatmentId, cityCode),
    });
}

export function useRecoveryEntries(query: RecoveryQuery): PagedQuery<Schemas["RecoveryEntry"]> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: evidenceKeys.recoveryEntries(query),
        fetchPage: (cursor) => listRecoveryEntries(api, query.treatmentId, { dayNumber: query.dayNumber, cursor }),
    });
}

/** The diary count and day range, which accompany every page of entries. */
export function useRecoverySummary(query: RecoveryQuery): UseQueryResult<Schemas["RecoveryPage"]> {
    const { api } = useServices();
    return useQuery({
        queryKey: evidenceKeys.recoverySummary(query),
        queryFn: () => listRecoveryEntries(api, query.treatmentId, { dayNumber: query.dayNumber, limit: 1 }),
    });
}

/** An answer changes the order, the clinic's figures and the paid prices, so every query is invalidated. */
export function useSaveFeedback(orderId: string): UseMutationResult<Schemas["Order"], Error, Schemas["FeedbackInput"]> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (input) => saveFeedback(api, orderId, input),
        onSuccess: () => void queryClient.invalidateQueries(),
        meta: { showsOwnError: true },
    });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getTreatment, listAllTreatments, listTreatments } from "@/services/catalog";
import type { Treatment, TreatmentQuery, TreatmentSummary } from "@/types/catalog";
import { HOUR_MS } from "@/utils/time";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const treatmentKeys = {
    list: (filter: TreatmentQuery) => ["treatments", "list", filter] as const,
    options: ["treatments", "options"] as const,
    detail: (id: string, cityCode: string) => ["treatments", "detail", id, cityCode] as const,
};

export function useTreatments(filter: TreatmentQuery): PagedQuery<TreatmentSummary> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: treatmentKeys.list(filter),
        fetchPage: (cursor) => listTreatments(api, { ...filter, cursor }),
    });
}

/** The whole catalogue in one query, for pickers, which also work offline. */
export function useTreatmentOptions(): UseQueryResult<TreatmentSummary[]> {
    const { api } = useServices();
    return useQuery({ queryKey: treatmentKeys.options, queryFn: () => listAllTreatments(api), staleTime: HOUR_MS });
}

export function useTreatment(id: string, cityCode: string): UseQueryResult<Treatment> {
    const { api } = useServices();
    return useQuery({ queryKey: treatmentKeys.detail(id, cityCode), queryFn: () => getTreatment(api, id, cityCode) });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getTreatment, listTreatments } from "@/services/catalog";
import type { Treatment, TreatmentQuery, TreatmentSummary } from "@/types/catalog";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export const treatmentKeys = {
    list: (filter: TreatmentQuery) => ["treatments", "list", filter] as const,
    detail: (id: string, cityCode: string) => ["treatments", "detail", id, cityCode] as const,
};

export function useTreatments(filter: TreatmentQuery = {}): PagedQuery<TreatmentSummary> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: treatmentKeys.list(filter),
        fetchPage: (cursor) => listTreatments(api, { ...filter, cursor }),
    });
}

export function useTreatment(id: string, cityCode: string): UseQueryResult<Treatment> {
    const { api } = useServices();
    return useQuery({ queryKey: treatmentKeys.detail(id, cityCode), queryFn: () => getTreatment(api, id, cityCode) });
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getClinic, listClinics } from "@/services/catalog";
import { listNearestClinics } from "@/services/nearestClinics";
import type { Clinic, ClinicSummary } from "@/types/catalog";
import type { Coordinates } from "@/utils/distance";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

interface ClinicFilter {
    cityCode: string;
    isCuratedOnly: boolean;
    /** Sorts by distance from here instead of by rating. */
    position?: Coordinates;
}

const clinicKeys = {
    list: (filter: ClinicFilter) => ["clinics", "list", filter] as const,
    detail: (id: string) => ["clinics", "detail", id] as const,
};

export function useClinics(filter: ClinicFilter): PagedQuery<ClinicSummary> {
    const { api } = useServices();
    const { cityCode, isCuratedOnly, position } = filter;
    return usePagedQuery({
        queryKey: clinicKeys.list(filter),
        fetchPage: (cursor) =>
            position
                ? listNearestClinics(api, { cityCode, isCuratedOnly, position }, cursor)
                : listClinics(api, { cityCode, curated: isCuratedOnly || undefined, cursor }),
        // The key of a list by distance holds the position, which is not stored.
        meta: { isPersisted: position === undefined },
    });
}

export function useClinic(id: string): UseQueryResult<Clinic> {
    const { api } = useServices();
    return useQuery({ queryKey: clinicKeys.detail(id), queryFn: () => getClinic(api, id) });
}

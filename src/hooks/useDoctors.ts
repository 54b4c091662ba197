import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getDoctor, listDoctors } from "@/services/catalog";
import type { Doctor, DoctorQuery, DoctorSummary } from "@/types/catalog";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const doctorKeys = {
    list: (filter: DoctorQuery) => ["doctors", "list", filter] as const,
    detail: (id: string) => ["doctors", "detail", id] as const,
};

export function useDoctors(filter: DoctorQuery): PagedQuery<DoctorSummary> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: doctorKeys.list(filter),
        fetchPage: (cursor) => listDoctors(api, { ...filter, cursor }),
    });
}

export function useDoctor(id: string): UseQueryResult<Doctor> {
    const { api } = useServices();
    return useQuery({ queryKey: doctorKeys.detail(id), queryFn: () => getDoctor(api, id) });
}

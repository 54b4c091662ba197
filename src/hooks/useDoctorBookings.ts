import { listDoctorBookings } from "@/services/doctorBookings";
import type { Schemas } from "@/types/api";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const doctorBookingKeys = { list: ["doctor-bookings"] as const };

export function useDoctorBookings(): PagedQuery<Schemas["ProviderOrder"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: doctorBookingKeys.list, fetchPage: (cursor) => listDoctorBookings(api, cursor) });
}

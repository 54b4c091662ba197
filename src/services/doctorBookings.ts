import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export function listDoctorBookings(api: Api, cursor: string | undefined): Promise<Page<Schemas["ProviderOrder"]>> {
    return api.get("/doctor/bookings", { query: { cursor } });
}

import type { Page, Schemas } from "@/types/api";
import type { BookingAnswer, ProviderOrder } from "@/types/providers";
import type { Api } from "./api";

const BOOKING_PAGE_SIZE = 50;

export function getClinicToday(api: Api): Promise<Schemas["ClinicToday"]> {
    return api.get("/clinic/today");
}

export function listClinicBookings(api: Api, date: string, cursor?: string): Promise<Page<ProviderOrder>> {
    return api.get("/clinic/bookings", { query: { date, cursor, limit: BOOKING_PAGE_SIZE } });
}

export function listUnconfirmedBookings(api: Api, cursor?: string): Promise<Page<ProviderOrder>> {
    return api.get("/clinic/unconfirmed-bookings", { query: { cursor } });
}

export function answerBooking(api: Api, { orderId, ...body }: BookingAnswer): Promise<ProviderOrder> {
    return api.post("/clinic/bookings/{id}/answer", { path: { id: orderId }, body });
}

export function previewRedemption(api: Api, redeemCode: string): Promise<Schemas["Redemption"]> {
    return api.post("/clinic/redemptions/preview", { body: { redeemCode } });
}

export function redeemOrder(api: Api, redeemCode: string): Promise<ProviderOrder> {
    return api.post("/clinic/redemptions", { body: { redeemCode } });
}

export function getStatement(api: Api, month: string): Promise<Schemas["ClinicStatement"]> {
    return api.get("/clinic/statement", { query: { month } });
}

export function listStatementOrders(api: Api, month: string, cursor?: string): Promise<Page<ProviderOrder>> {
    return api.get("/clinic/statement/orders", { query: { month, cursor } });
}

import type { Page, Schemas } from "@/types/api";
import type { BookingDay, Order, OrderFilter, OrderInput, OrderSummary } from "@/types/orders";
import type { Api } from "./api";

const PAGE_SIZE = 50;

export function listOrders(api: Api, filter: OrderFilter, cursor?: string): Promise<Page<OrderSummary>> {
    return api.get("/orders", { query: { ...filter, cursor, limit: PAGE_SIZE } });
}

export function getOrder(api: Api, id: string): Promise<Order> {
    return api.get("/orders/{id}", { path: { id } });
}

export function placeOrder(api: Api, input: OrderInput, idempotencyKey: string): Promise<Order> {
    return api.post("/orders", { body: input, headers: { "Idempotency-Key": idempotencyKey } });
}

export function payOrder(api: Api, id: string): Promise<Order> {
    return api.post("/orders/{id}/payments", { path: { id } });
}

export function reconcileOrder(api: Api, id: string): Promise<Order> {
    return api.post("/orders/{id}/reconciliation", { path: { id } });
}

export function cancelOrder(api: Api, id: string): Promise<Order> {
    return api.post("/orders/{id}/cancellation", { path: { id } });
}

export function requestRefund(api: Api, id: string, input: Schemas["RefundInput"]): Promise<Order> {
    return api.post("/orders/{id}/refund", { path: { id }, body: input });
}

export async function listBookingDays(api: Api, id: string): Promise<BookingDay[]> {
    return (await api.get("/orders/{id}/booking-slots", { path: { id } })).days;
}

export function bookOrder(api: Api, id: string, bookingAt: string): Promise<Order> {
    return api.put("/orders/{id}/booking", { path: { id }, body: { bookingAt } });
}

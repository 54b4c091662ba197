import type { Schemas } from "./api";

export type Order = Schemas["Order"];
export type OrderSummary = Schemas["OrderSummary"];
export type OrderGroup = OrderSummary["group"];
export type OrderInput = Schemas["OrderInput"];
export type BookingDay = Schemas["BookingDay"];

export interface OrderFilter {
    group?: OrderGroup;
    state?: Order["state"];
}

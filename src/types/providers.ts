import type { Schemas } from "./api";

export type OwnClinic = Schemas["OwnClinic"];
export type OwnDoctor = Schemas["OwnDoctor"];
export type OwnListing = Schemas["OwnListing"];
export type ProviderOrder = Schemas["ProviderOrder"];
export type BookingAnswer = Schemas["BookingAnswer"] & { orderId: string };

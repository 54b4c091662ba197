import type { ProviderOrder } from "@/types/providers";

export type BookingStatus = "requested" | "confirmed" | "refundRequested" | "redeemed";

/** Redemption outranks a later refund request: the visit has taken place. */
export function getBookingStatus({ state, bookingStatus, redeemedAt }: ProviderOrder): BookingStatus {
    if (redeemedAt) return "redeemed";
    if (state === "refund_requested") return "refundRequested";
    return bookingStatus === "confirmed" ? "confirmed" : "requested";
}

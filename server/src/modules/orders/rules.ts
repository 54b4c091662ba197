import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import type { ClaimRow, OrderRow } from "./tables";

export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;
const BOOKING_CHANGE_NOTICE_MS = 24 * HOUR_MS;
const COMPENSATION_WINDOW_MS = 90 * DAY_MS;

export const OPEN_CLAIM_STATES = ["submitted", "reviewing"] as const;
export const REFUND_MODES = ["instant", "reviewed", "unavailable"] as const;

type RefundMode = (typeof REFUND_MODES)[number];

type Amounts = Pick<OrderRow, "paid" | "refunded" | "compensated">;
type Booking = Pick<OrderRow, "state" | "bookingAt" | "bookingStatus">;

export function getPaymentDeadline(order: Pick<OrderRow, "createdAt">): Date {
    return addMilliseconds(order.createdAt, PAYMENT_WINDOW_MS);
}

/** Returns the amount that checkout collects online. */
export function getOnlineAmount(order: Pick<OrderRow, "paymentOption" | "amount" | "deposit">): number {
    return order.paymentOption === "deposit" ? order.deposit : order.amount;
}

/** Returns the part of `paid` that no refund or compensation has reserved. */
export function getReturnableAmount(order: Amounts): number {
    return order.paid - order.refunded - order.compensated;
}

export function isClaimOpen(claim: Pick<ClaimRow, "state">): boolean {
    return OPEN_CLAIM_STATES.some((state) => state === claim.state);
}

/** Returns the last instant at which the buyer can reschedule `bookingAt` or get an automatic refund. */
export function getBookingChangeDeadline(bookingAt: Date): Date {
    return addMilliseconds(bookingAt, -BOOKING_CHANGE_NOTICE_MS);
}

/** True once `bookingAt` has arrived without the clinic's answer, whether or not the expiry job has run. */
function isBookingUnanswered(order: Booking, now: Date): boolean {
    return order.bookingStatus === "requested" && order.bookingAt !== null && order.bookingAt <= now;
}

/** True while the buyer can choose a time. An automatic refund has the same condition. */
export function canChangeBooking(order: Booking, now: Date): boolean {
    if (order.state === "paid") return true;
    if (order.state !== "booked" || !order.bookingAt) return false;
    return now <= getBookingChangeDeadline(order.bookingAt) || isBookingUnanswered(order, now);
}

export function getRefundMode(order: Booking & Amounts, hasOpenClaim: boolean, now: Date): RefundMode {
    if (canChangeBooking(order, now)) return "instant";
    const isReviewable = order.state === "booked" || order.state === "redeemed";
    return isReviewable && !hasOpenClaim && getReturnableAmount(order) > 0 ? "reviewed" : "unavailable";
}

export function getCompensationDeadline(redeemedAt: Date): Date {
    return addMilliseconds(redeemedAt, COMPENSATION_WINDOW_MS);
}

export function canClaimCompensation(
    order: Pick<OrderRow, "state" | "redeemedAt"> & Amounts,
    hasOpenClaim: boolean,
    now: Date,
): boolean {
    if (order.state !== "redeemed" || !order.redeemedAt || hasOpenClaim) return false;
    return now <= getCompensationDeadline(order.redeemedAt) && getReturnableAmount(order) > 0;
}

import { and, eq, inArray, isNull, lte, sql } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { addMilliseconds } from "@/utils/time";
import { notifyBuyer } from "../order-notifications";
import { refundInFull } from "../refunds/refunds";
import { sweepOrders } from "../sweep-orders";
import { orders, type OrderRow } from "../tables";
import { applyTransition, assertTransition, lockOrder, ORDER_TRANSITIONS } from "../transitions";
import { REMINDER_LEAD_MS } from "./reminders";
import { createInterval, listBookedIntervals } from "./schedule";

interface BookingResponse {
    clinicId: string;
    orderId: string;
    /** The time that the operator saw. The response is refused if the buyer has rescheduled since. */
    expectedBookingAt?: Date;
    /** Shown to the buyer after a decline or release. */
    reason?: string;
}

type BookedOrder = OrderRow & { bookingAt: Date };
type BookingEnd = "booking_declined" | "booking_released" | "booking_expired";

async function lockBookedOrder(
    transaction: Transaction,
    { clinicId, orderId, expectedBookingAt }: BookingResponse,
    type: BookingEnd | "booking_confirmed",
): Promise<BookedOrder> {
    const order = await lockOrder(transaction, orderId, { clinicId });
    assertTransition(order, type);
    const { bookingAt } = order;
    if (!bookingAt || order.redeemedAt) throw new ApiError("booking_outdated");
    if (expectedBookingAt && expectedBookingAt.getTime() !== bookingAt.getTime())
        throw new ApiError("booking_outdated");
    return { ...order, bookingAt };
}

/** The advisory lock serializes confirmations per doctor; the constraint `orders_confirmed_bookings_disjoint` backs it. */
async function assertDoctorFree(transaction: Transaction, order: BookedOrder): Promise<void> {
    if (!order.doctorId) return;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`schedule:${order.doctorId}`}, 0))`);
    const overlappingBookings = await listBookedIntervals(transaction, {
        doctorId: order.doctorId,
        excludedOrderId: order.id,
        statuses: ["confirmed"],
        within: createInterval(order.bookingAt, order.durationMinutes),
    });
    if (overlappingBookings.length > 0) throw new ApiError("booking_overlap");
}

/** Confirms a requested booking. Confirming it again changes nothing. */
export function confirmBooking({ database, clock }: Dependencies, response: BookingResponse): Promise<OrderRow> {
    return runTransaction(database, async (transaction) => {
        const order = await lockBookedOrder(transaction, response, "booking_confirmed");
        if (order.bookingStatus === "confirmed") return order;
        const now = clock.now();
        if (order.bookingAt <= now) throw new ApiError("booking_time_passed");
        await assertDoctorFree(transaction, order);
        await notifyBuyer(transaction, order, "booking_confirmed", now);
        // Within the last day, the confirmation itself serves as the reminder.
        const isReminderDue = order.bookingAt > addMilliseconds(now, REMINDER_LEAD_MS);
        return applyTransition(transaction, order, "booking_confirmed", now, {
            changes: { bookingStatus: "confirmed", isReminderDue },
        });
    });
}

/** Returns the locked `order` to `paid`. Without its booking, an open refund request needs no review and is granted. */
async function endBooking(
    transaction: Transaction,
    order: OrderRow,
    type: BookingEnd,
    now: Date,
    reason?: string,
): Promise<OrderRow> {
    const isRefundRequested = order.state === "refund_requested";
    const paidOrder = await applyTransition(transaction, order, type, now, {
        changes: { bookingAt: null, bookingStatus: null, isReminderDue: false },
        reason,
    });
    await notifyBuyer(transaction, order, isRefundRequested ? "booking_refunded" : type, now);
    return isRefundRequested ? refundInFull(transaction, paidOrder, now) : paidOrder;
}

/** Declines a booking that the clinic has not confirmed. */
export function declineBooking({ database, clock }: Dependencies, response: BookingResponse): Promise<OrderRow> {
    return runTransaction(database, async (transaction) => {
        const order = await lockBookedOrder(transaction, response, "booking_declined");
        if (order.bookingStatus !== "requested") throw new ApiError("booking_outdated");
        return endBooking(transaction, order, "booking_declined", clock.now(), response.reason);
    });
}

/** Releases a requested or confirmed booking of an unredeemed order, at any time. */
export function releaseBooking({ database, clock }: Dependencies, response: BookingResponse): Promise<OrderRow> {
    return runTransaction(database, async (transaction) => {
        const order = await lockBookedOrder(transaction, response, "booking_released");
        return endBooking(transaction, order, "booking_released", clock.now(), response.reason);
    });
}

export async function expireUnansweredBookings(dependencies: Dependencies): Promise<void> {
    const now = dependencies.clock.now();
    const isUnanswered = and(
        eq(orders.bookingStatus, "requested"),
        isNull(orders.redeemedAt),
        lte(orders.bookingAt, now),
        inArray(orders.state, ORDER_TRANSITIONS.booking_expired.from),
    );
    await sweepOrders(dependencies, isUnanswered, async (transaction, order) => {
        await endBooking(transaction, order, "booking_expired", now);
    });
}

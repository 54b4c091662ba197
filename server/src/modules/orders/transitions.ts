import { and, eq } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { orderStateDescriptions } from "@/locales/orders";
import { insurancePolicies, orderEvents, orders, type OrderEventType, type OrderRow, type OrderState } from "./tables";

interface Transition {
    from: readonly OrderState[];
    to: OrderState | ((order: OrderRow) => OrderState);
}

type TransitionType = Exclude<OrderEventType, "created">;

/** Returns the state before the refund request. The unredeemed order of a deleted account has no further use. */
function getStateAfterRejectedRefund(order: OrderRow): OrderState {
    if (order.redeemedAt) return "redeemed";
    if (!order.userId) return "cancelled";
    return order.bookingAt ? "booked" : "paid";
}

export const ORDER_TRANSITIONS = {
    paid: { from: ["pending_payment"], to: "paid" },
    payment_expired: { from: ["pending_payment"], to: "cancelled" },
    cancelled: { from: ["pending_payment"], to: "cancelled" },
    booking_requested: { from: ["paid"], to: "booked" },
    booking_rescheduled: { from: ["booked"], to: "booked" },
    booking_confirmed: { from: ["booked"], to: "booked" },
    booking_declined: { from: ["booked", "refund_requested"], to: "paid" },
    booking_released: { from: ["booked", "refund_requested"], to: "paid" },
    booking_expired: { from: ["booked", "refund_requested"], to: "paid" },
    redeemed: { from: ["paid", "booked"], to: "redeemed" },
    refund_requested: { from: ["booked", "redeemed"], to: "refund_requested" },
    refund_rejected: { from: ["refund_requested"], to: getStateAfterRejectedRefund },
    refunded: { from: ["paid", "booked", "refund_requested"], to: "refunded" },
} as const satisfies Record<TransitionType, Transition>;

export function createOrderStateError(state: OrderState): ApiError {
    return new ApiError("order_state_conflict", { state: orderStateDescriptions[state] });
}

/** Throws `order_state_conflict` unless the transition `type` starts from the state of `order`. */
export function assertTransition(order: Pick<OrderRow, "state">, type: TransitionType): void {
    const transition: Transition = ORDER_TRANSITIONS[type];
    if (!transition.from.includes(order.state)) throw createOrderStateError(order.state);
}

/**
 * Locks the order until `transaction` ends. Take this lock before any lock on the order's payments, claims or transfers.
 * Throws `not_found` if the order does not belong to `owner`.
 */
export async function lockOrder(
    transaction: Transaction,
    orderId: string,
    owner: { userId?: string; clinicId?: string } = {},
): Promise<OrderRow> {
    const condition = and(
        eq(orders.id, orderId),
        owner.userId ? eq(orders.userId, owner.userId) : undefined,
        owner.clinicId ? eq(orders.clinicId, owner.clinicId) : undefined,
    );
    return requireRow(await transaction.select().from(orders).where(condition).for("no key update"));
}

interface TransitionOptions {
    changes?: Partial<Pick<OrderRow, "bookingAt" | "bookingStatus" | "isReminderDue" | "redeemedAt">>;
    reason?: string;
}

/**
 * Moves the locked `order` along the transition `type`, records the event and returns the updated row.
 * A refund or cancellation also voids the policy.
 */
export async function applyTransition(
    transaction: Transaction,
    order: OrderRow,
    type: TransitionType,
    now: Date,
    { changes, reason }: TransitionOptions = {},
): Promise<OrderRow> {
    assertTransition(order, type);
    const { to }: Transition = ORDER_TRANSITIONS[type];
    const state = typeof to === "function" ? to(order) : to;
    const isClosed = state === "refunded" || state === "cancelled";
    const isBookingVoid = isClosed && !order.redeemedAt;

    if (isClosed && order.paidAt) {
        await transaction
            .update(insurancePolicies)
            .set({ state: "void" })
            .where(eq(insurancePolicies.orderId, order.id));
    }
    await transaction.insert(orderEvents).values({
        orderId: order.id,
        type,
        fromState: order.state,
        toState: state,
        bookingAt: changes?.bookingAt ?? order.bookingAt,
        // The order of a deleted account holds no free text.
        reason: order.userId ? reason : null,
        createdAt: now,
    });
    return getSingleRow(
        await transaction
            .update(orders)
            .set({ state, ...changes, ...(isBookingVoid && { bookingStatus: null }) })
            .where(eq(orders.id, order.id))
            .returning(),
    );
}

import { eq } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { findOpenClaim, insertClaim } from "../claims/claim-records";
import { notifyClinic } from "../order-notifications";
import type { OwnOrder } from "../own-order";
import { getRefundMode, getReturnableAmount } from "../rules";
import type { RefundInput } from "../schemas";
import { claims, type OrderRow } from "../tables";
import { createTransfer } from "../transfers/transfers";
import { applyTransition, assertTransition, lockOrder } from "../transitions";

/**
 * Sets the locked `order` to `refunded`, voids its policy, approves its open refund claim and transfers all that
 * remains. The clinic is notified of a cancelled booking; the buyer is notified when the transfer succeeds.
 */
export async function refundInFull(transaction: Transaction, order: OrderRow, now: Date): Promise<OrderRow> {
    const refundedOrder = await applyTransition(transaction, order, "refunded", now);

    if (order.bookingStatus && !order.redeemedAt)
        await notifyClinic(transaction, order, "clinic_booking_cancelled", now);

    const amount = getReturnableAmount(order);
    const claim = await findOpenClaim(transaction, order.id);
    if (claim) {
        await transaction
            .update(claims)
            .set({ state: "approved", amount, decidedAt: now })
            .where(eq(claims.id, claim.id));
    }
    if (amount > 0) await createTransfer(transaction, order, { type: "refund", amount, claimId: claim?.id }, now);
    return { ...refundedOrder, refunded: order.refunded + amount };
}

/** Refunds the locked `order` at once, or opens a refund claim for review. */
export async function applyRefundRule(
    transaction: Transaction,
    order: OrderRow,
    input: RefundInput,
    now: Date,
): Promise<void> {
    const hasOpenClaim = (await findOpenClaim(transaction, order.id)) !== undefined;
    const refundMode = getRefundMode(order, hasOpenClaim, now);
    if (refundMode === "instant") {
        await refundInFull(transaction, order, now);
        return;
    }
    assertTransition(order, "refund_requested");
    if (refundMode === "unavailable") throw new ApiError(hasOpenClaim ? "refund_claim_open" : "nothing_to_refund");

    await applyTransition(transaction, order, "refund_requested", now);
    const amount = getReturnableAmount(order);
    await insertClaim(transaction, order, {
        ...input,
        reason: input.reason || "other",
        type: "refund",
        state: "reviewing",
        requestedAmount: amount,
        amount,
        reviewingAt: now,
        createdAt: now,
    });
}

export async function requestRefund(
    { database, clock }: Dependencies,
    { userId, orderId }: OwnOrder,
    input: RefundInput,
): Promise<void> {
    await runTransaction(database, async (transaction) => {
        const order = await lockOrder(transaction, orderId, { userId });
        await applyRefundRule(transaction, order, input, clock.now());
    });
}

import { and, eq } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { createNotification } from "@/modules/notifications/create-notification";
import { formatYuan } from "@/utils/money";
import { refundInFull } from "../refunds/refunds";
import { getReturnableAmount } from "../rules";
import { claims, type ClaimRow, type OrderRow } from "../tables";
import { createTransfer } from "../transfers/transfers";
import { applyTransition, lockOrder } from "../transitions";
import { assertAmountReturnable } from "./submit-claim";

interface LockedClaim {
    claim: ClaimRow;
    order: OrderRow;
}

/** Locks the claim's order, which guards all its claims, and reads the claim under that lock. */
export async function lockClaim(transaction: Transaction, claimId: string): Promise<LockedClaim> {
    const isTarget = eq(claims.id, claimId);
    const { orderId } = requireRow(await transaction.select({ orderId: claims.orderId }).from(claims).where(isTarget));
    const order = await lockOrder(transaction, orderId);
    return { order, claim: getSingleRow(await transaction.select().from(claims).where(isTarget)) };
}

/** Moves a `submitted` claim to `reviewing`. A claim in any other state is unchanged. */
export async function startClaimReview(transaction: Transaction, claimId: string, now: Date): Promise<void> {
    await transaction
        .update(claims)
        .set({ state: "reviewing", reviewingAt: now })
        .where(and(eq(claims.id, claimId), eq(claims.state, "submitted")));
}

async function notifyClaimant(
    transaction: Transaction,
    { claim, order }: LockedClaim,
    { outcome, amount }: { outcome: "approved" | "rejected"; amount?: number },
    now: Date,
): Promise<void> {
    if (!order.userId) return;
    await createNotification(
        transaction,
        {
            userId: order.userId,
            kind: `${claim.type}_claim_${outcome}`,
            parameters: amount ? { amount: formatYuan(amount) } : {},
            link: { type: "claim", id: claim.id },
        },
        now,
    );
}

/** Returns the amount to approve: all that remains for a refund, at most the requested amount for compensation. */
function resolveApprovedAmount({ claim, order }: LockedClaim, proposedAmount: number | undefined): number {
    if (claim.type === "refund") {
        const amount = getReturnableAmount(order);
        if (proposedAmount !== undefined && proposedAmount !== amount) {
            throw new ApiError("refund_amount_fixed", { amount: formatYuan(amount) });
        }
        return amount;
    }
    const amount = proposedAmount ?? claim.requestedAmount;
    if (amount === 0) throw new ApiError("claim_amount_required");
    assertAmountReturnable(order, amount);
    if (amount > claim.requestedAmount) {
        throw new ApiError("claim_amount_exceeds_request", { limit: formatYuan(claim.requestedAmount) });
    }
    return amount;
}

function setDecisionReason(transaction: Transaction, { claim, order }: LockedClaim, reason?: string): Promise<unknown> {
    // The claim of a deleted account holds no free text.
    const decisionReason = (order.userId && reason) || null;
    return transaction.update(claims).set({ decisionReason }).where(eq(claims.id, claim.id));
}

/** Approves the open claim, reserves the amount on its order, enqueues the transfer and returns the amount. */
export async function approveClaim(
    transaction: Transaction,
    lockedClaim: LockedClaim,
    input: { amount?: number; reason?: string },
    now: Date,
): Promise<number> {
    const { claim, order } = lockedClaim;
    const amount = resolveApprovedAmount(lockedClaim, input.amount);
    if (claim.type === "refund") {
        await refundInFull(transaction, order, now);
    } else {
        await transaction
            .update(claims)
            .set({ state: "approved", amount, decidedAt: now })
            .where(eq(claims.id, claim.id));
        await createTransfer(transaction, order, { type: "compensation", amount, claimId: claim.id }, now);
    }
    await setDecisionReason(transaction, lockedClaim, input.reason);
    await notifyClaimant(transaction, lockedClaim, { outcome: "approved", amount }, now);
    return amount;
}

/** Rejects the open claim. A rejected refund returns its order to the state before the request. */
export async function rejectClaim(
    transaction: Transaction,
    lockedClaim: LockedClaim,
    reason: string | undefined,
    now: Date,
): Promise<void> {
    const { claim, order } = lockedClaim;
    await transaction
        .update(claims)
        .set({ state: "rejected", amount: null, decidedAt: now })
        .where(eq(claims.id, claim.id));
    await setDecisionReason(transaction, lockedClaim, reason);
    if (claim.type === "refund") {
        await applyTransition(transaction, order, "refund_rejected", now, { reason });
    }
    await notifyClaimant(transaction, lockedClaim, { outcome: "rejected" }, now);
}

import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { formatYuan } from "@/utils/money";
import { getCompensationDeadline, getReturnableAmount } from "../rules";
import type { OrderRow } from "../tables";
import { createOrderStateError, lockOrder } from "../transitions";
import { findOpenClaim, insertClaim } from "./claim-records";
import type { ClaimInput } from "./schemas";

export function assertAmountReturnable(order: OrderRow, amount: number): void {
    const returnableAmount = getReturnableAmount(order);
    if (returnableAmount === 0) throw new ApiError("nothing_to_refund");
    if (amount > returnableAmount) {
        throw new ApiError("claim_amount_exceeds_paid", { limit: formatYuan(returnableAmount) });
    }
}

function assertCompensable(order: OrderRow, now: Date): void {
    if (!order.redeemedAt) throw new ApiError("compensation_requires_redemption");
    if (order.state !== "redeemed") throw createOrderStateError(order.state);
    if (now > getCompensationDeadline(order.redeemedAt)) throw new ApiError("compensation_period_ended");
}

/** Files a compensation claim on an order of `userId` and returns the claim's id. */
export function submitCompensationClaim(
    { database, clock }: Dependencies,
    userId: string,
    input: ClaimInput,
): Promise<string> {
    return runTransaction(database, async (transaction) => {
        const order = await lockOrder(transaction, input.orderId, { userId });
        const now = clock.now();
        assertCompensable(order, now);
        if (await findOpenClaim(transaction, order.id)) throw new ApiError("order_has_open_claim");
        assertAmountReturnable(order, input.amount);

        const claim = await insertClaim(transaction, order, {
            ...input,
            type: "compensation",
            state: "submitted",
            requestedAmount: input.amount,
            createdAt: now,
        });
        return claim.id;
    });
}

import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { attachPhotos } from "@/modules/media/attachments";
import { formatYuan } from "@/utils/money";
import { findOpenClaim } from "../refunds/refunds";
import { getCompensationDeadline, getReturnableAmount } from "../rules";
import { claims, type OrderRow } from "../tables";
import { createOrderStateError, lockOrder } from "../transitions";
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
    return database.transaction(async (transaction) => {
        const order = await lockOrder(transaction, input.orderId, { userId });
        const now = clock.now();
        assertCompensable(order, now);
        if (await findOpenClaim(transaction, order.id)) throw new ApiError("order_has_open_claim");
        assertAmountReturnable(order, input.amount);

        const claim = getSingleRow(
            await transaction
                .insert(claims)
                .values({
                    ...input,
                    type: "compensation",
                    state: "submitted",
                    requestedAmount: input.amount,
                    createdAt: now,
                })
                .returning({ id: claims.id }),
        );
        await attachPhotos(transaction, {
            photoKeys: input.photos,
            uploaderId: userId,
            owner: { type: "claim", id: claim.id },
            access: { isReviewerReadable: true },
        });
        return claim.id;
    });
}

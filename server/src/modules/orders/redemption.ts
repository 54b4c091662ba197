import { and, eq } from "drizzle-orm";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { consumeRateLimit, revertRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { normalizeCode } from "@/utils/typed-input";
import { notifyBuyer } from "./order-notifications";
import { orders, type OrderRow } from "./tables";
import { applyTransition, assertTransition, lockOrder } from "./transitions";

export const FAILED_LOOKUP_LIMIT: RateLimitPolicy = { name: "redeem_code_lookup", maxCount: 20, windowSeconds: 600 };

interface RedemptionInput {
    clinicId: string;
    redeemCode: string;
}

function assertRedeemable(order: OrderRow): void {
    if (order.redeemedAt) throw new ApiError("redeem_code_used");
    if (order.state === "refund_requested") throw new ApiError("redeem_code_frozen");
    assertTransition(order, "redeemed");
}

/** Returns the order that `redeemCode` would redeem. Another clinic's code is indistinguishable from an unknown one. */
export async function getRedeemableOrder(
    { database }: Dependencies,
    { clinicId, redeemCode }: RedemptionInput,
): Promise<OrderRow> {
    await consumeRateLimit(database, FAILED_LOOKUP_LIMIT, clinicId);
    const [order] = await database
        .select()
        .from(orders)
        .where(and(eq(orders.redeemCode, normalizeCode(redeemCode)), eq(orders.clinicId, clinicId)));
    if (!order) throw new ApiError("redeem_code_unknown");
    await revertRateLimit(database, FAILED_LOOKUP_LIMIT, clinicId);
    assertRedeemable(order);
    return order;
}

export async function redeemOrder(dependencies: Dependencies, input: RedemptionInput): Promise<OrderRow> {
    const { id } = await getRedeemableOrder(dependencies, input);
    return runTransaction(dependencies.database, async (transaction) => {
        const order = await lockOrder(transaction, id);
        assertRedeemable(order);
        const now = dependencies.clock.now();
        await notifyBuyer(transaction, order, "order_redeemed", now);
        return applyTransition(transaction, order, "redeemed", now, { changes: { redeemedAt: now } });
    });
}

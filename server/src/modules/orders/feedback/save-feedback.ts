import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { isClinicStaff } from "@/modules/catalog/staff";
import { formatYuan } from "@/utils/money";
import type { OwnOrder } from "../own-order";
import { lockOrder } from "../transitions";
import type { FeedbackInput } from "./schemas";
import { orderFeedback } from "./tables";
import { applyFeedbackToTotals } from "./totals";

const MAX_PRICE_FACTOR = 5;
/** ¥20,000. A bait price can be many times below the final bill, so cheap listings get an absolute allowance. */
const MIN_SURCHARGE_ALLOWANCE_FEN = 2_000_000;

function assertPlausiblePrice(finalPrice: number, orderAmount: number): void {
    const minPrice = Math.ceil(orderAmount / MAX_PRICE_FACTOR);
    const maxPrice = Math.max(orderAmount * MAX_PRICE_FACTOR, orderAmount + MIN_SURCHARGE_ALLOWANCE_FEN);
    if (finalPrice < minPrice || finalPrice > maxPrice) {
        throw new ApiError("implausible_final_price", { minimum: formatYuan(minPrice), maximum: formatYuan(maxPrice) });
    }
}

/** Stores the buyer's answer for a redeemed order, replacing any earlier one. A later refund does not affect it. */
export function saveFeedback(
    { database, clock }: Dependencies,
    { userId, orderId }: OwnOrder,
    { rating, finalPrice = null, doctorMatched = null }: FeedbackInput,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const order = await lockOrder(transaction, orderId, { userId });
        if (!order.redeemedAt) throw new ApiError("feedback_before_visit");
        if (await isClinicStaff(transaction, userId, order)) throw new ApiError("feedback_own_clinic");
        if (finalPrice !== null) assertPlausiblePrice(finalPrice, order.amount);

        const { clinicId, treatmentId, cityCode } = order;
        const values = { rating, finalPrice, doctorMatched, updatedAt: clock.now() };
        await applyFeedbackToTotals(transaction, [orderId], -1);
        await transaction
            .insert(orderFeedback)
            .values({ orderId, clinicId, treatmentId, cityCode, ...values })
            .onConflictDoUpdate({ target: orderFeedback.orderId, set: values });
        await applyFeedbackToTotals(transaction, [orderId], 1);
    });
}

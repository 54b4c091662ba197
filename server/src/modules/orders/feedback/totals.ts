import { sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { orders, type OrderRow } from "../tables";
import { clinicFeedbackTotals, orderFeedback } from "./tables";

/**
 * Adds (`sign` 1) or subtracts (`sign` -1) the stored answers of `orderIds` in their clinics' totals.
 * The listed price matches when the patient paid no more than the order's amount.
 */
export async function applyFeedbackToTotals(
    database: Database,
    orderIds: OrderRow["id"][],
    sign: 1 | -1,
): Promise<void> {
    await database.execute(sql`
        insert into ${clinicFeedbackTotals} as totals (
            clinic_id, rating_count, rating_sum,
            price_sample_count, price_match_count, doctor_sample_count, doctor_match_count
        )
        select
            ${orderFeedback.clinicId},
            ${sign} * count(*),
            ${sign} * sum(${orderFeedback.rating}),
            ${sign} * count(${orderFeedback.finalPrice}),
            ${sign} * count(*) filter (where ${orderFeedback.finalPrice} <= ${orders.amount}),
            ${sign} * count(${orderFeedback.doctorMatched}),
            ${sign} * count(*) filter (where ${orderFeedback.doctorMatched})
        from ${orderFeedback} join ${orders} on ${orders.id} = ${orderFeedback.orderId}
        where ${orderFeedback.orderId} = any(${sql.param(orderIds)}::uuid[])
        group by ${orderFeedback.clinicId}
        on conflict (clinic_id) do update set
            rating_count = totals.rating_count + excluded.rating_count,
            rating_sum = totals.rating_sum + excluded.rating_sum,
            price_sample_count = totals.price_sample_count + excluded.price_sample_count,
            price_match_count = totals.price_match_count + excluded.price_match_count,
            doctor_sample_count = totals.doctor_sample_count + excluded.doctor_sample_count,
            doctor_match_count = totals.doctor_match_count + excluded.doctor_match_count`);
}

import { and, eq, sql } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import type { ChargeResult } from "@/adapters/payment-gateway";
import { prepareQuery } from "@/database/prepare-query";
import { isConstraintViolation } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { generatePolicyNumber, generateRedeemCode } from "../identifiers";
import { payments } from "../tables";
import { enqueueTransfer } from "../transfers/transfers";
import { ORDER_TRANSITIONS } from "../transitions";

export interface PaymentKey {
    paymentId: string;
    orderId: string;
}

const { placeholder } = sql;

/**
 * Records a successful charge in one atomic statement, because it is on the checkout path. The charge either applies
 * the `paid` transition, with its event, code and policy, or becomes a surplus transfer, whose id is then returned.
 * A charge that is already recorded changes nothing.
 */
const getRecordChargeQuery = prepareQuery((database) => {
    const {
        from: [fromState],
        to: toState,
    } = ORDER_TRANSITIONS.paid;
    const lockedOrder = database.$with("locked_order", {}).as(sql`
        select id from orders where id = ${placeholder("orderId")} for no key update`);
    const payment = database.$with("payment", {}).as(sql`
        update payments set state = 'succeeded', reference = ${placeholder("reference")}, payment_url = null
        from locked_order
        where payments.id = ${placeholder("paymentId")} and order_id = locked_order.id and state <> 'succeeded'
        returning order_id, amount, reference`);
    const paidOrder = database.$with("paid_order", {}).as(sql`
        update orders set
            state = ${toState}, paid = payment.amount, payment_ref = payment.reference,
            paid_at = ${placeholder("now")}, redeem_code = ${placeholder("redeemCode")}
        from payment
        where id = payment.order_id and state = ${fromState}
        returning id, insured, paid_at`);
    const event = database.$with("event", {}).as(sql`
        insert into order_events (id, order_id, type, from_state, to_state, created_at)
        select ${placeholder("eventId")}, id, 'paid', ${fromState}, ${toState}, paid_at from paid_order`);
    const policy = database.$with("policy", {}).as(sql`
        insert into insurance_policies (id, order_id, policy_no)
        select ${placeholder("policyId")}, id, ${placeholder("policyNo")} from paid_order where insured`);
    const surplus = database.$with("surplus", { id: sql<string>`id`.as("id") }).as(sql`
        insert into transfers (id, order_id, type, amount, payment_reference, created_at)
        select ${placeholder("transferId")}, order_id, 'surplus_return', amount, reference, ${placeholder("now")}
        from payment where amount > 0 and not exists (select from paid_order)
        returning id`);
    return database
        .with(lockedOrder, payment, paidOrder, event, policy, surplus)
        .select()
        .from(surplus)
        .prepare("record_charge");
});

async function recordCharge(dependencies: Dependencies, payment: PaymentKey, reference: string): Promise<void> {
    const { database, clock } = dependencies;
    const now = clock.now();
    try {
        const [surplusTransfer] = await getRecordChargeQuery(database).execute({
            ...payment,
            reference,
            now,
            redeemCode: generateRedeemCode(),
            policyNo: generatePolicyNumber(),
            eventId: createUuidV7(),
            policyId: createUuidV7(),
            transferId: createUuidV7(),
        });
        if (surplusTransfer) await enqueueTransfer(database, surplusTransfer.id);
    } catch (error) {
        if (!isConstraintViolation(error, "orders_redeemCode_unique")) throw error;
        await recordCharge(dependencies, payment, reference);
    }
}

/** Applies the gateway's `result` to the payment. It is idempotent, and no result overwrites a success. */
export async function settleCharge(
    dependencies: Dependencies,
    payment: PaymentKey,
    result: ChargeResult,
): Promise<void> {
    if (result.status === "succeeded") return recordCharge(dependencies, payment, result.reference);
    await dependencies.database
        .update(payments)
        .set(result.status === "pending" ? { paymentUrl: result.paymentUrl } : { state: "failed", paymentUrl: null })
        .where(and(eq(payments.id, payment.paymentId), eq(payments.state, "pending")));
}

import { and, eq, lte } from "drizzle-orm";
import type { Dependencies } from "@/dependencies";
import { enqueueJob, type Job } from "@/jobs/job";
import { addMilliseconds, SECOND_MS } from "@/utils/time";
import { cancelOrderIfExpired } from "../cancellation";
import { notifyBuyer } from "../order-notifications";
import type { OwnOrder } from "../own-order";
import { PAYMENT_WINDOW_MS } from "../rules";
import { orders, payments, type PaymentRow } from "../tables";
import { settleCharge } from "./settlement";

/** Exceeds the gateway timeout, so that a payment whose request is still in progress is skipped. */
const RECONCILIATION_DELAY_MS = 15 * SECOND_MS;

/** A retry can resend a payment until the order expires, so `not_found` is final only well after that. */
const NOT_FOUND_GRACE_MS = 2 * PAYMENT_WINDOW_MS;

const isPaymentPending = eq(payments.state, "pending");

async function reconcilePayment(dependencies: Dependencies, payment: PaymentRow): Promise<void> {
    const paymentKey = { paymentId: payment.id, orderId: payment.orderId };
    const result = await dependencies.paymentGateway.getCharge(payment.id);
    if (result.status !== "not_found") return settleCharge(dependencies, paymentKey, result);
    if (dependencies.clock.now() >= addMilliseconds(payment.createdAt, NOT_FOUND_GRACE_MS)) {
        await settleCharge(dependencies, paymentKey, { status: "declined" });
    }
}

/** The buyer has received no response that shows the result of `payment`. A surplus charge has its own notification. */
async function notifyIfPaidBy({ database, clock }: Dependencies, payment: PaymentRow): Promise<void> {
    const [row] = await database
        .select({ order: orders })
        .from(payments)
        .innerJoin(orders, and(eq(orders.id, payments.orderId), eq(orders.paymentRef, payments.reference)))
        .where(eq(payments.id, payment.id));
    if (row) await notifyBuyer(database, row.order, "order_paid", clock.now());
}

export const reconcilePaymentJob: Job<{ paymentId: string }> = {
    name: "reconcile_payment",
    async run(dependencies, { paymentId }) {
        const [payment] = await dependencies.database
            .select()
            .from(payments)
            .where(and(eq(payments.id, paymentId), isPaymentPending));
        if (!payment) return;
        await reconcilePayment(dependencies, payment);
        await notifyIfPaidBy(dependencies, payment);
    },
};

export async function enqueuePendingPayments({ database, clock }: Dependencies): Promise<void> {
    const pendingPayments = await database
        .select({ paymentId: payments.id })
        .from(payments)
        .where(and(isPaymentPending, lte(payments.createdAt, addMilliseconds(clock.now(), -RECONCILIATION_DELAY_MS))));
    for (const payload of pendingPayments) {
        await enqueueJob(database, reconcilePaymentJob, payload, { jobKey: `payment:${payload.paymentId}` });
    }
}

/** Settles the order's pending payment, if any, without starting a charge. After a gateway error it stays pending. */
export async function reconcileOwnPayment(dependencies: Dependencies, { userId, orderId }: OwnOrder): Promise<void> {
    const [row] = await dependencies.database
        .select({ payment: payments })
        .from(orders)
        .innerJoin(payments, and(eq(payments.orderId, orders.id), isPaymentPending))
        .where(and(eq(orders.id, orderId), eq(orders.userId, userId)));
    if (!row) return;
    try {
        await reconcilePayment(dependencies, row.payment);
    } catch (error) {
        dependencies.logger.warn({ error, orderId }, "Payment reconciliation failed");
    }
}

/** Brings the buyer's unpaid order up to date: its payment first, then its deadline. */
export async function reconcileOwnOrder(dependencies: Dependencies, ownOrder: OwnOrder): Promise<void> {
    await reconcileOwnPayment(dependencies, ownOrder);
    await cancelOrderIfExpired(dependencies, ownOrder);
}

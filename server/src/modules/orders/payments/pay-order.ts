import { and, eq, sql } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import type { ChargeResult } from "@/adapters/payment-gateway";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { toLocalizedText } from "@/locales/locale";
import { clinics, listings } from "@/modules/catalog/tables";
import { isListingVisible } from "@/modules/catalog/visibility";
import { cancelOrderIfExpired } from "../cancellation";
import type { OwnOrder } from "../own-order";
import { getOnlineAmount, getPaymentDeadline } from "../rules";
import { orders } from "../tables";
import { createOrderStateError } from "../transitions";
import { reconcileOwnPayment } from "./reconciliation";
import { settleCharge, type PaymentKey } from "./settlement";

const { placeholder } = sql;

const getPayableOrderQuery = prepareQuery((database) =>
    database
        .select({
            state: orders.state,
            title: orders.title,
            titleEn: orders.titleEn,
            paymentOption: orders.paymentOption,
            amount: orders.amount,
            deposit: orders.deposit,
            createdAt: orders.createdAt,
            isListingAvailable: isListingVisible,
        })
        .from(orders)
        .innerJoin(listings, eq(listings.id, orders.listingId))
        .innerJoin(clinics, eq(clinics.id, listings.clinicId))
        .where(and(eq(orders.id, placeholder("orderId")), eq(orders.userId, placeholder("userId"))))
        .prepare("get_payable_order"),
);

/**
 * Returns the order's pending payment, inserting it if there is none, so that repeated requests share one gateway
 * idempotency key. It returns no row if the order left `pending_payment` concurrently.
 */
const getOpenPaymentQuery = prepareQuery((database) => {
    const selection = { id: sql<string>`id`.as("id"), paymentUrl: sql<string | null>`payment_url`.as("payment_url") };
    const payment = database.$with("payment", selection).as(sql`
        insert into payments (id, order_id, amount, created_at)
        select ${placeholder("paymentId")}, id, ${placeholder("amount")}, ${placeholder("now")}
        from orders where id = ${placeholder("orderId")} and state = 'pending_payment'
        for no key update
        on conflict (order_id) where state = 'pending' do update set amount = payments.amount
        returning id, payment_url`);
    return database.with(payment).select().from(payment).prepare("open_payment");
});

/** Returns the result of the charge, or undefined if it is unknown; reconciliation then determines it. */
async function requestCharge(
    { paymentGateway, logger }: Dependencies,
    request: PaymentKey & { amount: number; expiresAt: string },
    isAwaitingBuyer: boolean,
): Promise<ChargeResult | undefined> {
    try {
        const currentResult = isAwaitingBuyer ? await paymentGateway.getCharge(request.paymentId) : undefined;
        return currentResult && currentResult.status !== "not_found"
            ? currentResult
            : await paymentGateway.charge(request);
    } catch (error) {
        logger.warn({ error, paymentId: request.paymentId }, "Charge result unknown");
        return undefined;
    }
}

type PayableOrder = Awaited<ReturnType<ReturnType<typeof getPayableOrderQuery>["execute"]>>[number];

/** An order that can no longer be charged may already have been, by an attempt whose response was lost. */
async function getCurrentOrder(dependencies: Dependencies, ownOrder: OwnOrder): Promise<PayableOrder> {
    const query = getPayableOrderQuery(dependencies.database);
    const order = requireRow(await query.execute({ ...ownOrder }));
    const isChargeable = order.isListingAvailable && dependencies.clock.now() < getPaymentDeadline(order);
    if (order.state !== "pending_payment" || isChargeable) return order;

    await reconcileOwnPayment(dependencies, ownOrder);
    return requireRow(await query.execute({ ...ownOrder }));
}

/** Charges the buyer for an unpaid order, and does nothing for a paid one. No lock is held during the gateway call. */
export async function payOrder(dependencies: Dependencies, { userId, orderId }: OwnOrder): Promise<void> {
    const { database, clock } = dependencies;
    const order = await getCurrentOrder(dependencies, { userId, orderId });
    if (order.state === "refunded") throw createOrderStateError(order.state);
    if (order.state !== "pending_payment" && order.state !== "cancelled") return;
    if (!order.isListingAvailable) {
        throw new ApiError("listing_unavailable", { title: toLocalizedText(order.title, order.titleEn) });
    }
    if (order.state === "cancelled") throw createOrderStateError(order.state);

    const now = clock.now();
    const deadline = getPaymentDeadline(order);
    if (now >= deadline) {
        await cancelOrderIfExpired(dependencies, { userId, orderId });
        throw new ApiError("order_expired");
    }

    const amount = getOnlineAmount(order);
    const [payment] = await getOpenPaymentQuery(database).execute({ paymentId: createUuidV7(), orderId, amount, now });
    if (!payment) return payOrder(dependencies, { userId, orderId });

    const request = { paymentId: payment.id, orderId, amount, expiresAt: deadline.toISOString() };
    const result = await requestCharge(dependencies, request, payment.paymentUrl !== null);
    if (!result) return;
    await settleCharge(dependencies, request, result);
    if (result.status !== "declined") return;

    // A concurrent attempt may have paid the order while this one was in progress.
    const { state } = requireRow(await getPayableOrderQuery(database).execute({ orderId, userId }));
    if (state === "pending_payment" || state === "cancelled") throw new ApiError("payment_declined");
}

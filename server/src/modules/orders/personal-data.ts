import { eq, inArray } from "drizzle-orm";
import type { Database, Transaction } from "@/database/client";
import { cancelUnpaidOrder } from "./cancellation";
import { applyRefundRule } from "./refunds/refunds";
import { claims, insurancePolicies, orderEvents, orders, payments, transfers } from "./tables";

/** Returns the user's orders with their events, payments, policies, claims and transfers. */
export async function exportOrderData(database: Database, userId: string): Promise<Record<string, object[]>> {
    const orderIds = database.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
    return {
        orders: await database.select().from(orders).where(eq(orders.userId, userId)).orderBy(orders.createdAt),
        orderEvents: await database.select().from(orderEvents).where(inArray(orderEvents.orderId, orderIds)),
        payments: await database.select().from(payments).where(inArray(payments.orderId, orderIds)),
        insurancePolicies: await database
            .select()
            .from(insurancePolicies)
            .where(inArray(insurancePolicies.orderId, orderIds)),
        claims: await database.select().from(claims).where(inArray(claims.orderId, orderIds)),
        transfers: await database.select().from(transfers).where(inArray(transfers.orderId, orderIds)),
    };
}

/**
 * Cancels the user's unpaid orders, requests a refund for the unredeemed ones, and removes the identifying details
 * from orders and claims. Amounts and payment references stay, for legal retention.
 */
export async function deleteOrderData(transaction: Transaction, userId: string, now: Date): Promise<void> {
    const isOwnOrder = eq(orders.userId, userId);
    const ownOrders = await transaction.select().from(orders).where(isOwnOrder).orderBy(orders.id).for("no key update");
    for (const order of ownOrders) {
        if (order.state === "pending_payment") await cancelUnpaidOrder(transaction, order, now);
        if (order.state === "paid" || order.state === "booked") await applyRefundRule(transaction, order, {}, now);
    }

    const orderIds = ownOrders.map(({ id }) => id);
    await transaction
        .update(claims)
        .set({ reason: "other", description: "", photos: [], decisionReason: null })
        .where(inArray(claims.orderId, orderIds));
    await transaction.update(orderEvents).set({ reason: null }).where(inArray(orderEvents.orderId, orderIds));
    await transaction.update(orders).set({ userId: null, idempotencyKey: null }).where(isOwnOrder);
}

import { and, eq, lte, type SQL } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { addMilliseconds } from "@/utils/time";
import { notifyBuyer } from "./order-notifications";
import type { OwnOrder } from "./own-order";
import { PAYMENT_WINDOW_MS } from "./rules";
import { sweepOrders } from "./sweep-orders";
import { orders, type OrderRow } from "./tables";
import { applyTransition, lockOrder } from "./transitions";

/** Cancels the locked, unpaid `order`. A charge that succeeds afterwards is returned by reconciliation. */
export function cancelUnpaidOrder(transaction: Transaction, order: OrderRow, now: Date): Promise<OrderRow> {
    return applyTransition(transaction, order, "cancelled", now);
}

export async function cancelOwnOrder({ database, clock }: Dependencies, { userId, orderId }: OwnOrder): Promise<void> {
    await runTransaction(database, async (transaction) => {
        const order = await lockOrder(transaction, orderId, { userId });
        if (order.state !== "cancelled") await cancelUnpaidOrder(transaction, order, clock.now());
    });
}

/** Cancels the orders that are unpaid at their payment deadline, optionally only those that match `condition`. */
async function cancelExpiredOrdersWhere(dependencies: Dependencies, condition?: SQL): Promise<void> {
    const now = dependencies.clock.now();
    const isExpired = and(
        eq(orders.state, "pending_payment"),
        lte(orders.createdAt, addMilliseconds(now, -PAYMENT_WINDOW_MS)),
    );
    await sweepOrders(dependencies, and(isExpired, condition), async (transaction, order) => {
        await applyTransition(transaction, order, "payment_expired", now);
        await notifyBuyer(transaction, order, "order_expired", now);
    });
}

export function cancelExpiredOrders(dependencies: Dependencies): Promise<void> {
    return cancelExpiredOrdersWhere(dependencies);
}

export function cancelOrderIfExpired(dependencies: Dependencies, { userId, orderId }: OwnOrder): Promise<void> {
    return cancelExpiredOrdersWhere(dependencies, and(eq(orders.id, orderId), eq(orders.userId, userId)));
}

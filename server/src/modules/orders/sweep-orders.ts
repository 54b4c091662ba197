import { and, eq, type SQL } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { orders, type OrderRow } from "./tables";

/**
 * Calls `processOrder` for each order that matches `condition`, in a transaction of its own that holds the order's lock.
 * `condition` is evaluated again under the lock. A failure is logged and leaves that order for the next sweep.
 */
export async function sweepOrders(
    { database, logger }: Dependencies,
    condition: SQL | undefined,
    processOrder: (transaction: Transaction, order: OrderRow) => Promise<void>,
): Promise<void> {
    const candidates = await database.select({ orderId: orders.id }).from(orders).where(condition);
    for (const { orderId } of candidates) {
        try {
            await runTransaction(database, async (transaction) => {
                const [order] = await transaction
                    .select()
                    .from(orders)
                    .where(and(eq(orders.id, orderId), condition))
                    .for("no key update");
                if (order) await processOrder(transaction, order);
            });
        } catch (error) {
            logger.error({ error, orderId }, "Order sweep failed");
        }
    }
}

import { and, eq, lte, ne, sql } from "drizzle-orm";
import type { Database, Transaction } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { enqueueJob, type Job } from "@/jobs/job";
import { addMilliseconds, MINUTE_MS } from "@/utils/time";
import { notifyBuyer } from "../order-notifications";
import { claims, orders, transfers, type OrderRow, type TransferRow } from "../tables";
import { lockOrder } from "../transitions";

const NOTIFICATION_KINDS = {
    refund: "refund_transferred",
    compensation: "compensation_transferred",
    surplus_return: "surplus_transferred",
} as const;

/**
 * Marks the transfer `succeeded` and its claim `paid`, and notifies the buyer. `reference` comes from the gateway or
 * from the reviewer who paid manually. Returns undefined if the transfer had already succeeded.
 */
export async function completeTransfer(
    transaction: Transaction,
    transferId: string,
    reference: string,
    now: Date,
): Promise<TransferRow | undefined> {
    const { orderId } = requireRow(await transaction.select().from(transfers).where(eq(transfers.id, transferId)));
    const order = await lockOrder(transaction, orderId);
    const [transfer] = await transaction
        .update(transfers)
        .set({ state: "succeeded", reference, completedAt: now })
        .where(and(eq(transfers.id, transferId), ne(transfers.state, "succeeded")))
        .returning();
    if (!transfer) return undefined;
    if (transfer.claimId) {
        await transaction.update(claims).set({ state: "paid", paidAt: now }).where(eq(claims.id, transfer.claimId));
    }
    await notifyBuyer(transaction, order, NOTIFICATION_KINDS[transfer.type], now, transfer);
    return transfer;
}

/** A gateway error rejects the job, which the queue retries with the same idempotency key. */
export const sendTransferJob: Job<{ transferId: string }> = {
    name: "send_transfer",
    async run({ database, paymentGateway, clock }, { transferId }) {
        const isPending = and(eq(transfers.id, transferId), eq(transfers.state, "pending"));
        const [transfer] = await database.select().from(transfers).where(isPending);
        if (!transfer) return;
        const { retryCount, paymentReference, amount } = transfer;
        const result = await paymentGateway.transfer({
            // The gateway repeats a permanent failure for the same key, so each resubmission has its own.
            transferId: retryCount === 0 ? transferId : `${transferId}-${retryCount}`,
            type: transfer.type === "compensation" ? "compensation" : "refund",
            paymentReference,
            amount,
        });
        if (result.status === "succeeded") {
            await runTransaction(database, (transaction) =>
                completeTransfer(transaction, transferId, result.reference, clock.now()),
            );
            return;
        }
        await database
            .update(transfers)
            .set({ state: "failed" })
            .where(and(isPending, eq(transfers.retryCount, retryCount)));
    },
};

export function enqueueTransfer(database: Database, transferId: string): Promise<void> {
    return enqueueJob(database, sendTransferJob, { transferId }, { jobKey: `transfer:${transferId}` });
}

interface TransferInput {
    type: "refund" | "compensation";
    amount: number;
    claimId?: string;
}

/** Reserves `amount` in `refunded` or `compensated` of the locked `order`, and enqueues its transfer to the buyer. */
export async function createTransfer(
    transaction: Transaction,
    order: OrderRow,
    input: TransferInput,
    now: Date,
): Promise<TransferRow> {
    if (!order.paymentRef) throw new Error(`Order ${order.id} has no paymentRef to transfer against`);
    const reservedField = input.type === "refund" ? "refunded" : "compensated";
    await transaction
        .update(orders)
        .set({ [reservedField]: sql`${orders[reservedField]} + ${input.amount}` })
        .where(eq(orders.id, order.id));
    const transfer = getSingleRow(
        await transaction
            .insert(transfers)
            .values({ ...input, orderId: order.id, paymentReference: order.paymentRef, createdAt: now })
            .returning(),
    );
    await enqueueTransfer(transaction, transfer.id);
    return transfer;
}

/** Resubmits a permanently failed transfer. Returns undefined if its state is not `failed`. */
export async function retryTransfer(transaction: Transaction, transferId: string): Promise<TransferRow | undefined> {
    const [transfer] = await transaction
        .update(transfers)
        .set({ state: "pending", retryCount: sql`${transfers.retryCount} + 1` })
        .where(and(eq(transfers.id, transferId), eq(transfers.state, "failed")))
        .returning();
    if (transfer) await enqueueTransfer(transaction, transferId);
    return transfer;
}

/** Enqueues each transfer that has been pending for a minute, which recovers a job lost with a killed process. */
export async function enqueuePendingTransfers({ database, clock }: Dependencies): Promise<void> {
    const pendingTransfers = await database
        .select({ id: transfers.id })
        .from(transfers)
        .where(and(eq(transfers.state, "pending"), lte(transfers.createdAt, addMilliseconds(clock.now(), -MINUTE_MS))));
    for (const { id } of pendingTransfers) await enqueueTransfer(database, id);
}

import { z } from "@hono/zod-openapi";
import { and, eq, sql } from "drizzle-orm";
import type { Database, Transaction } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { preparePageQuery } from "@/database/prepare-page-query";
import { getSingleRow, requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { orders, TRANSFER_TYPES, transfers, type TransferRow } from "@/modules/orders/tables";
import { completeTransfer, retryTransfer } from "@/modules/orders/transfers/transfers";
import { lockOrder } from "@/modules/orders/transitions";
import { assertNotOwnCase } from "../conflict-of-interest";
import { recordDecision } from "../decisions";

/** The state is a literal, so that the planner can match the partial index `transfers_unsettled`. */
export const isTransferFailed = sql`${transfers.state} = 'failed'`;

export const failedTransferSchema = z
    .object({
        id: idSchema,
        orderId: idSchema,
        orderTitle: z.string(),
        buyerNickname: z.string().nullable().describe("Null after the account was deleted"),
        type: z.enum(TRANSFER_TYPES),
        amount: fenSchema,
        paymentReference: z.string().describe("The gateway's reference of the original charge"),
        retryCount: z.int(),
        createdAt: instantSchema,
    })
    .openapi("FailedTransfer");

interface TransferReview {
    reviewerId: string;
    transferId: string;
}

const getFailedTransfersQuery = preparePageQuery("list_failed_transfers", (database, locale: Locale) => {
    const keyset = createPreparedKeyset([transfers.createdAt, transfers.id], "oldest_first");
    return database
        .select({
            id: transfers.id,
            orderId: transfers.orderId,
            orderTitle: localizeColumn(locale, orders.title, orders.titleEn),
            buyerNickname: users.nickname,
            type: transfers.type,
            amount: transfers.amount,
            paymentReference: transfers.paymentReference,
            retryCount: transfers.retryCount,
            createdAt: transfers.createdAt,
        })
        .from(transfers)
        .innerJoin(orders, eq(orders.id, transfers.orderId))
        .leftJoin(users, eq(users.id, orders.userId))
        .where(and(isTransferFailed, keyset.condition))
        .orderBy(...keyset.orderBy);
});

export async function listFailedTransfers(
    database: Database,
    locale: Locale,
    query: PageQuery,
): Promise<Page<z.infer<typeof failedTransferSchema>>> {
    const parameters = getKeysetParameters("oldest_first", query);
    const rows = await getFailedTransfersQuery(database, locale, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
    return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Both remedies start here, under the order's lock, so that a transfer is never both retried and paid manually. */
async function lockFailedTransfer(
    transaction: Transaction,
    { reviewerId, transferId }: TransferReview,
): Promise<TransferRow> {
    const isTarget = eq(transfers.id, transferId);
    const { orderId } = requireRow(await transaction.select().from(transfers).where(isTarget));
    await assertNotOwnCase(transaction, reviewerId, await lockOrder(transaction, orderId));
    const transfer = getSingleRow(await transaction.select().from(transfers).where(isTarget));
    if (transfer.state !== "failed") throw new ApiError("already_decided");
    return transfer;
}

export function retryFailedTransfer({ database, clock }: Dependencies, review: TransferReview): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const { id, amount } = await lockFailedTransfer(transaction, review);
        await retryTransfer(transaction, id);
        await recordDecision(transaction, {
            reviewerId: review.reviewerId,
            subjectType: "transfer",
            subjectId: id,
            action: "retry",
            amount,
            createdAt: clock.now(),
        });
    });
}

export function recordManualTransfer(
    { database, clock }: Dependencies,
    review: TransferReview,
    reference: string,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const { id, amount } = await lockFailedTransfer(transaction, review);
        const now = clock.now();
        await completeTransfer(transaction, id, reference, now);
        await recordDecision(transaction, {
            reviewerId: review.reviewerId,
            subjectType: "transfer",
            subjectId: id,
            action: "record_manual",
            amount,
            createdAt: now,
        });
    });
}

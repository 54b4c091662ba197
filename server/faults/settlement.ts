import { sql, type SQL } from "drizzle-orm";
import type { PooledDatabase } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { payments } from "@/modules/orders/tables";
import { MINUTE_MS } from "@/utils/time";
import type { FakePaymentGateway } from "../test/support/fake-payment-gateway";
import { waitUntil } from "../test/support/wait-until";
import { expectZero, type Check } from "./check";

const POLLING = { timeoutMs: 4 * MINUTE_MS, intervalMs: 1000 };

const UNFINISHED_ROWS: Record<string, SQL> = {
    "Orders awaiting payment": sql`orders where state = 'pending_payment'`,
    "Payments without a result": sql`payments where state = 'pending'`,
    "Transfers that have not succeeded": sql`transfers where state <> 'succeeded'`,
    "Jobs that are queued or locked": sql`graphile_worker.jobs where attempts < max_attempts
        and created_at < now() - interval '5 seconds'`,
};

export async function countRows(database: PooledDatabase, source: SQL): Promise<number> {
    const { rows } = await database.execute<{ count: number }>(sql`select count(*)::int from ${source}`);
    return getSingleRow(rows).count;
}

export function checkUnfinishedRows(database: PooledDatabase): Promise<Check[]> {
    return Promise.all(
        Object.entries(UNFINISHED_ROWS).map(async ([name, source]) =>
            expectZero(name, await countRows(database, source)),
        ),
    );
}

/** Waits for the server's own jobs to finish the work that the faults interrupted. */
export async function waitForSettlement(
    database: PooledDatabase,
    gateway: FakePaymentGateway,
    retryFailedTransfers: () => Promise<void>,
): Promise<void> {
    await waitUntil(
        "every successful charge is recorded",
        async () => (await database.$count(payments, sql`state = 'succeeded'`)) >= gateway.listChargedAmounts().length,
        POLLING,
    );

    // An abandoned order expires after 30 minutes, and a charge that the gateway never received fails after an hour.
    await database.execute(sql`
        update orders set created_at = created_at - interval '1 hour' where state = 'pending_payment';
        update payments set created_at = created_at - interval '1 hour' where state = 'pending'`);

    await waitUntil(
        "no order, payment, transfer or job is unfinished",
        async () => {
            await retryFailedTransfers();
            return (await checkUnfinishedRows(database)).every(({ actual }) => actual === 0);
        },
        POLLING,
    );
}

/** Samples the age of the oldest job lock each second. The returned function stops sampling and returns the maximum. */
export function monitorJobLocks(database: PooledDatabase): () => number {
    let maxLockSeconds = 0;
    const query = sql`select coalesce(extract(epoch from now() - min(locked_at)), 0)::int as seconds
        from graphile_worker.jobs where attempts < max_attempts`;
    const timer = setInterval(async () => {
        // The query fails while PostgreSQL restarts.
        const result = await database.execute<{ seconds: number }>(query).catch(() => undefined);
        maxLockSeconds = Math.max(maxLockSeconds, result?.rows[0]?.seconds ?? 0);
    }, 1000).unref();
    return () => {
        clearInterval(timer);
        return maxLockSeconds;
    };
}

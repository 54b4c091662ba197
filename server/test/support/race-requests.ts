import { expect } from "vitest";
import { database } from "./test-server";

async function countBlockedStatements() {
    const { rowCount } = await database.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount ?? 0;
}

/**
 * Interleaves two requests deterministically. A transaction holds the locks of `lockStatement`, on which the first
 * request blocks. The locks are released once the second request has finished or is also blocked.
 */
export async function raceRequests<First, Second>(
    lockStatement: string,
    sendFirst: () => Promise<First>,
    sendSecond: () => Promise<Second>,
) {
    const connection = await database.$client.connect();
    try {
        await connection.query(`begin; ${lockStatement}`);
        const firstRequest = sendFirst();
        await expect.poll(countBlockedStatements, { timeout: 20_000 }).toBe(1);

        let isSecondFinished = false;
        const secondRequest = sendSecond().finally(() => (isSecondFinished = true));
        await expect
            .poll(async () => isSecondFinished || (await countBlockedStatements()) === 2, { timeout: 20_000 })
            .toBe(true);
        return Promise.all([firstRequest, secondRequest]);
    } finally {
        await connection.query("rollback");
        connection.release();
    }
}

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Logger } from "pino";
import { ReclaimingPool } from "./reclaiming-pool";

const STATEMENT_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** A new connection has to plan every prepared statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 30 * 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type Transaction = Parameters<Parameters<PooledDatabase["transaction"]>[0]>[0];

export function createDatabase(databaseUrl: string, options: { logger: Logger; poolSize: number }): PooledDatabase {
    const pool = new ReclaimingPool({
        connectionString: databaseUrl,
        max: options.poolSize,
        statement_timeout: STATEMENT_TIMEOUT_MS,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
        // A host that loses power closes no connection: these release its row locks and detect a dead LISTEN connection.
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        // JIT compilation takes longer than any query of this server.
        // The default page cost describes a spinning disk, and makes the planner scan whole tables for a page.
        options: "-c jit=off -c random_page_cost=1.1",
    });
    // Without listeners on both the pool and its clients, a dropped connection terminates the process.
    const logConnectionError = (error: Error): void => options.logger.warn({ error }, "Database connection failed");
    pool.on("error", logConnectionError);
    pool.on("connect", (client) => client.on("error", logConnectionError));
    return drizzle({ client: pool, casing: "snake_case" });
}

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

const STATEMENT_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type Transaction = Parameters<Parameters<PooledDatabase["transaction"]>[0]>[0];

export function createDatabase(databaseUrl: string, options: { logger: Logger; poolSize: number }): PooledDatabase {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        max: options.poolSize,
        statement_timeout: STATEMENT_TIMEOUT_MS,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        // JIT compilation takes longer than any query of this server.
        options: "-c jit=off",
    });
    // Without listeners on both the pool and its clients, a dropped connection terminates the process.
    const logConnectionError = (error: Error): void => options.logger.warn({ error }, "Database connection failed");
    pool.on("error", logConnectionError);
    pool.on("connect", (client) => client.on("error", logConnectionError));
    return drizzle({ client: pool, casing: "snake_case" });
}

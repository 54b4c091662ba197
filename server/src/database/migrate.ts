import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger as WorkerLogger, runMigrations as migrateJobQueue } from "graphile-worker";
import pg from "pg";
import journal from "../../migrations/meta/_journal.json";
import type { Database } from "./client";

/** Applies pending migrations from ./migrations. An advisory lock serializes concurrent runs. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const client = new pg.Client({ connectionString: databaseUrl });
    await client.connect();
    try {
        await client.query("select pg_advisory_lock(hashtext('migrate'))");
        await migrateJobQueue({ connectionString: databaseUrl, logger: new WorkerLogger(() => () => undefined) });
        await migrate(drizzle({ client }), { migrationsFolder: "migrations" });
    } finally {
        await client.end();
    }
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
    const { rows } = await database.execute(sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`);
    if (rows.length === 0) return true;
    return (await database.$count(sql`drizzle.__drizzle_migrations`)) < journal.entries.length;
}

import pg from "pg";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = `/${databaseName}`;
    return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `callback` on a connection to the maintenance database of the server that `databaseUrl` names. */
export async function withMaintenanceClient<Result>(
    databaseUrl: string,
    callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    const client = new pg.Client({
        connectionString: replaceDatabaseName(databaseUrl, "postgres"),
        connectionTimeoutMillis: 5000,
    });
    try {
        await client.connect();
    } catch (error) {
        throw new Error(`Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}; check DATABASE_URL`, {
            cause: error,
        });
    }
    try {
        return await callback(client);
    } finally {
        await client.end();
    }
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = "template0"): Promise<void> {
    const databaseName = getDatabaseName(databaseUrl);
    return withMaintenanceClient(databaseUrl, async (client) => {
        const { rowCount } = await client.query("select from pg_database where datname = $1", [databaseName]);
        if (rowCount) return;
        await client.query(
            `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
        );
    });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
    return withMaintenanceClient(databaseUrl, async (client) => {
        await client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`);
    });
}

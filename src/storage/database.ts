import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

export type LocalDatabase = Pick<SQLiteDatabase, "runAsync" | "getAllAsync" | "getFirstAsync">;

/** `PRAGMA user_version` counts the applied migrations. A released migration is never edited. */
const MIGRATIONS = [
    `CREATE TABLE cached_queries (query_hash TEXT PRIMARY KEY, user_id TEXT, app_version TEXT NOT NULL, content TEXT NOT NULL, updated_at INTEGER NOT NULL);
     CREATE TABLE diary_drafts (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, content TEXT NOT NULL, updated_at INTEGER NOT NULL);
     CREATE TABLE saved_analyses (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, content TEXT NOT NULL, photo_path TEXT);`,
];

/** `onFirstLaunch` runs before the first migration, so it runs again if the app stops before it has finished. */
export async function openLocalDatabase(onFirstLaunch?: () => Promise<void>): Promise<LocalDatabase> {
    const database = await openDatabaseAsync("mingyan.db");
    const version = await database.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
    const appliedCount = version?.user_version ?? 0;
    if (appliedCount === 0) await onFirstLaunch?.();
    for (const [index, migration] of MIGRATIONS.entries()) {
        if (index < appliedCount) continue;
        await database.withTransactionAsync(() =>
            database.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
        );
    }
    return database;
}

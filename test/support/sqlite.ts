import initSqlJs, { type BindParams, type Database } from "sql.js";

let database: Database | undefined;

/** Discards the database. Until then it survives remounting the app, as a phone's file does. */
export function resetSqlite() {
    database = undefined;
}

/** The part of expo-sqlite's API that the app uses, on the sql.js build of SQLite. */
export async function openDatabaseAsync() {
    const connection = (database ??= new (await initSqlJs()).Database());

    async function getAllAsync(source: string, ...parameters: unknown[]) {
        const statement = connection.prepare(source, parameters.flat() as BindParams);
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        statement.free();
        return rows;
    }

    return {
        getAllAsync,
        getFirstAsync: async (source: string, ...parameters: unknown[]) =>
            (await getAllAsync(source, ...parameters))[0] ?? null,
        async runAsync(source: string, ...parameters: unknown[]) {
            await getAllAsync(source, ...parameters);
            return { changes: connection.getRowsModified() };
        },
        execAsync: async (source: string) => void connection.exec(source),
        async withTransactionAsync(task: () => Promise<void>) {
            connection.exec("BEGIN");
            await task();
            connection.exec("COMMIT");
        },
    };
}

import initSqlJs, { type BindParams, type Database, type SqlJsStatic } from "sql.js";

let sqlJs: SqlJsStatic;
let database: Database | undefined;

/** Compiles the WebAssembly module, which takes real time that fake timers cannot advance. */
export async function loadSqlite() {
    sqlJs = await initSqlJs();
}

/** Discards the database. Until then it survives remounting the app, as a phone's file does. */
export function resetSqlite() {
    database = undefined;
}

/** The part of expo-sqlite's API that the app uses, on the sql.js build of SQLite. */
export const openDatabaseAsync = jest.fn(async () => {
    const connection = (database ??= new sqlJs.Database());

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
});

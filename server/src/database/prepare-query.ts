import type { Database } from "./client";

/**
 * Memoizes a prepared statement per database, so that neither Drizzle nor PostgreSQL rebuilds it on each call.
 * `buildQuery` ends in `.prepare(name)` with a unique name.
 */
export function prepareQuery<Query>(buildQuery: (database: Database) => Query): (database: Database) => Query {
    const queries = new WeakMap<Database, Query>();
    return (database) => {
        const query = queries.get(database) ?? buildQuery(database);
        queries.set(database, query);
        return query;
    };
}

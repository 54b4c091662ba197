import { createHash } from "node:crypto";
import type { Database } from "./client";

/**
 * Like `prepareQuery`, for a query whose SQL depends on `variant`, such as the language or the filters in use.
 * `variant` must have few distinct values; request values are passed as placeholders.
 * `buildQuery` ends in `.prepare(statementName)`.
 */
export function prepareVariants<Variant, Query>(
    name: string,
    buildQuery: (database: Database, variant: Variant, statementName: string) => Query,
): (database: Database, variant: Variant) => Query {
    const queriesByDatabase = new WeakMap<Database, Map<string, Query>>();
    return (database, variant) => {
        const queries = queriesByDatabase.get(database) ?? new Map<string, Query>();
        queriesByDatabase.set(database, queries);
        const key = JSON.stringify(variant);
        const query = queries.get(key) ?? buildQuery(database, variant, `${name}_${hashVariantKey(key)}`);
        queries.set(key, query);
        return query;
    };
}

/** PostgreSQL truncates statement names to 63 bytes. */
function hashVariantKey(key: string): string {
    return createHash("sha256").update(key).digest("hex").slice(0, 16);
}

import { sql, type Placeholder } from "drizzle-orm";
import type { Database } from "./client";
import { prepareVariants } from "./prepare-variants";

/** A requested page size is rounded up to one of these, which bounds the number of statements. */
const PAGE_SIZES = [5, 10, 20, 50, 100];

interface SortedSelect<Query> {
    limit(rowLimit: Placeholder): { prepare(statementName: string): Query };
}

/**
 * Like `prepareVariants`, for a sorted list. The statement returns at least `pageSize + 1` rows where they exist, as
 * `toPage` requires. Its LIMIT is a literal, because PostgreSQL plans a statement with `LIMIT $1` on every execution.
 */
export function preparePageQuery<Variant, Query>(
    name: string,
    buildQuery: (database: Database, variant: Variant) => SortedSelect<Query>,
): (database: Database, variant: Variant, pageSize: number) => Query {
    const getQuery = prepareVariants(name, (database, [variant, pageSize]: [Variant, number], statementName) =>
        buildQuery(database, variant)
            // Drizzle binds a number as a parameter, and its types omit SQL as an argument.
            .limit(sql.raw(String(pageSize + 1)) as unknown as Placeholder)
            .prepare(statementName),
    );
    return (database, variant, pageSize) =>
        getQuery(database, [variant, PAGE_SIZES.find((size) => size >= pageSize) ?? pageSize]);
}

import { sql, type SQL } from "drizzle-orm";

/**
 * An expression that is true when the subquery with these FROM and WHERE `clauses` has a row.
 * PostgreSQL may plan a correlated EXISTS as a hash of the whole table; this form stops at the first match.
 */
export function buildExists(clauses: SQL): SQL<boolean> {
    return sql`(select true ${clauses} limit 1) is not null`;
}

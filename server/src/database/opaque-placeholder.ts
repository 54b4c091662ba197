import { sql, type SQL } from "drizzle-orm";

/** A placeholder whose value a subquery hides from the planner, so that one cached plan serves every value. */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
    return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

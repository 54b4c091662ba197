import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** A placeholder whose value a subquery hides from the planner, so that one cached plan serves every value. */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
    return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

/** Condition that `column` is one of the ids in the parameter `name`. The array's length does not affect the plan. */
export function isInIdParameter(column: SQLWrapper, name: string): SQL {
    return sql`${column} = any(${createOpaquePlaceholder(name, "uuid[]")}::uuid[])`;
}

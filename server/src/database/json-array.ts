import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** An aggregate that returns one JSON object per row, with the keys of `columns`, or `[]` without rows. */
export function buildJsonArray(columns: Record<string, SQLWrapper>, orderBy: SQLWrapper): SQL {
    const entries = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`);
    return sql`coalesce(json_agg(json_build_object(${sql.join(entries, sql`, `)}) order by ${orderBy}), '[]')`;
}

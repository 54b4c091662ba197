import { Column, is, sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Renders `timestamp` in the format of `Date.toISOString`. */
export function formatInstant(timestamp: SQLWrapper): SQL<string> {
    return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function toJsonValue(value: SQLWrapper): SQLWrapper {
    return is(value, Column) && value.dataType === "date" ? formatInstant(value) : value;
}

/** An aggregate that returns one JSON object per row, with the keys of `columns`, or `[]` without rows. */
export function buildJsonArray(columns: Record<string, SQLWrapper>, orderBy: SQLWrapper): SQL {
    const entries = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${toJsonValue(column)}`);
    return sql`coalesce(json_agg(json_build_object(${sql.join(entries, sql`, `)}) order by ${orderBy}), '[]')`;
}

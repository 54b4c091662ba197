import { asc, desc, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { MAX as MAX_UUID, NIL as MIN_UUID } from "uuid";
import { decodeCursor, timeSortKeySchema, type PageQuery } from "./pagination";

export type SortDirection = "newest_first" | "oldest_first";

/** Sort keys that precede every row, so that the first page uses the same statement as the later ones. */
const FIRST_PAGE_SORT_KEYS = { newest_first: ["infinity", MAX_UUID], oldest_first: ["-infinity", MIN_UUID] } as const;

/** `createTimeKeyset` for a prepared statement, which is executed with `getKeysetParameters`. It omits rows whose time is null. */
export function createPreparedKeyset(
    [timeColumn, idColumn]: [AnyPgColumn, AnyPgColumn],
    direction: SortDirection,
): { condition: SQL; orderBy: SQL[]; limit: Placeholder } {
    const [sortBy, operator] = direction === "newest_first" ? [desc, sql`<`] : [asc, sql`>`];
    const sortKey = sql`(${sql.placeholder("cursorTime")}::timestamptz, ${sql.placeholder("cursorId")}::uuid)`;
    return {
        condition: sql`(${timeColumn}, ${idColumn}) ${operator} ${sortKey}`,
        orderBy: [sortBy(timeColumn), sortBy(idColumn)],
        limit: sql.placeholder("rowLimit"),
    };
}

export function getKeysetParameters(
    direction: SortDirection,
    { cursor, limit }: PageQuery,
): { cursorTime: Date | string; cursorId: string; rowLimit: number } {
    const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, timeSortKeySchema) : FIRST_PAGE_SORT_KEYS[direction];
    return { cursorTime, cursorId, rowLimit: limit + 1 };
}

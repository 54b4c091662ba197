import { z } from "@hono/zod-openapi";
import { asc, desc, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { MAX as MAX_UUID, NIL as MIN_UUID } from "uuid";
import { createOpaquePlaceholder } from "@/database/opaque-placeholder";
import { decodeCursor, type PageQuery } from "./pagination";
import { idSchema, instantInputSchema } from "./schemas";

// Keyset pagination by a timestamp and an id. A row whose timestamp is null is on no page.

export type SortDirection = "newest_first" | "oldest_first";

type SortColumns = [timeColumn: AnyPgColumn, idColumn: AnyPgColumn];

interface Keyset {
    condition: SQL;
    orderBy: SQL[];
}

const sortKeySchema = z.tuple([instantInputSchema, idSchema]);

/** Sort keys that precede every row, so that the first page uses the same statement as the later ones. */
const FIRST_PAGE_SORT_KEYS = { newest_first: ["infinity", MAX_UUID], oldest_first: ["-infinity", MIN_UUID] } as const;

function decodeSortKey(direction: SortDirection, cursor: string | undefined): readonly [Date | string, string] {
    return cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEYS[direction];
}

function buildKeyset(
    [timeColumn, idColumn]: SortColumns,
    direction: SortDirection,
    [time, id]: readonly [unknown, unknown],
): Keyset {
    const [sortBy, operator] = direction === "newest_first" ? [desc, sql`<`] : [asc, sql`>`];
    return {
        condition: sql`(${timeColumn}, ${idColumn}) ${operator} (${time}::timestamptz, ${id}::uuid)`,
        orderBy: [sortBy(timeColumn), sortBy(idColumn)],
    };
}

/** WHERE and ORDER BY clauses for the page that follows `cursor`. */
export function createTimeKeyset(columns: SortColumns, direction: SortDirection, cursor: string | undefined): Keyset {
    return buildKeyset(columns, direction, decodeSortKey(direction, cursor));
}

/** WHERE and ORDER BY clauses for `preparePageQuery`, which is executed with `getKeysetParameters`. */
export function createPreparedKeyset(columns: SortColumns, direction: SortDirection): Keyset {
    const sortKey = [
        createOpaquePlaceholder("cursorTime", "timestamptz"),
        createOpaquePlaceholder("cursorId", "uuid"),
    ] as const;
    return buildKeyset(columns, direction, sortKey);
}

export function getKeysetParameters(
    direction: SortDirection,
    { cursor }: Pick<PageQuery, "cursor">,
): { cursorTime: Date | string; cursorId: string } {
    const [cursorTime, cursorId] = decodeSortKey(direction, cursor);
    return { cursorTime, cursorId };
}

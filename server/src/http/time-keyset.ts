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

/** WHERE and ORDER BY clauses for `preparePageQuery`, which is executed with `getKeysetParameters`. */
export function createPreparedKeyset([timeColumn, idColumn]: SortColumns, direction: SortDirection): Keyset {
    const [sortBy, operator] = direction === "newest_first" ? [desc, sql`<`] : [asc, sql`>`];
    const cursorTime = createOpaquePlaceholder("cursorTime", "timestamptz");
    const cursorId = createOpaquePlaceholder("cursorId", "uuid");
    return {
        condition: sql`(${timeColumn}, ${idColumn}) ${operator} (${cursorTime}, ${cursorId})`,
        orderBy: [sortBy(timeColumn), sortBy(idColumn)],
    };
}

export function getKeysetParameters(
    direction: SortDirection,
    { cursor }: Pick<PageQuery, "cursor">,
): { cursorTime: Date | string; cursorId: string } {
    const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, sortKeySchema) : FIRST_PAGE_SORT_KEYS[direction];
    return { cursorTime, cursorId };
}

import { z } from "@hono/zod-openapi";
import { asc, desc, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { ApiError } from "./api-error";
import { idSchema, instantInputSchema } from "./schemas";

export const pageQuerySchema = z.object({
    cursor: z.string().max(300).optional(),
    limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
    itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which were fetched with `limit + 1`. `getSortKey` returns the values of the ORDER BY columns. */
export function toPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {
        items: rows.slice(0, limit),
        nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString("base64url") : null,
    };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
    return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

export function decodeCursor<Schema extends z.ZodType>(cursor: string, sortKeySchema: Schema): z.infer<Schema> {
    try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    } catch {
        throw new ApiError("invalid_cursor");
    }
}

export const timeSortKeySchema = z.tuple([instantInputSchema, idSchema]);

/** WHERE and ORDER BY clauses for keyset pagination by a timestamp and an id. */
export function createTimeKeyset(
    [timeColumn, idColumn]: [AnyPgColumn, AnyPgColumn],
    direction: "newest_first" | "oldest_first",
    cursor: string | undefined,
): { condition: SQL | undefined; orderBy: SQL[] } {
    const [sortBy, operator] = direction === "newest_first" ? [desc, sql`<`] : [asc, sql`>`];
    const sortKey = cursor ? decodeCursor(cursor, timeSortKeySchema) : undefined;
    return {
        condition: sortKey && sql`(${timeColumn}, ${idColumn}) ${operator} (${sortKey[0]}, ${sortKey[1]})`,
        orderBy: [sortBy(timeColumn), sortBy(idColumn)],
    };
}

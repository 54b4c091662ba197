import { z } from "@hono/zod-openapi";
import { ApiError } from "./api-error";
import { idSchema } from "./schemas";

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

export function encodeCursor(sortKey: unknown[]): string {
    return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/** Builds a page from `rows`, which were fetched with `limit + 1`. `getSortKey` returns the values of the ORDER BY columns. */
export function toPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {
        items: rows.slice(0, limit),
        nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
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

const idSortKeySchema = z.tuple([idSchema]);

/** Returns the id in the cursor of a list that is sorted by id alone, or undefined for the first page. */
export function decodeIdCursor(cursor: string | undefined): string | undefined {
    return cursor ? decodeCursor(cursor, idSortKeySchema)[0] : undefined;
}

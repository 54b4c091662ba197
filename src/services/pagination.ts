import type { Page } from "@/types/api";

/** Follows `nextCursor` to the last page and returns the items of all pages, in order. */
export async function listAllPages<Item>(
    fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
}

import { guestClient } from "./api-client";

/** Follows `nextCursor` from the public list at `path` and returns the ids of every page. */
export async function listAllIds(path: string) {
    const url = new URL(path, "http://localhost");
    const ids: string[] = [];
    for (;;) {
        const { body } = await guestClient.get(url.pathname + url.search);
        ids.push(...body.items.map(({ id }: { id: string }) => id));
        if (!body.nextCursor) return ids;
        url.searchParams.set("cursor", body.nextCursor);
    }
}

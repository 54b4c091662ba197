import { hydrate, type DehydratedState, type QueryClient } from "@tanstack/react-query";
import type { LocalDatabase } from "./database";

const MAX_CACHED_QUERY_COUNT = 300;

/** Loads the stored queries of guests and of `userId` into `queryClient`, and drops the oldest above the limit. */
export async function restoreQueryCache(
    database: LocalDatabase,
    queryClient: QueryClient,
    userId: string | undefined,
): Promise<void> {
    await database.runAsync(
        `DELETE FROM cached_queries WHERE (user_id IS NOT NULL AND user_id IS NOT ?)
            OR query_hash NOT IN (SELECT query_hash FROM cached_queries ORDER BY updated_at DESC LIMIT ?)`,
        [userId ?? null, MAX_CACHED_QUERY_COUNT],
    );
    const rows = await database.getAllAsync<{ content: string }>("SELECT content FROM cached_queries");
    const queries: DehydratedState["queries"] = rows.map(({ content }) => JSON.parse(content));
    hydrate(queryClient, { queries });
    await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Writes one row for each successful query, unless its `meta.isPersisted` is false. Returns the unsubscribe function. */
export function persistQueryCache(
    database: LocalDatabase,
    queryClient: QueryClient,
    getUserId: () => string | undefined,
): () => void {
    return queryClient.getQueryCache().subscribe((event) => {
        const { queryHash, queryKey, state, meta } = event.query;
        if (event.type === "removed") {
            void database.runAsync("DELETE FROM cached_queries WHERE query_hash = ?", [queryHash]);
        } else if (event.type === "updated" && event.action.type === "success" && meta?.isPersisted !== false) {
            const content = JSON.stringify({ queryHash, queryKey, state: { ...state, fetchStatus: "idle" } });
            void database.runAsync("INSERT OR REPLACE INTO cached_queries VALUES (?, ?, ?, ?)", [
                queryHash,
                getUserId() ?? null,
                content,
                state.dataUpdatedAt,
            ]);
        }
    });
}

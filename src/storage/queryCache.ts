import { hydrate, type DehydratedState, type QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import type { LocalDatabase } from "./database";

const MAX_CACHED_QUERY_COUNT = 300;

/** Another release may store responses of another shape, so only this release's rows are restored. */
const APP_VERSION = Constants.expoConfig?.version ?? "";

/** The app works without stored queries, so an error such as a full disk is logged and not thrown. */
function logStorageError(error: unknown): void {
    console.warn("Access to cached_queries failed", error);
}

async function readQueries(database: LocalDatabase, userId: string | undefined): Promise<DehydratedState["queries"]> {
    await database.runAsync(
        `DELETE FROM cached_queries WHERE (user_id IS NOT NULL AND user_id IS NOT ?) OR app_version <> ?
            OR query_hash NOT IN (SELECT query_hash FROM cached_queries ORDER BY updated_at DESC LIMIT ?)`,
        [userId ?? null, APP_VERSION, MAX_CACHED_QUERY_COUNT],
    );
    const rows = await database.getAllAsync<{ content: string }>("SELECT content FROM cached_queries");
    return rows.map(({ content }) => JSON.parse(content));
}

/** Loads the stored queries of guests and of `userId` into `queryClient`, and drops the oldest above the limit. */
export async function restoreQueryCache(
    database: LocalDatabase,
    queryClient: QueryClient,
    userId: string | undefined,
): Promise<void> {
    const queries = await readQueries(database, userId).catch(logStorageError);
    hydrate(queryClient, { queries: queries ?? [] });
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
            database.runAsync("DELETE FROM cached_queries WHERE query_hash = ?", [queryHash]).catch(logStorageError);
        } else if (event.type === "updated" && event.action.type === "success" && meta?.isPersisted !== false) {
            const content = JSON.stringify({ queryHash, queryKey, state: { ...state, fetchStatus: "idle" } });
            const row = [queryHash, getUserId() ?? null, APP_VERSION, content, state.dataUpdatedAt];
            database
                .runAsync("INSERT OR REPLACE INTO cached_queries VALUES (?, ?, ?, ?, ?)", row)
                .catch(logStorageError);
        }
    });
}

import type { Page, Paths, Schemas } from "@/types/api";
import type { Api } from "./api";

export type SearchRequest = NonNullable<Paths["/search"]["get"]["parameters"]["query"]>;

export function searchMarketplace(
    api: Api,
    query: SearchRequest,
    signal: AbortSignal,
): Promise<Page<Schemas["SearchResult"]>> {
    return api.get("/search", { query, signal });
}

export async function listSearchHistory(api: Api): Promise<string[]> {
    return (await api.get("/search/history")).items.map(({ query }) => query);
}

export function saveSearch(api: Api, query: string): Promise<void> {
    return api.post("/search/history", { body: { query } });
}

export function clearSearchHistory(api: Api): Promise<void> {
    return api.delete("/search/history");
}

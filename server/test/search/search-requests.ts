import { guestClient, type ApiClient } from "../support/api-client";

type SearchParameters = Record<string, string | number>;

export function requestSearch(parameters: SearchParameters, client: ApiClient = guestClient) {
    const entries = Object.entries(parameters).map(([name, value]) => [name, String(value)]);
    return client.get(`/search?${new URLSearchParams(Object.fromEntries(entries))}`);
}

export async function searchIds(parameters: SearchParameters, client?: ApiClient): Promise<string[]> {
    const response = await requestSearch(parameters, client);
    return response.body.items.map(({ id }: { id: string }) => id);
}

/** Follows `nextCursor` to the end and returns the ids of every page. */
export async function searchAllPages(parameters: SearchParameters): Promise<string[]> {
    const ids: string[] = [];
    let cursor: string | null = null;
    do {
        const { body } = await requestSearch({ ...parameters, ...(cursor && { cursor }) });
        ids.push(...body.items.map(({ id }: { id: string }) => id));
        cursor = body.nextCursor;
    } while (cursor);
    return ids;
}

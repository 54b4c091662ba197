import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Page } from "@/types/api";

/** An infinite query whose `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
    queryKey: QueryKey;
    fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
    enabled?: boolean;
    staleTime?: number;
    refetchInterval?: number;
    meta?: { isPersisted?: boolean };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
    return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
    return useInfiniteQuery({
        ...options,
        // Null survives the JSON round trip of the persisted cache; undefined does not.
        initialPageParam: null as string | null,
        queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
        getNextPageParam: (lastPage) => lastPage.nextCursor,
        select: flattenPages<Item>,
    });
}

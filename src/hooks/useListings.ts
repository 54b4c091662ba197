import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getListing, listListings } from "@/services/catalog";
import type { Listing, ListingDetail, ListingQuery } from "@/types/catalog";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const listingKeys = {
    list: (filter: ListingQuery) => ["listings", "list", filter] as const,
    detail: (id: string) => ["listings", "detail", id] as const,
};

export function useListings(filter: ListingQuery): PagedQuery<Listing> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: listingKeys.list(filter),
        fetchPage: (cursor) => listListings(api, { ...filter, cursor }),
    });
}

export function useListing(id: string): UseQueryResult<ListingDetail> {
    const { api } = useServices();
    return useQuery({ queryKey: listingKeys.detail(id), queryFn: () => getListing(api, id) });
}

import {
    matchQuery,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { archiveListing, createListing, getOwnListing, listOwnListings, updateListing } from "@/services/ownListings";
import type { Schemas } from "@/types/api";
import type { OwnListing } from "@/types/providers";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const ownListingKeys = {
    list: (active: boolean | undefined) => ["ownListings", "list", { active }] as const,
    detail: (id: string) => ["ownListings", "detail", id] as const,
};

export function useOwnListings(active: boolean | undefined): PagedQuery<OwnListing> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: ownListingKeys.list(active),
        fetchPage: (cursor) => listOwnListings(api, active, cursor),
    });
}

/** Always refetches, so that the editor does not save a price that another desk has replaced. */
export function useOwnListing(id: string): UseQueryResult<OwnListing> {
    const { api } = useServices();
    return useQuery({ queryKey: ownListingKeys.detail(id), queryFn: () => getOwnListing(api, id), staleTime: 0 });
}

/** Creates a listing, or updates the listing `id`. Public screens show it too, so every query is invalidated. */
export function useSaveListing(id: string | undefined): UseMutationResult<OwnListing, Error, Schemas["ListingInput"]> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ treatmentId, ...changes }) =>
            id ? updateListing(api, id, changes) : createListing(api, { treatmentId, ...changes }),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

/** Invalidates every query but the listing's own, which would answer 404 in the closing editor. */
export function useArchiveListing(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (id) => archiveListing(api, id),
        onSuccess: (_result, id) =>
            void queryClient.invalidateQueries({
                predicate: (query) => !matchQuery({ queryKey: ownListingKeys.detail(id) }, query),
            }),
    });
}

import { useMutation, useQuery, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import {
    clearSearchHistory,
    listSearchHistory,
    saveSearch,
    searchMarketplace,
    type SearchRequest,
} from "@/services/search";
import { addGuestSearch, useGuestSearchHistoryStore } from "@/stores/guestSearchHistory";
import type { Schemas } from "@/types/api";
import { useUser } from "./useAccount";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export type { SearchRequest };

const searchKeys = {
    results: (request: SearchRequest) => ["search", "results", request] as const,
    history: ["search", "history"] as const,
};

/** A request that is still running is aborted when `request` changes. */
export function useSearchResults(request: SearchRequest): PagedQuery<Schemas["SearchResult"]> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: searchKeys.results(request),
        fetchPage: (cursor, signal) => searchMarketplace(api, { ...request, cursor }, signal),
        // Always revalidated, so that a withdrawn provider does not linger.
        staleTime: 0,
        meta: { isPersisted: false },
    });
}

/** Newest first: from the account when signed in, otherwise from the phone. */
export function useSearchHistory(): string[] {
    const { api } = useServices();
    const isSignedIn = useUser() !== undefined;
    const guestQueries = useGuestSearchHistoryStore((state) => state.queries);
    const { data } = useQuery({
        queryKey: searchKeys.history,
        queryFn: () => listSearchHistory(api),
        enabled: isSignedIn,
    });
    return isSignedIn ? (data ?? []) : guestQueries;
}

export function useSaveSearch(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const isSignedIn = useUser() !== undefined;
    return useMutation({
        mutationFn: async (query) => (isSignedIn ? saveSearch(api, query) : addGuestSearch(query)),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: searchKeys.history }),
        // The user asked for results, not for this request, so its failure is not reported.
        meta: { showsOwnError: true },
    });
}

/** Clears the history on the phone and, when signed in, in the account. */
export function useClearSearchHistory(): UseMutationResult<void, Error, void> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const isSignedIn = useUser() !== undefined;
    return useMutation({
        async mutationFn() {
            useGuestSearchHistoryStore.setState({ queries: [] });
            if (isSignedIn) await clearSearchHistory(api);
        },
        onSuccess: () => queryClient.setQueryData(searchKeys.history, []),
    });
}

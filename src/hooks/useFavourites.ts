import { useMutation, useQuery, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import {
    addFavourite,
    getIsFavourite,
    listFavourites,
    removeFavourite,
    type FavouriteTarget,
} from "@/services/favourites";
import type { Schemas } from "@/types/api";
import { useUser } from "./useAccount";
import { useCity } from "./useCity";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export type { FavouriteTarget };

const favouriteKeys = {
    all: ["favourites"] as const,
    list: (type: FavouriteTarget["type"], cityCode: string) => ["favourites", "list", type, cityCode] as const,
    state: ({ type, id }: FavouriteTarget) => ["favourites", "state", type, id] as const,
};

export function useFavourites(type: FavouriteTarget["type"]): PagedQuery<Schemas["Favourite"]> {
    const { api } = useServices();
    const cityCode = useCity().code;
    return usePagedQuery({
        queryKey: favouriteKeys.list(type, cityCode),
        fetchPage: (cursor) => listFavourites(api, { type, cityCode, cursor }),
    });
}

export function useIsFavourite(target: FavouriteTarget): boolean {
    const { api } = useServices();
    const { data } = useQuery({
        queryKey: favouriteKeys.state(target),
        queryFn: () => getIsFavourite(api, target),
        enabled: useUser() !== undefined,
    });
    return data ?? false;
}

/** Shows the new state at once, and restores the previous one if the request fails. */
export function useSetFavourite(): UseMutationResult<void, Error, FavouriteTarget & { isFavourite: boolean }> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        scope: { id: "favourites" },
        mutationFn: ({ isFavourite, ...target }) => (isFavourite ? addFavourite : removeFavourite)(api, target),
        async onMutate({ isFavourite, ...target }) {
            await queryClient.cancelQueries({ queryKey: favouriteKeys.state(target) });
            queryClient.setQueryData(favouriteKeys.state(target), isFavourite);
        },
        onError: (_error, { isFavourite, ...target }) =>
            queryClient.setQueryData(favouriteKeys.state(target), !isFavourite),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: favouriteKeys.all }),
    });
}

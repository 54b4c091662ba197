import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export type FavouriteTarget = Pick<Schemas["Favourite"], "type" | "id">;

export function listFavourites(
    api: Api,
    query: { type: FavouriteTarget["type"]; cityCode: string; cursor: string | undefined },
): Promise<Page<Schemas["Favourite"]>> {
    return api.get("/favourites", { query });
}

export async function getIsFavourite(api: Api, target: FavouriteTarget): Promise<boolean> {
    return (await api.get("/favourites/{type}/{id}", { path: target })).isFavourite;
}

export function addFavourite(api: Api, target: FavouriteTarget): Promise<void> {
    return api.put("/favourites/{type}/{id}", { path: target });
}

export function removeFavourite(api: Api, target: FavouriteTarget): Promise<void> {
    return api.delete("/favourites/{type}/{id}", { path: target });
}

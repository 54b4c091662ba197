import type { Category } from "@/types/category";

export type DiscoveryParams = {
    CityPicker: undefined;
    Search: { query?: string; category?: Category } | undefined;
    Compare: undefined;
    Favourites: undefined;
};

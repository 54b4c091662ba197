import { useCitySync } from "@/hooks/useCity";
import { CityPickerScreen } from "@/screens/discovery/CityPickerScreen";
import { CompareScreen } from "@/screens/discovery/CompareScreen";
import { FavouritesScreen } from "@/screens/discovery/FavouritesScreen";
import { SearchScreen } from "@/screens/discovery/SearchScreen";
import { parseCategory } from "@/types/category";
import type { Feature } from "../feature";

export const discoveryFeature: Feature = {
    screens: {
        CityPicker: { component: CityPickerScreen, path: "city", isModal: true },
        Search: { component: SearchScreen, path: "search", parse: { category: parseCategory } },
        Compare: { component: CompareScreen, path: "compare" },
        Favourites: { component: FavouritesScreen, path: "favourites", requiresAccount: true },
    },
    useBackgroundTask: useCitySync,
};

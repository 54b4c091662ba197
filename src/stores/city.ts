import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Schemas } from "@/types/api";

/** Both names are stored, so that the choice can be shown offline in either language. */
export type StoredCity = Pick<Schemas["City"], "code" | "nameZh" | "nameEn">;

interface CityState {
    /** Null until the user chooses a city on this phone. */
    city: StoredCity | null;
}

export const useCityStore = create<CityState>()(
    persist((): CityState => ({ city: null }), { name: "city", storage: createJSONStorage(() => AsyncStorage) }),
);

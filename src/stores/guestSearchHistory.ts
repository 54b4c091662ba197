import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_HISTORY_LENGTH = 20;

interface GuestSearchHistoryState {
    /** Newest first. */
    queries: string[];
}

export const useGuestSearchHistoryStore = create<GuestSearchHistoryState>()(
    persist((): GuestSearchHistoryState => ({ queries: [] }), {
        name: "guest-search-history",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

export function addGuestSearch(query: string): void {
    useGuestSearchHistoryStore.setState(({ queries }) => ({
        queries: [query, ...queries.filter((otherQuery) => otherQuery !== query)].slice(0, MAX_HISTORY_LENGTH),
    }));
}

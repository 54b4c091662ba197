import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const MIN_COMPARE_COUNT = 2;
export const MAX_COMPARE_COUNT = 4;

/** Prices and figures are never stored. `name` and `photoKey` identify the item even after it is withdrawn. */
export interface CompareItem {
    kind: "listing" | "clinic";
    id: string;
    name: string;
    photoKey: string | null;
}

type AddOutcome = "added" | "already_added" | "full" | "different_kind";

interface CompareState {
    items: CompareItem[];
}

export const useCompareStore = create<CompareState>()(
    persist((): CompareState => ({ items: [] }), { name: "compare", storage: createJSONStorage(() => AsyncStorage) }),
);

export function addCompareItem(item: CompareItem): AddOutcome {
    const { items } = useCompareStore.getState();
    if (items.some(({ id }) => id === item.id)) return "already_added";
    if (items.some(({ kind }) => kind !== item.kind)) return "different_kind";
    if (items.length >= MAX_COMPARE_COUNT) return "full";
    useCompareStore.setState({ items: [...items, item] });
    return "added";
}

export function removeCompareItem(itemId: string): void {
    useCompareStore.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
}

export function clearCompareItems(): void {
    useCompareStore.setState({ items: [] });
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/locales/i18n";

interface SettingsState {
    language: Language | "system";
    /** Shows the patient tabs to a doctor, clinic operator or reviewer in place of their console. */
    isMarketplaceMode: boolean;
}

export const useSettingsStore = create<SettingsState>()(
    persist((): SettingsState => ({ language: "system", isMarketplaceMode: false }), {
        name: "settings",
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

import { TextInput } from "react-native";
import type { Adapters } from "@/adapters/types";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserFiles } from "./browserFiles";
import { BrowserMap } from "./BrowserMap";
import "./preview.css";

export const browserAdapters: Adapters = {
    secureStore: {
        survivesUninstall: false,
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
        deleteItem: async (key) => localStorage.removeItem(key),
    },
    files: browserFiles,
    showConfirmation: async ({ title, message }) => window.confirm([title, message].filter(Boolean).join("\n\n")),
    clearImageCache: async () => undefined,
    SheetTextInput: TextInput,
    DateTimeInput: BrowserDateTimeInput,
    PinMap: BrowserMap,
};

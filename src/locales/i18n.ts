import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";
import { zh } from "./zh";

export type Language = "en" | "zh";

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common";
        resources: typeof en;
    }
}

export function getSystemLanguage(): Language {
    return getLocales()[0].languageCode === "zh" ? "zh" : "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: { en, zh },
    lng: getSystemLanguage(),
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
    return i18n.language === "zh" ? "zh" : "en";
}

import { useQueryClient } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { getLanguage, getSystemLanguage, i18n } from "@/locales/i18n";
import { useSettingsStore } from "@/stores/settings";

/** Applies the language setting and refetches everything, since the server localizes its responses. */
export function useLanguageSync(): void {
    const queryClient = useQueryClient();
    const setting = useSettingsStore((state) => state.language);
    const systemLocales = useLocales();

    useEffect(() => {
        const language = setting === "system" ? getSystemLanguage() : setting;
        if (language === getLanguage()) return;
        void i18n.changeLanguage(language).then(async () => {
            await queryClient.cancelQueries();
            await queryClient.invalidateQueries();
        });
    }, [setting, systemLocales, queryClient]);
}

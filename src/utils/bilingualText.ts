import { getLanguage } from "@/locales/i18n";

/** Selects between a stored text and its optional English version, for records that carry both. */
export function selectText(text: string, textEn: string | null): string {
    return getLanguage() === "en" && textEn ? textEn : text;
}

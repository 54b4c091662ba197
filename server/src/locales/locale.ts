import { parseAccept } from "hono/utils/accept";

export const LOCALES = ["en", "zh"] as const;

export type Locale = (typeof LOCALES)[number];

export type LocalizedText = Record<Locale, string>;

export type TextParameters = Record<string, string | number | LocalizedText>;

/** Returns the most preferred supported language of an Accept-Language value, or English. */
export function selectLocale(acceptLanguage = ""): Locale {
    const languages = parseAccept(acceptLanguage).map(({ type }) => type.slice(0, 2).toLowerCase());
    return languages.find((language) => language === "en" || language === "zh") ?? "en";
}

/** Selects between a stored text and its optional English version, such as `name` and `nameEn`. */
export function selectText(locale: Locale, text: string, textEn: string | null): string {
    return locale === "en" && textEn ? textEn : text;
}

/** Pairs a stored text with its optional English version, for use as a parameter of `renderText`. */
export function toLocalizedText(text: string, textEn: string | null): LocalizedText {
    return { zh: text, en: textEn || text };
}

/** Replaces each `{name}` in `template` with the parameter of that name. */
export function renderText(locale: Locale, template: LocalizedText, parameters: TextParameters = {}): string {
    return template[locale].replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
        const value = parameters[name] ?? "";
        return typeof value === "object" ? value[locale] : String(value);
    });
}

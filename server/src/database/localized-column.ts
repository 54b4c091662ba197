import { sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Locale } from "@/locales/locale";

/** The SQL counterpart of `selectText`: transfers one language of a stored text instead of both. */
export function localizeColumn(locale: Locale, column: AnyPgColumn, columnEn: AnyPgColumn): SQL<string> {
    return locale === "en" ? sql`coalesce(nullif(${columnEn}, ''), ${column})` : sql`${column}`;
}

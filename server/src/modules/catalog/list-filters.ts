import { and, type SQL } from "drizzle-orm";
import type { Locale } from "@/locales/locale";

/** The condition of each optional filter of a list. It reads the placeholder of the same name. */
export type FilterConditions = Record<string, SQL>;

export interface ListVariant {
    locale: Locale;
    filterNames: string[];
}

/** Identifies the prepared statement that applies each of `conditions` whose value is defined in `values`. */
export function getListVariant(
    locale: Locale,
    conditions: FilterConditions,
    values: Record<string, unknown>,
): ListVariant {
    return { locale, filterNames: Object.keys(conditions).filter((name) => values[name] !== undefined) };
}

export function combineFilters(conditions: FilterConditions, { filterNames }: ListVariant): SQL | undefined {
    return and(...filterNames.map((name) => conditions[name]));
}

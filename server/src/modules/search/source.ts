import { type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { createOpaquePlaceholder } from "@/database/opaque-placeholder";
import type { Locale } from "@/locales/locale";
import type { Category } from "@/modules/catalog/tables";
import type { SearchResult } from "./schemas";

/**
 * How rows are matched. `vector`: their own search vector matches. `offer`: it does not, but the provider offers
 * a treatment whose vector does. `all`: there is no query text.
 */
export type MatchMode = "vector" | "offer" | "all";

/** Everything that changes the SQL text. Each distinct value is one prepared statement. */
export interface SearchVariant {
    locale: Locale;
    matchMode: MatchMode;
    hasCity: boolean;
    /** Selects the records that belong to no city instead of those in the filtered city. */
    isCityNull: boolean;
    hasCategory: boolean;
    hasPriceRange: boolean;
    hasCursor: boolean;
}

type SearchValues = {
    tsquery: string | undefined;
    /** Rows that match this belong to an earlier tier. */
    excludedTsquery: string | undefined;
    viewerId: string | null;
    cityCode: string | undefined;
    category: Category | undefined;
    minPrice: number;
    maxPrice: number;
    cursorValue: number | undefined;
    cursorId: string | undefined;
    rowLimit: number;
};

export const placeholders: Record<keyof SearchValues, SQL> = {
    tsquery: createOpaquePlaceholder("tsquery", "tsquery"),
    excludedTsquery: createOpaquePlaceholder("excludedTsquery", "tsquery"),
    viewerId: createOpaquePlaceholder("viewerId", "uuid"),
    cityCode: createOpaquePlaceholder("cityCode", "text"),
    category: createOpaquePlaceholder("category", "text"),
    minPrice: createOpaquePlaceholder("minPrice", "integer"),
    maxPrice: createOpaquePlaceholder("maxPrice", "integer"),
    cursorValue: createOpaquePlaceholder("cursorValue", "double precision"),
    cursorId: createOpaquePlaceholder("cursorId", "uuid"),
    rowLimit: createOpaquePlaceholder("rowLimit", "integer"),
};

interface SearchMatch {
    result: SearchResult;
    /** Value of the leading sort column, or 0 when the source sorts by id alone. */
    sortValue: number;
}

/** `name` and `other_field` split the vector matches; `any_field` does not. `null_city` applies only under a city filter. */
export type TierName = "name" | "other_field" | "any_field" | "null_city" | "offer";

/** One searchable type of record. */
export interface SearchSource {
    /** In ranking order. */
    tiers: TierName[];
    findMatches(database: Database, variant: SearchVariant, values: SearchValues): Promise<SearchMatch[]>;
}

import { z } from "zod";
import type { Database } from "@/database/client";
import type { SearchQuery } from "@/database/search-vector";
import { idSchema } from "@/http/schemas";
import type { Locale } from "@/locales/locale";
import { MAX_AMOUNT_FEN } from "@/utils/money";
import type { EmptyTiers } from "./empty-tiers";
import type { SearchRequest, SearchResult, SearchType } from "./schemas";
import type { MatchMode, SearchSource, TierName } from "./source";

const MAX_SORT_VALUE = 1e13;

/** The tier index, sort value and id of the last returned result. */
export const positionSchema = z.tuple([z.int().min(0), z.number().min(0).max(MAX_SORT_VALUE), idSchema]);

export type Position = z.infer<typeof positionSchema>;

export interface SearchCriteria extends Pick<SearchRequest, "cityCode" | "category" | "minPrice" | "maxPrice"> {
    /** Undefined matches every record. */
    query: SearchQuery | undefined;
    locale: Locale;
    viewerId: string | null;
}

interface PositionedResult {
    result: SearchResult;
    position: Position;
}

interface Tier {
    name?: TierName;
    matchMode: MatchMode;
    tsquery?: string;
    excludedTsquery?: string;
}

interface SourceRequest {
    count: number;
    after: Position | null;
    emptyTiers?: EmptyTiers[SearchType];
}

function listTiers(source: SearchSource, { query, cityCode }: SearchCriteria): Tier[] {
    if (!query) return [{ matchMode: "all" }];
    const tiersByName: Record<TierName, Tier> = {
        name: { matchMode: "vector", tsquery: query.nameOnly },
        other_field: { matchMode: "vector", tsquery: query.anyField, excludedTsquery: query.nameOnly },
        any_field: { matchMode: "vector", tsquery: query.anyField },
        null_city: { matchMode: "vector", tsquery: query.anyField },
        offer: { matchMode: "offer", tsquery: query.anyField, excludedTsquery: query.anyField },
    };
    return source.tiers
        .filter((name) => name !== "null_city" || cityCode)
        .map((name) => ({ name, ...tiersByName[name] }));
}

/** Returns up to `count` results of `source` that follow `after`, reading a tier only when the earlier ones ran out. */
export async function searchSource(
    database: Database,
    source: SearchSource,
    criteria: SearchCriteria,
    { count, after, emptyTiers }: SourceRequest,
): Promise<PositionedResult[]> {
    const { locale, viewerId, cityCode, category, minPrice = 0, maxPrice = MAX_AMOUNT_FEN } = criteria;
    const filterValues = { viewerId, cityCode, category, minPrice, maxPrice };
    const results: PositionedResult[] = [];
    for (const [tierIndex, { name, matchMode, tsquery, excludedTsquery }] of listTiers(source, criteria).entries()) {
        if (after && tierIndex < after[0]) continue;
        if (name && emptyTiers?.[name]) continue;
        const [, cursorValue, cursorId] = after?.[0] === tierIndex ? after : [];
        const variant = {
            locale,
            matchMode,
            hasCity: cityCode !== undefined,
            isCityNull: name === "null_city",
            hasCategory: category !== undefined,
            hasPriceRange: minPrice > 0 || maxPrice < MAX_AMOUNT_FEN,
            hasCursor: cursorId !== undefined,
        };
        const rowLimit = count - results.length;
        const values = { ...filterValues, tsquery, excludedTsquery, cursorValue, cursorId, rowLimit };
        for (const { result, sortValue } of await source.findMatches(database, variant, values)) {
            results.push({ result, position: [tierIndex, sortValue, result.id] });
        }
        if (results.length >= count) break;
    }
    return results;
}

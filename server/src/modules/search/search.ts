import { z } from "zod";
import type { Database } from "@/database/client";
import { createSearchQuery } from "@/database/search-vector";
import { decodeCursor, encodeCursor, type Page } from "@/http/pagination";
import { findEmptyTiers } from "./empty-tiers";
import { SEARCH_TYPES, type SearchRequest, type SearchResult, type SearchType } from "./schemas";
import { positionSchema, searchSource, type SearchCriteria } from "./search-source";
import type { SearchSource } from "./source";
import { clinicSource } from "./sources/clinics";
import { diarySource } from "./sources/diaries";
import { doctorSource } from "./sources/doctors";
import { listingSource } from "./sources/listings";
import { treatmentSource } from "./sources/treatments";

const SOURCES: Record<SearchType, SearchSource> = {
    treatment: treatmentSource,
    clinic: clinicSource,
    doctor: doctorSource,
    diary: diarySource,
    listing: listingSource,
};

/** The types that may have more results, each with its position; null is the start. */
const cursorSchema = z.array(z.tuple([z.enum(SEARCH_TYPES), positionSchema.nullable()])).max(SEARCH_TYPES.length);

type PendingTypes = z.infer<typeof cursorSchema>;

function getPendingTypes({ cursor, type }: SearchRequest): PendingTypes {
    if (cursor) return decodeCursor(cursor, cursorSchema);
    return (type ? [type] : SEARCH_TYPES).map((pendingType) => [pendingType, null]);
}

/** Returns a page grouped by type. Each type gets an equal share of the rows that the earlier types left unused. */
export async function searchMarketplace(
    database: Database,
    request: SearchRequest,
    viewer: Pick<SearchCriteria, "locale" | "viewerId">,
): Promise<Page<SearchResult>> {
    const query = request.query ? createSearchQuery(request.query) : undefined;
    if (request.query && !query) return { items: [], nextCursor: null };

    const criteria = { ...request, ...viewer, query };
    const pendingTypes = getPendingTypes(request);
    const types = pendingTypes.map(([type]) => type);
    const emptyTiers = query ? await findEmptyTiers(database, query, types) : {};
    const items: SearchResult[] = [];
    const unfinishedTypes: PendingTypes = [];
    for (const [typeIndex, [type, after]] of pendingTypes.entries()) {
        const share = Math.ceil((request.limit - items.length) / (pendingTypes.length - typeIndex));
        const matches = await searchSource(database, SOURCES[type], criteria, {
            count: share + 1,
            after,
            emptyTiers: emptyTiers[type],
        });
        const returnedMatches = matches.slice(0, share);
        items.push(...returnedMatches.map(({ result }) => result));
        if (matches.length > share) unfinishedTypes.push([type, returnedMatches.at(-1)?.position ?? after]);
    }
    return { items, nextCursor: unfinishedTypes.length > 0 ? encodeCursor(unfinishedTypes) : null };
}

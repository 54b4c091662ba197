import { and, between, eq, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { buildExists } from "@/database/exists";
import { matchAnyFacet, matchPriceFacets } from "@/database/search-facets";
import { matchSearchVector } from "@/database/search-vector";
import { listings, treatments } from "@/modules/catalog/tables";
import { placeholders, type SearchVariant } from "./source";

const categoryTreatmentIds = sql`select ${treatments.id} from ${treatments} where ${eq(treatments.category, placeholders.category)}`;

export function isInCategory(treatmentId: AnyPgColumn): SQL {
    return sql`${treatmentId} = any(array(${categoryTreatmentIds}))`;
}

/** The city, category and price filters as tsqueries over the facets of `buildFacetedVector`. */
export function listFacetQueries({ hasCity, isCityNull, hasCategory, hasPriceRange }: SearchVariant): SQL[] {
    return [
        hasCity ? matchAnyFacet(sql`select ${isCityNull ? sql`null` : placeholders.cityCode}`) : undefined,
        hasCategory ? matchAnyFacet(categoryTreatmentIds) : undefined,
        hasPriceRange ? matchPriceFacets(placeholders.minPrice, placeholders.maxPrice) : undefined,
    ].filter((facetQuery) => facetQuery !== undefined);
}

export function isInPriceRange(price: AnyPgColumn): SQL {
    return between(price, placeholders.minPrice, placeholders.maxPrice);
}

/** The city, category and price filters as conditions on `listings`. */
export function buildListingFilters({ hasCity, hasCategory, hasPriceRange }: SearchVariant): SQL {
    const filters = and(
        hasCity ? eq(listings.cityCode, placeholders.cityCode) : undefined,
        hasCategory ? isInCategory(listings.treatmentId) : undefined,
        hasPriceRange ? isInPriceRange(listings.priceCny) : undefined,
    );
    return filters ?? sql`true`;
}

/**
 * Condition that a provider offers a treatment that matches the query. `hasOffer` returns the condition that the
 * provider has a listing satisfying its argument. No provider is read when no such treatment is on offer.
 */
export function buildOfferMatch(variant: SearchVariant, hasOffer: (listingCondition: SQL) => SQL): SQL {
    const listingFilters = buildListingFilters(variant);
    const isOffered = buildExists(
        sql`from ${listings} where ${listings.treatmentId} = ${treatments.id} and ${listings.active} and ${listingFilters}`,
    );
    const treatmentIds = sql`array(select ${treatments.id} from ${treatments}
        where ${matchSearchVector(treatments.searchVector, placeholders.tsquery)} and ${isOffered})`;
    const hasMatchingOffer = hasOffer(sql`${listings.treatmentId} = any(${treatmentIds}) and ${listingFilters}`);
    return sql`cardinality(${treatmentIds}) > 0 and ${hasMatchingOffer}`;
}

import { asc, eq, gt, sql } from "drizzle-orm";
import { buildExists } from "@/database/exists";
import { prepareVariants } from "@/database/prepare-variants";
import { buildFacetedVector } from "@/database/search-facets";
import { selectListings, toListing } from "@/modules/catalog/listing-summary";
import { clinics, listings } from "@/modules/catalog/tables";
import { isListingVisible } from "@/modules/catalog/visibility";
import { buildMatchCondition } from "../match-condition";
import { buildListingFilters, listFacetQueries } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const orderBy = asc(listings.id);

const isVisible = buildExists(sql`from ${clinics} where ${clinics.id} = ${listings.clinicId} and ${isListingVisible}`);

const getQuery = prepareVariants("search_listings", (database, variant: SearchVariant, statementName) => {
    const specification = {
        table: listings,
        orderBy,
        isAfterCursor: gt(listings.id, placeholders.cursorId),
        scope: [sql`${listings.active}`, variant.hasCity ? eq(listings.cityCode, placeholders.cityCode) : undefined],
        filters: [buildListingFilters({ ...variant, hasCity: false }), isVisible],
        facets: { vector: buildFacetedVector(listings), queries: listFacetQueries(variant) },
    };
    return selectListings(database, variant.locale)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/** Oldest first. Cheapest first would reward bait prices, and newest first would reward relisting. */
export const listingSource: SearchSource = {
    tiers: ["name", "other_field"],
    async findMatches(database, variant, values) {
        const rows = await getQuery(database, variant).execute(values);
        return rows.map((row) => ({ result: { type: "listing", ...toListing(row) }, sortValue: 0 }));
    },
};

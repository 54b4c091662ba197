import { eq, sql, type SQL } from "drizzle-orm";
import { buildExists } from "@/database/exists";
import { prepareVariants } from "@/database/prepare-variants";
import { clinicListingClauses, selectClinicSummaries, toClinicSummary } from "@/modules/catalog/clinic-summary";
import { clinics } from "@/modules/catalog/tables";
import { isClinicVisible } from "@/modules/catalog/visibility";
import { buildMatchCondition } from "../match-condition";
import { buildListingFilters, buildOfferMatch } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const orderBy = sql`${clinics.rating} desc, ${clinics.id} desc`;

function hasOffer(listingCondition: SQL): SQL {
    return buildExists(sql`${clinicListingClauses} and (${listingCondition}) is true`);
}

const getQuery = prepareVariants("search_clinics", (database, variant: SearchVariant, statementName) => {
    const specification = {
        table: clinics,
        orderBy,
        isAfterCursor: sql`(${clinics.rating}, ${clinics.id}) < (${placeholders.cursorValue}, ${placeholders.cursorId})`,
        scope: [variant.hasCity ? eq(clinics.cityCode, placeholders.cityCode) : undefined],
        filters: [
            isClinicVisible,
            variant.hasCategory || variant.hasPriceRange ? hasOffer(buildListingFilters(variant)) : undefined,
        ],
        offersMatchingTreatment: buildOfferMatch(variant, hasOffer),
    };
    return selectClinicSummaries(database, variant.locale)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/** Highest rated first. */
export const clinicSource: SearchSource = {
    tiers: ["name", "other_field", "offer"],
    async findMatches(database, variant, values) {
        const rows = await getQuery(database, variant).execute(values);
        return rows.map((row) => ({ result: { type: "clinic", ...toClinicSummary(row) }, sortValue: row.rating }));
    },
};

import { asc, eq, gt, sql } from "drizzle-orm";
import { buildExists } from "@/database/exists";
import { prepareVariants } from "@/database/prepare-variants";
import { listings, treatments } from "@/modules/catalog/tables";
import { buildOfferClauses, selectTreatmentSummaries, toTreatmentSummary } from "@/modules/catalog/treatment-summary";
import { buildMatchCondition } from "../match-condition";
import { isInPriceRange } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const orderBy = asc(treatments.id);

const getQuery = prepareVariants("search_treatments", (database, variant: SearchVariant, statementName) => {
    const offerCity = variant.hasCity ? sql.placeholder("cityCode") : undefined;
    const hasOfferInRange = buildExists(sql`${buildOfferClauses(offerCity)} and ${isInPriceRange(listings.priceCny)}`);
    const specification = {
        table: treatments,
        orderBy,
        isAfterCursor: gt(treatments.id, placeholders.cursorId),
        filters: [
            variant.hasCategory ? eq(treatments.category, placeholders.category) : undefined,
            variant.hasPriceRange ? hasOfferInRange : undefined,
        ],
    };
    return selectTreatmentSummaries(database, variant.locale, offerCity)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/** In catalogue order. Treatments are national, so the city only scopes their prices. */
export const treatmentSource: SearchSource = {
    tiers: ["name", "other_field"],
    async findMatches(database, variant, values) {
        const rows = await getQuery(database, variant).execute(values);
        return rows.map((row) => ({ result: { type: "treatment", ...toTreatmentSummary(row) }, sortValue: 0 }));
    },
};

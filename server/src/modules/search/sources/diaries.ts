import { eq, isNull, sql } from "drizzle-orm";
import { prepareVariants } from "@/database/prepare-variants";
import { buildFacetedVector } from "@/database/search-facets";
import { selectDiarySummaries, toDiarySummary } from "@/modules/diaries/summaries";
import { diaries } from "@/modules/diaries/tables";
import { isDiaryPublished, isNotBlockedBy } from "@/modules/diaries/visibility";
import { buildMatchCondition } from "../match-condition";
import { isInCategory, listFacetQueries } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const newestFirst = sql`${diaries.publishedAt} desc, ${diaries.id} desc`;

const cursorTime = sql`to_timestamp(${placeholders.cursorValue} / 1000)`;

const getQuery = prepareVariants("search_diaries", (database, variant: SearchVariant, statementName) => {
    const cityCondition = variant.isCityNull ? isNull(diaries.cityCode) : eq(diaries.cityCode, placeholders.cityCode);
    // After IS NULL, the planner uses the city index for ordering only if the city is a sort column.
    const orderBy = variant.isCityNull ? sql`${diaries.cityCode} desc, ${newestFirst}` : newestFirst;
    const specification = {
        table: diaries,
        orderBy,
        isAfterCursor: sql`(${diaries.publishedAt}, ${diaries.id}) < (${cursorTime}, ${placeholders.cursorId})`,
        scope: [isDiaryPublished, variant.hasCity ? cityCondition : undefined],
        filters: [
            variant.hasCategory ? isInCategory(diaries.treatmentId) : undefined,
            isNotBlockedBy(placeholders.viewerId, diaries.authorId),
        ],
        facets: {
            vector: buildFacetedVector(diaries),
            queries: listFacetQueries({ ...variant, hasPriceRange: false }),
        },
    };
    return selectDiarySummaries(database)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/**
 * Most recently updated first. Diaries are not for sale, so the price filter does not apply.
 * An unverified diary has no city and follows the diaries of the filtered city.
 */
export const diarySource: SearchSource = {
    tiers: ["any_field", "null_city"],
    async findMatches(database, variant, values) {
        const rows = await getQuery(database, variant).execute(values);
        return rows.map((row) => ({
            result: { type: "diary", ...toDiarySummary(row, variant.locale) },
            sortValue: row.publishedAt?.getTime() ?? 0,
        }));
    },
};

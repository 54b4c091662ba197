import { eq, isNull, sql } from "drizzle-orm";
import { prepareVariants } from "@/database/prepare-variants";
import { selectDiarySummaries, toDiarySummary } from "@/modules/diaries/summaries";
import { diaries } from "@/modules/diaries/tables";
import { isDiaryPublished, isNotBlockedBy } from "@/modules/diaries/visibility";
import { orders } from "@/modules/orders/tables";
import { buildMatchCondition } from "../match-condition";
import { hasAnyRow, isInCategory, isInPriceRange } from "../offer-conditions";
import { placeholders, type SearchSource, type SearchVariant } from "../source";

const newestFirst = sql`${diaries.publishedAt} desc, ${diaries.id} desc`;

const cursorTime = sql`to_timestamp(${placeholders.cursorValue}::double precision / 1000)`;

const isOrderInPriceRange = hasAnyRow(
    sql`from ${orders} where ${orders.id} = ${diaries.orderId} and ${isInPriceRange(orders.amount)}`,
);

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
            variant.hasPriceRange ? isOrderInPriceRange : undefined,
            isNotBlockedBy(placeholders.viewerId, diaries.authorId),
        ],
    };
    return selectDiarySummaries(database)
        .where(buildMatchCondition(specification, variant))
        .orderBy(orderBy)
        .prepare(statementName);
});

/**
 * Most recently updated first. An unverified diary has no order, and so neither city nor price:
 * it follows the diaries of the filtered city, and a price filter excludes it.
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

import { and, asc, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { localizeColumn } from "@/database/localized-column";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import { decodeCursor, mapPage, toPage, type Page } from "@/http/pagination";
import { idSchema } from "@/http/schemas";
import type { Locale } from "@/locales/locale";
import { treatmentPopularity } from "@/modules/orders/feedback/tables";
import { combineFilters, getListVariant, type ListVariant } from "./list-filters";
import type { Treatment, TreatmentQuery, TreatmentSummary } from "./schemas";
import { listings, treatments } from "./tables";
import { buildOfferClauses, getTreatmentSummaryColumns, toTreatmentSummary } from "./treatment-summary";

interface CityVariant {
    hasCity: boolean;
}

const sortKeySchema = z.tuple([z.int32(), idSchema]);

const cityPlaceholder = sql.placeholder("cityCode");

const orderCount = sql<number>`coalesce(${treatmentPopularity.orderCount}, 0)`;

const filterConditions = {
    ids: isInIdParameter(treatments.id, "ids"),
    category: eq(treatments.category, sql.placeholder("category")),
    clinicId: sql`exists (select ${buildOfferClauses(undefined)} and ${listings.clinicId} = ${sql.placeholder("clinicId")})`,
    cursorId: sql`(${orderCount} < ${sql.placeholder("cursorCount")}
        or (${orderCount} = ${sql.placeholder("cursorCount")} and ${treatments.id} > ${sql.placeholder("cursorId")}))`,
};

const getListQuery = preparePageQuery("list_treatments", (database, variant: ListVariant & CityVariant) =>
    database
        .select({
            ...getTreatmentSummaryColumns(variant.locale, variant.hasCity ? cityPlaceholder : undefined),
            orderCount,
        })
        .from(treatments)
        .leftJoin(
            treatmentPopularity,
            and(eq(treatmentPopularity.treatmentId, treatments.id), eq(treatmentPopularity.cityCode, cityPlaceholder)),
        )
        .where(combineFilters(filterConditions, variant))
        .orderBy(desc(orderCount), asc(treatments.id)),
);

const getDetailQuery = prepareVariants(
    "get_treatment",
    (database, { locale, hasCity }: { locale: Locale } & CityVariant, statementName) => {
        const cityCode = hasCity ? cityPlaceholder : undefined;
        return database
            .select({
                summary: getTreatmentSummaryColumns(locale, cityCode),
                description: localizeColumn(locale, treatments.description, treatments.descriptionEn),
                risks: localizeColumn(locale, treatments.risks, treatments.risksEn),
                insured: buildExists(sql`${buildOfferClauses(cityCode)} and ${listings.insured}`),
            })
            .from(treatments)
            .where(eq(treatments.id, sql.placeholder("id")))
            .prepare(statementName);
    },
);

/** Lists treatments, the most popular in `query.cityCode` first. The city also scopes the price ranges. */
export async function listTreatments(
    database: Database,
    locale: Locale,
    query: TreatmentQuery,
): Promise<Page<TreatmentSummary>> {
    const [cursorCount, cursorId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [];
    const values = { ...query, cityCode: query.cityCode ?? null, cursorCount, cursorId };
    const variant = { ...getListVariant(locale, filterConditions, values), hasCity: query.cityCode !== undefined };
    const rows = await getListQuery(database, variant, query.limit).execute(values);
    const page = toPage(rows, query.limit, (row) => [row.orderCount, row.id]);
    return mapPage(page, toTreatmentSummary);
}

export async function getTreatment(
    database: Database,
    locale: Locale,
    { id, cityCode }: { id: string; cityCode?: string },
): Promise<Treatment> {
    const rows = await getDetailQuery(database, { locale, hasCity: cityCode !== undefined }).execute({ id, cityCode });
    const { summary, ...details } = requireRow(rows);
    return { ...toTreatmentSummary(summary), ...details };
}

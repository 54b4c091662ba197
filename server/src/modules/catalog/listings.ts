import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { decodeCursor, mapPage, toPage, type Page } from "@/http/pagination";
import { fenSchema, idSchema } from "@/http/schemas";
import type { Locale } from "@/locales/locale";
import { clinicDiaryTotals } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { diaryTotalsJoin, feedbackTotalsJoin } from "./clinic-summary";
import { aggregateDoctorSummaries } from "./doctor-summary";
import { combineFilters, getListVariant, type ListVariant } from "./list-filters";
import { getListingColumns, selectListings, toListing } from "./listing-summary";
import type { Listing, ListingDetail, ListingQuery } from "./schemas";
import { clinics, doctors, listingPriceHistory, listings, treatments } from "./tables";
import { isListingVisible } from "./visibility";

const PRICE_HISTORY_WINDOW_MS = 90 * DAY_MS;

const sortKeySchema = z.tuple([fenSchema, idSchema]);

const filterConditions = {
    ids: isInIdParameter(listings.id, "ids"),
    cityCode: eq(listings.cityCode, sql.placeholder("cityCode")),
    clinicId: eq(listings.clinicId, sql.placeholder("clinicId")),
    treatmentId: eq(listings.treatmentId, sql.placeholder("treatmentId")),
    // Not opaque: without the value, the planner scans all listings by price instead of using the GIN index.
    doctorId: sql`${listings.doctorIds} @> array[${sql.placeholder("doctorId")}::uuid]`,
    category: eq(treatments.category, sql.placeholder("category")),
    curated: eq(clinics.curated, sql.placeholder("curated")),
    cursorId: sql`(${listings.priceCny}, ${listings.id}) > (${sql.placeholder("cursorPrice")}, ${sql.placeholder("cursorId")})`,
};

const lowestRecentPrice = sql<number | null>`(select min(${listingPriceHistory.priceCny}) from ${listingPriceHistory}
    where ${listingPriceHistory.listingId} = ${listings.id}
        and ${listingPriceHistory.replacedAt} >= ${sql.placeholder("windowStart")}
        and ${listingPriceHistory.priceCny} < ${listings.priceCny})`;

const getListQuery = preparePageQuery("list_listings", (database, variant: ListVariant) =>
    selectListings(database, variant.locale)
        .where(and(isListingVisible, combineFilters(filterConditions, variant)))
        .orderBy(listings.priceCny, listings.id),
);

const getDetailQuery = prepareVariants("get_listing", (database, locale: Locale, statementName) =>
    database
        .select({
            ...getListingColumns(locale),
            inclusions: localizeColumn(locale, listings.inclusions, listings.inclusionsEn),
            risks: localizeColumn(locale, treatments.risks, treatments.risksEn),
            anaesthesia: treatments.anaesthesia,
            recoveryDays: treatments.recoveryDays,
            lowestRecentPrice,
            doctors: aggregateDoctorSummaries(locale, sql`${doctors.id} = any(${listings.doctorIds})`),
        })
        .from(listings)
        .innerJoin(clinics, eq(clinics.id, listings.clinicId))
        .innerJoin(treatments, eq(treatments.id, listings.treatmentId))
        .leftJoin(clinicFeedbackTotals, feedbackTotalsJoin)
        .leftJoin(clinicDiaryTotals, diaryTotalsJoin)
        .where(and(eq(listings.id, sql.placeholder("id")), isListingVisible))
        .prepare(statementName),
);

/** Lists visible listings, the cheapest first. */
export async function listListings(database: Database, locale: Locale, query: ListingQuery): Promise<Page<Listing>> {
    const [cursorPrice, cursorId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [];
    const values = { ...query, cursorPrice, cursorId };
    const rows = await getListQuery(database, getListVariant(locale, filterConditions, values), query.limit).execute(
        values,
    );
    const page = toPage(rows, query.limit, (row) => [row.priceCny, row.id]);
    return mapPage(page, toListing);
}

export async function getListing(
    { database, clock }: Dependencies,
    locale: Locale,
    id: string,
): Promise<ListingDetail> {
    const windowStart = addMilliseconds(clock.now(), -PRICE_HISTORY_WINDOW_MS);
    const row = requireRow(await getDetailQuery(database, locale).execute({ id, windowStart }));
    return { ...row, ...toListing(row) };
}

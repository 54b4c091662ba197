import { eq, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { localizeColumn } from "@/database/localized-column";
import type { Locale } from "@/locales/locale";
import { clinicDiaryTotals } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import type { ClinicOverview, ClinicSummary, MatchRate } from "./schemas";
import { clinics, listings } from "./tables";
import { isListingVisible } from "./visibility";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

/** A statistic from patients' answers is withheld below this sample count. */
export const MIN_SAMPLE_COUNT = 5;

export const feedbackTotalsJoin = eq(clinicFeedbackTotals.clinicId, clinics.id);
export const diaryTotalsJoin = eq(clinicDiaryTotals.clinicId, clinics.id);

/** FROM and WHERE clauses of a subquery over the visible listings of the enclosing query's clinic. */
export const clinicListingClauses = sql`from ${listings} where ${listings.clinicId} = ${clinics.id} and ${isListingVisible}`;

/** Requires left joins on `feedbackTotalsJoin` and `diaryTotalsJoin`. */
export function getClinicOverviewColumns(locale: Locale) {
    return {
        id: clinics.id,
        name: localizeColumn(locale, clinics.name, clinics.nameEn),
        cityCode: clinics.cityCode,
        district: localizeColumn(locale, clinics.district, clinics.districtEn),
        lat: clinics.lat,
        lng: clinics.lng,
        curated: clinics.curated,
        photoKey: sql<string | null>`${clinics.photoKeys}[1]`,
        rating: clinics.rating,
        ratingCount: sql<number>`coalesce(${clinicFeedbackTotals.ratingCount}, 0)`,
        diaryCount: sql<number>`coalesce(${clinicDiaryTotals.diaryCount}, 0)`,
        priceMatchCount: sql<number>`coalesce(${clinicFeedbackTotals.priceMatchCount}, 0)`,
        priceSampleCount: sql<number>`coalesce(${clinicFeedbackTotals.priceSampleCount}, 0)`,
        doctorMatchCount: sql<number>`coalesce(${clinicFeedbackTotals.doctorMatchCount}, 0)`,
        doctorSampleCount: sql<number>`coalesce(${clinicFeedbackTotals.doctorSampleCount}, 0)`,
    };
}

export function getClinicSummaryColumns(locale: Locale) {
    return {
        ...getClinicOverviewColumns(locale),
        licenceNo: clinics.licenceNo,
        verification: clinics.verification,
        address: localizeColumn(locale, clinics.address, clinics.addressEn),
        minPrice: sql<number | null>`(select min(${listings.priceCny}) ${clinicListingClauses})`,
        insured: buildExists(sql`${clinicListingClauses} and ${listings.insured}`),
    };
}

/** Selects rows for `toClinicSummary`. The caller adds `isClinicVisible`, other conditions and an order. */
export function selectClinicSummaries(database: Database, locale: Locale) {
    return database
        .select(getClinicSummaryColumns(locale))
        .from(clinics)
        .leftJoin(clinicFeedbackTotals, feedbackTotalsJoin)
        .leftJoin(clinicDiaryTotals, diaryTotalsJoin);
}

export type ClinicSummaryRow = Awaited<ReturnType<typeof selectClinicSummaries>>[number];

export type ClinicOverviewRow = Pick<ClinicSummaryRow, keyof ReturnType<typeof getClinicOverviewColumns>>;

function toMatchRate(matchCount: number, sampleCount: number): MatchRate {
    return sampleCount < MIN_SAMPLE_COUNT ? null : { matchCount, sampleCount };
}

export function toClinicOverview(row: ClinicOverviewRow): ClinicOverview {
    return {
        id: row.id,
        name: row.name,
        cityCode: row.cityCode,
        district: row.district,
        lat: row.lat,
        lng: row.lng,
        curated: row.curated,
        photoKey: row.photoKey,
        rating: row.ratingCount === 0 ? null : Math.round(row.rating * 10) / 10,
        ratingCount: row.ratingCount,
        diaryCount: row.diaryCount,
        priceMatchRate: toMatchRate(row.priceMatchCount, row.priceSampleCount),
        doctorMatchRate: toMatchRate(row.doctorMatchCount, row.doctorSampleCount),
    };
}

export function toClinicSummary(row: ClinicSummaryRow): ClinicSummary {
    const { licenceNo, verification, address, minPrice, insured } = row;
    return { ...toClinicOverview(row), licenceNo, verification, address, minPrice, insured };
}

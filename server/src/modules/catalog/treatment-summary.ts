import { and, eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import type { Locale } from "@/locales/locale";
import type { TreatmentSummary } from "./schemas";
import { clinics, listings, treatments } from "./tables";
import { isListingVisible } from "./visibility";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

/** Restricts offers to one city. Undefined means every city. */
export type OfferCity = string | Placeholder | undefined;

/** FROM and WHERE clauses of a subquery over the visible listings of the enclosing query's treatment. */
export function buildOfferClauses(cityCode: OfferCity): SQL {
    const condition = and(
        eq(listings.treatmentId, treatments.id),
        cityCode === undefined ? undefined : eq(listings.cityCode, cityCode),
        isListingVisible,
    );
    return sql`from ${listings} join ${clinics} on ${eq(clinics.id, listings.clinicId)} where ${condition}`;
}

export function getTreatmentReferenceColumns(locale: Locale) {
    return {
        id: treatments.id,
        name: localizeColumn(locale, treatments.name, treatments.nameEn),
        category: treatments.category,
        photoKey: treatments.photoKey,
    };
}

export function getTreatmentSummaryColumns(locale: Locale, cityCode: OfferCity) {
    const offerPrices = sql`select ${listings.priceCny} ${buildOfferClauses(cityCode)} order by ${listings.priceCny}`;
    return {
        ...getTreatmentReferenceColumns(locale),
        summary: localizeColumn(locale, treatments.summary, treatments.summaryEn),
        anaesthesia: treatments.anaesthesia,
        recoveryDays: treatments.recoveryDays,
        // ORDER BY with LIMIT reads one index entry; min() and max() over a join would read every offer.
        minPrice: sql<number | null>`(${offerPrices} asc limit 1)`,
        maxPrice: sql<number | null>`(${offerPrices} desc limit 1)`,
    };
}

/** Selects rows for `toTreatmentSummary`. The caller adds joins, conditions and an order. */
export function selectTreatmentSummaries(database: Database, locale: Locale, cityCode: OfferCity) {
    return database.select(getTreatmentSummaryColumns(locale, cityCode)).from(treatments);
}

export type TreatmentSummaryRow = Awaited<ReturnType<typeof selectTreatmentSummaries>>[number];

export function toTreatmentSummary(row: TreatmentSummaryRow): TreatmentSummary {
    const { id, name, category, photoKey, summary, anaesthesia, recoveryDays, minPrice, maxPrice } = row;
    const priceRange = minPrice === null || maxPrice === null ? null : { min: minPrice, max: maxPrice };
    return { id, name, category, photoKey, summary, anaesthesia, recoveryDays, priceRange };
}

import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import type { Locale } from "@/locales/locale";
import { clinicDiaryTotals } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import { diaryTotalsJoin, feedbackTotalsJoin, getClinicOverviewColumns, toClinicOverview } from "./clinic-summary";
import type { Listing } from "./schemas";
import { clinics, listings, treatments } from "./tables";
import { getTreatmentReferenceColumns } from "./treatment-summary";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

export function getListingColumns(locale: Locale) {
    return {
        id: listings.id,
        doctorIds: listings.doctorIds,
        title: localizeColumn(locale, listings.title, listings.titleEn),
        durationMinutes: listings.durationMinutes,
        priceCny: listings.priceCny,
        depositCny: listings.depositCny,
        insured: listings.insured,
        active: listings.active,
        treatment: getTreatmentReferenceColumns(locale),
        clinic: getClinicOverviewColumns(locale),
    };
}

/** Selects rows for `toListing`. The caller adds `isListingVisible`, other conditions and an order. */
export function selectListings(database: Database, locale: Locale) {
    return database
        .select(getListingColumns(locale))
        .from(listings)
        .innerJoin(clinics, eq(clinics.id, listings.clinicId))
        .innerJoin(treatments, eq(treatments.id, listings.treatmentId))
        .leftJoin(clinicFeedbackTotals, feedbackTotalsJoin)
        .leftJoin(clinicDiaryTotals, diaryTotalsJoin);
}

export type ListingSummaryRow = Awaited<ReturnType<typeof selectListings>>[number];

export function toListing(row: ListingSummaryRow): Listing {
    return { ...row, clinicId: row.clinic.id, treatmentId: row.treatment.id, clinic: toClinicOverview(row.clinic) };
}

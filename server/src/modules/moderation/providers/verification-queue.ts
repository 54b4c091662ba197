import { and, eq, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createTimeKeyset } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { clinics, doctors } from "@/modules/catalog/tables";
import { listReviewClinics, listReviewDoctors, type ProviderSelection } from "./provider-records";
import type { ReviewProvider } from "./schemas";

export const isClinicPending = eq(clinics.verification, "pending");
export const isDoctorPending = eq(doctors.verification, "pending");
export const isIdentityChangePending = eq(doctorIdentityChanges.state, "pending");

function selectOldest(isPending: SQL, sortColumns: [AnyPgColumn, AnyPgColumn], query: PageQuery): ProviderSelection {
    const { condition, orderBy } = createTimeKeyset(sortColumns, "oldest_first", query.cursor);
    return { condition: and(isPending, condition), orderBy, limit: query.limit + 1 };
}

/** Merges clinic applications, doctor applications and identity changes, oldest first. */
export async function listVerificationQueue(
    database: Database,
    locale: Locale,
    query: PageQuery,
): Promise<Page<ReviewProvider>> {
    const clinicSelection = selectOldest(isClinicPending, [clinics.submittedAt, clinics.id], query);
    const doctorSelection = selectOldest(isDoctorPending, [doctors.submittedAt, doctors.id], query);
    const changeSelection = selectOldest(
        isIdentityChangePending,
        [doctorIdentityChanges.submittedAt, doctors.id],
        query,
    );
    const sources = await Promise.all([
        listReviewClinics(database, locale, clinicSelection),
        listReviewDoctors(database, locale, doctorSelection),
        listReviewDoctors(database, locale, changeSelection),
    ]);
    const providers = sources
        .flat()
        .sort((left, right) => left.submittedAt.localeCompare(right.submittedAt) || left.id.localeCompare(right.id));
    return toPage(providers, query.limit, ({ submittedAt, id }) => [submittedAt, id]);
}

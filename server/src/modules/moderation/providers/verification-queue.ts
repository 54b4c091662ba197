import { and, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { clinics, doctors } from "@/modules/catalog/tables";
import {
    isIdentityChangePending,
    selectReviewClinics,
    selectReviewDoctors,
    toReviewClinic,
    toReviewDoctor,
} from "./provider-records";
import type { ReviewProvider } from "./schemas";

// The state is a literal, so that the planner can match the partial indexes `clinics_pending` and `doctors_pending`.
export const isClinicPending = sql`${clinics.verification} = 'pending'`;
export const isDoctorPending = sql`${doctors.verification} = 'pending'`;

const getClinicsQuery = preparePageQuery("list_pending_clinics", (database, locale: Locale) => {
    const keyset = createPreparedKeyset([clinics.submittedAt, clinics.id], "oldest_first");
    return selectReviewClinics(database, locale)
        .where(and(isClinicPending, keyset.condition))
        .orderBy(...keyset.orderBy);
});

const getDoctorsQuery = preparePageQuery("list_pending_doctors", (database, locale: Locale) => {
    const keyset = createPreparedKeyset([doctors.submittedAt, doctors.id], "oldest_first");
    return selectReviewDoctors(database, locale)
        .where(and(isDoctorPending, keyset.condition))
        .orderBy(...keyset.orderBy);
});

const getIdentityChangesQuery = preparePageQuery("list_pending_identity_changes", (database, locale: Locale) => {
    const keyset = createPreparedKeyset([doctorIdentityChanges.submittedAt, doctors.id], "oldest_first");
    return selectReviewDoctors(database, locale)
        .where(and(isIdentityChangePending, keyset.condition))
        .orderBy(...keyset.orderBy);
});

/** Merges clinic applications, doctor applications and identity changes, oldest first. */
export async function listVerificationQueue(
    database: Database,
    locale: Locale,
    query: PageQuery,
): Promise<Page<ReviewProvider>> {
    const parameters = getKeysetParameters("oldest_first", query);
    const [clinicRows, doctorRows, changeRows] = await Promise.all([
        getClinicsQuery(database, locale, query.limit).execute(parameters),
        getDoctorsQuery(database, locale, query.limit).execute(parameters),
        getIdentityChangesQuery(database, locale, query.limit).execute(parameters),
    ]);
    const providers = [...clinicRows.map(toReviewClinic), ...[...doctorRows, ...changeRows].map(toReviewDoctor)].sort(
        (left, right) => left.submittedAt.localeCompare(right.submittedAt) || left.id.localeCompare(right.id),
    );
    return toPage(providers, query.limit, ({ submittedAt, id }) => [submittedAt, id]);
}

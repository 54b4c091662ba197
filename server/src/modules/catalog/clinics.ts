import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import { decodeCursor, mapPage, toPage, type Page } from "@/http/pagination";
import { idSchema } from "@/http/schemas";
import type { Locale } from "@/locales/locale";
import { clinicDiaryTotals } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import {
    clinicListingClauses,
    diaryTotalsJoin,
    feedbackTotalsJoin,
    getClinicSummaryColumns,
    selectClinicSummaries,
    toClinicSummary,
} from "./clinic-summary";
import { aggregateDoctorSummaries } from "./doctor-summary";
import { combineFilters, getListVariant, type ListVariant } from "./list-filters";
import type { Clinic, ClinicQuery, ClinicSummary } from "./schemas";
import { clinicDoctors, clinics, doctors, listings, treatments } from "./tables";
import { isClinicVisible } from "./visibility";

const sortKeySchema = z.tuple([z.number().min(0).max(5), idSchema]);

const filterConditions = {
    ids: isInIdParameter(clinics.id, "ids"),
    cityCode: eq(clinics.cityCode, sql.placeholder("cityCode")),
    curated: eq(clinics.curated, sql.placeholder("curated")),
    treatmentId: sql`exists (select ${clinicListingClauses} and ${listings.treatmentId} = ${sql.placeholder("treatmentId")})`,
    category: sql`exists (select ${clinicListingClauses} and ${listings.treatmentId} in
        (select ${treatments.id} from ${treatments} where ${treatments.category} = ${sql.placeholder("category")}))`,
    cursorId: sql`(${clinics.rating}, ${clinics.id}) < (${sql.placeholder("cursorRating")}, ${sql.placeholder("cursorId")})`,
};

const isMemberOfClinic = sql`${doctors.id} in
    (select ${clinicDoctors.doctorId} from ${clinicDoctors} where ${clinicDoctors.clinicId} = ${clinics.id})`;

const getListQuery = preparePageQuery("list_clinics", (database, variant: ListVariant) =>
    selectClinicSummaries(database, variant.locale)
        .where(and(isClinicVisible, combineFilters(filterConditions, variant)))
        .orderBy(desc(clinics.rating), desc(clinics.id)),
);

const getDetailQuery = prepareVariants("get_clinic", (database, locale: Locale, statementName) =>
    database
        .select({
            summary: getClinicSummaryColumns(locale),

            verifiedAt: clinics.verifiedAt,
            description: localizeColumn(locale, clinics.description, clinics.descriptionEn),

            openingHours: clinics.openingHours,
            photoKeys: clinics.photoKeys,
            listingCount: sql<number>`(select count(*)::integer ${clinicListingClauses})`,
            doctors: aggregateDoctorSummaries(locale, isMemberOfClinic),
        })
        .from(clinics)
        .leftJoin(clinicFeedbackTotals, feedbackTotalsJoin)
        .leftJoin(clinicDiaryTotals, diaryTotalsJoin)
        .where(and(eq(clinics.id, sql.placeholder("id")), isClinicVisible))
        .prepare(statementName),
);

/** Lists visible clinics, the highest rated first and the unrated last. */
export async function listClinics(
    database: Database,
    locale: Locale,
    query: ClinicQuery,
): Promise<Page<ClinicSummary>> {
    const [cursorRating, cursorId] = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : [];
    const values = { ...query, cursorRating, cursorId };
    const rows = await getListQuery(database, getListVariant(locale, filterConditions, values), query.limit).execute(
        values,
    );
    const page = toPage(rows, query.limit, (row) => [row.rating, row.id]);
    return mapPage(page, toClinicSummary);
}

export async function getClinic(database: Database, locale: Locale, id: string): Promise<Clinic> {
    const { summary, verifiedAt, ...details } = requireRow(await getDetailQuery(database, locale).execute({ id }));
    return { ...toClinicSummary(summary), ...details, verifiedAt: verifiedAt?.toISOString() ?? null };
}

import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { buildJsonArray } from "@/database/json-array";
import { localizeColumn } from "@/database/localized-column";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import { decodeIdCursor, toPage, type Page } from "@/http/pagination";
import type { Locale } from "@/locales/locale";
import { clinicDiaryTotals, diaries } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import {
    clinicListingClauses,
    diaryTotalsJoin,
    feedbackTotalsJoin,
    getClinicOverviewColumns,
    toClinicOverview,
    type ClinicOverviewRow,
} from "./clinic-summary";
import { doctorClinicClauses, getDoctorSummaryColumns, selectDoctorSummaries } from "./doctor-summary";
import { combineFilters, getListVariant, type ListVariant } from "./list-filters";
import type { Doctor, DoctorQuery, DoctorSummary } from "./schemas";
import { clinicDoctors, clinics, doctors, listings } from "./tables";
import { isClinicVisible, isDoctorVisible } from "./visibility";

const filterConditions = {
    ids: isInIdParameter(doctors.id, "ids"),
    specialty: sql`${sql.placeholder("specialty")} = any(${doctors.specialties})`,
    clinicId: sql`exists (select ${doctorClinicClauses} and ${clinics.id} = ${sql.placeholder("clinicId")})`,
    treatmentId: sql`exists (select ${doctorClinicClauses} and exists (select ${clinicListingClauses}
        and ${listings.treatmentId} = ${sql.placeholder("treatmentId")} and ${doctors.id} = any(${listings.doctorIds})))`,
    cursorId: gt(doctors.id, sql.placeholder("cursorId")),
};

const verifiedDiaryCount = sql`select count(*)::integer from ${diaries}
    where ${diaries.doctorId} = ${doctors.id} and ${diaries.status} = 'published' and ${diaries.verified}`;

function aggregateDoctorClinics(locale: Locale): SQL<ClinicOverviewRow[]> {
    const subquery = sql`select ${buildJsonArray(getClinicOverviewColumns(locale), clinics.id)}
        from ${clinicDoctors}
        join ${clinics} on ${clinics.id} = ${clinicDoctors.clinicId}
        left join ${clinicFeedbackTotals} on ${feedbackTotalsJoin}
        left join ${clinicDiaryTotals} on ${diaryTotalsJoin}
        where ${clinicDoctors.doctorId} = ${doctors.id} and ${isClinicVisible}`;
    // In a single-table query, Drizzle omits the table name of columns that are not in a nested SQL object.
    return sql`(${subquery})`;
}

const getListQuery = preparePageQuery("list_doctors", (database, variant: ListVariant) =>
    selectDoctorSummaries(database, variant.locale)
        .where(and(isDoctorVisible, combineFilters(filterConditions, variant)))
        .orderBy(doctors.id),
);

/** Reads the city's memberships in index order and looks up each doctor, so that a small city scans no other doctors. */
const getCityListQuery = preparePageQuery("list_city_doctors", (database, variant: ListVariant) => {
    const members = database
        .selectDistinct({ doctorId: clinicDoctors.doctorId })
        .from(clinicDoctors)
        .where(
            and(
                eq(clinicDoctors.cityCode, sql.placeholder("cityCode")),
                buildExists(
                    sql`from ${clinics} where ${clinics.id} = ${clinicDoctors.clinicId} and ${isClinicVisible}`,
                ),
                variant.filterNames.includes("cursorId")
                    ? gt(clinicDoctors.doctorId, sql.placeholder("cursorId"))
                    : undefined,
            ),
        )
        .as("members");
    const isMatchingMember = and(
        eq(doctors.id, members.doctorId),
        isDoctorVisible,
        combineFilters(filterConditions, variant),
    );
    // LIMIT keeps PostgreSQL from flattening the lateral subquery into a merge join over every doctor.
    const memberDoctor = sql`(select * from ${doctors} where ${isMatchingMember} limit 1) ${doctors}`;
    return database
        .select(getDoctorSummaryColumns(variant.locale))
        .from(members)
        .crossJoinLateral(memberDoctor)
        .orderBy(members.doctorId);
});

const getDetailQuery = prepareVariants("get_doctor", (database, locale: Locale, statementName) =>
    database
        .select({
            ...getDoctorSummaryColumns(locale),
            userId: doctors.userId,
            verifiedAt: doctors.verifiedAt,
            biography: localizeColumn(locale, doctors.biography, doctors.biographyEn),
            diaryCount: sql<number>`(${verifiedDiaryCount})`,
            clinics: aggregateDoctorClinics(locale),
        })
        .from(doctors)
        .where(and(eq(doctors.id, sql.placeholder("id")), isDoctorVisible))
        .prepare(statementName),
);

/** Lists visible doctors in the order in which they joined. */
export async function listDoctors(
    database: Database,
    locale: Locale,
    query: DoctorQuery,
): Promise<Page<DoctorSummary>> {
    const cursorId = decodeIdCursor(query.cursor);
    const values = { ...query, specialty: query.specialty ?? query.category, cursorId };
    const getStatement = query.cityCode ? getCityListQuery : getListQuery;
    const rows = await getStatement(database, getListVariant(locale, filterConditions, values), query.limit).execute(
        values,
    );
    return toPage(rows, query.limit, (row) => [row.id]);
}

export async function getDoctor(database: Database, locale: Locale, id: string): Promise<Doctor> {
    const row = requireRow(await getDetailQuery(database, locale).execute({ id }));
    return {
        ...row,
        verifiedAt: row.verifiedAt?.toISOString() ?? null,
        clinicIds: row.clinics.map((clinic) => clinic.id),
        clinics: row.clinics.map(toClinicOverview),
    };
}

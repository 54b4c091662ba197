import { sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildJsonArray } from "@/database/json-array";
import { localizeColumn } from "@/database/localized-column";
import type { Locale } from "@/locales/locale";
import type { DoctorSummary } from "./schemas";
import { clinicDoctors, clinics, doctors, type Category } from "./tables";
import { isClinicVisible, isDoctorVisible } from "./visibility";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

/** FROM and WHERE clauses of a subquery over the visible clinics of the enclosing query's doctor. */
export const doctorClinicClauses = sql`from ${clinicDoctors} join ${clinics} on ${clinics.id} = ${clinicDoctors.clinicId}
    where ${clinicDoctors.doctorId} = ${doctors.id} and ${isClinicVisible}`;

/** These columns form a `DoctorSummary`. They are SQL expressions, so a subquery aliased `doctors` can supply them. */
export function getDoctorSummaryColumns(locale: Locale) {
    const clinicNames = sql`select ${localizeColumn(locale, clinics.name, clinics.nameEn)} ${doctorClinicClauses} order by ${clinics.id}`;
    return {
        id: sql<string>`${doctors.id}`,
        name: localizeColumn(locale, doctors.name, doctors.nameEn),
        licenceNo: sql<string>`${doctors.licenceNo}`,
        verification: sql<DoctorSummary["verification"]>`${doctors.verification}`,
        title: localizeColumn(locale, doctors.title, doctors.titleEn),
        specialties: sql<Category[]>`${doctors.specialties}`,
        practiceStartYear: sql<number | null>`${doctors.practiceStartYear}`,
        photoKey: sql<string | null>`${doctors.photoKey}`,
        clinicName: sql<string | null>`(${clinicNames} limit 1)`,
    };
}

/** Selects `DoctorSummary` rows. The caller adds `isDoctorVisible`, other conditions and an order. */
export function selectDoctorSummaries(database: Database, locale: Locale) {
    return database.select(getDoctorSummaryColumns(locale)).from(doctors);
}

/** A subquery that returns the visible doctors matching `condition` as one column. */
export function aggregateDoctorSummaries(locale: Locale, condition: SQL): SQL<DoctorSummary[]> {
    const summaries = buildJsonArray(getDoctorSummaryColumns(locale), doctors.id);
    return sql`(select ${summaries} from ${doctors} where ${condition} and ${isDoctorVisible})`;
}

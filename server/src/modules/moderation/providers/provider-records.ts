import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { localizeColumn } from "@/database/localized-column";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import type { Locale } from "@/locales/locale";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { cities, clinicDoctors, clinics, doctors } from "@/modules/catalog/tables";
import type { ProviderType, ReviewClinic, ReviewDoctor, ReviewProvider } from "./schemas";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

export type ProviderTable = typeof clinics | typeof doctors;

export const isIdentityChangePending = sql`${doctorIdentityChanges.state} = 'pending'`;

function hasDuplicateLicence(table: ProviderTable): SQL<boolean> {
    return buildExists(
        sql`from ${table} other where other.licence_no = ${table.licenceNo} and other.id <> ${table.id}`,
    );
}

function getProviderColumns(table: ProviderTable, locale: Locale) {
    return {
        id: table.id,
        name: localizeColumn(locale, table.name, table.nameEn),
        registeredName: table.name,
        licenceNo: table.licenceNo,
        licencePhotoKeys: table.licencePhotoKeys,
        isLicenceDuplicated: hasDuplicateLicence(table),
        verification: table.verification,
        rejectionReason: table.rejectionReason,
        submittedAt: table.submittedAt,
        verifiedAt: table.verifiedAt,
    };
}

/** Selects clinics in any verification state, with their licence evidence, for `toReviewClinic`. */
export function selectReviewClinics(database: Database, locale: Locale) {
    return database
        .select({
            ...getProviderColumns(clinics, locale),
            description: localizeColumn(locale, clinics.description, clinics.descriptionEn),
            photoKeys: clinics.photoKeys,
            cityName: localizeColumn(locale, cities.name, cities.nameEn),
            district: localizeColumn(locale, clinics.district, clinics.districtEn),
            address: localizeColumn(locale, clinics.address, clinics.addressEn),
            curated: clinics.curated,
            doctorCount: database.$count(clinicDoctors, eq(clinicDoctors.clinicId, clinics.id)),
        })
        .from(clinics)
        .innerJoin(cities, eq(cities.code, clinics.cityCode));
}

/** Selects doctors in any verification state, with their pending identity change, for `toReviewDoctor`. */
export function selectReviewDoctors(database: Database, locale: Locale) {
    const { name, nameEn, licenceNo, licencePhotoKeys } = doctorIdentityChanges;
    return database
        .select({
            ...getProviderColumns(doctors, locale),
            description: localizeColumn(locale, doctors.biography, doctors.biographyEn),
            photoKey: doctors.photoKey,
            title: localizeColumn(locale, doctors.title, doctors.titleEn),
            specialties: doctors.specialties,
            practiceStartYear: doctors.practiceStartYear,
            clinicCount: database.$count(clinicDoctors, eq(clinicDoctors.doctorId, doctors.id)),
            identityChange: { name, nameEn, licenceNo, licencePhotoKeys },
            changeSubmittedAt: doctorIdentityChanges.submittedAt,
        })
        .from(doctors)
        .leftJoin(doctorIdentityChanges, and(eq(doctorIdentityChanges.doctorId, doctors.id), isIdentityChangePending));
}

type ReviewClinicRow = Awaited<ReturnType<typeof selectReviewClinics>>[number];
type ReviewDoctorRow = Awaited<ReturnType<typeof selectReviewDoctors>>[number];

export function toReviewClinic(row: ReviewClinicRow): ReviewClinic {
    return {
        ...row,
        type: "clinic",
        photoKey: row.photoKeys[0] ?? null,
        submittedAt: row.submittedAt.toISOString(),
        verifiedAt: row.verifiedAt?.toISOString() ?? null,
    };
}

export function toReviewDoctor({ changeSubmittedAt, ...row }: ReviewDoctorRow): ReviewDoctor {
    return {
        ...row,
        type: "doctor",
        submittedAt: (changeSubmittedAt ?? row.submittedAt).toISOString(),
        verifiedAt: row.verifiedAt?.toISOString() ?? null,
    };
}

const getClinicQuery = prepareVariants("get_review_clinic", (database, locale: Locale, statementName) =>
    selectReviewClinics(database, locale)
        .where(eq(clinics.id, sql.placeholder("id")))
        .prepare(statementName),
);

const getDoctorQuery = prepareVariants("get_review_doctor", (database, locale: Locale, statementName) =>
    selectReviewDoctors(database, locale)
        .where(eq(doctors.id, sql.placeholder("id")))
        .prepare(statementName),
);

export async function getReviewProvider(
    database: Database,
    locale: Locale,
    { type, id }: { type: ProviderType; id: string },
): Promise<ReviewProvider> {
    return type === "clinic"
        ? toReviewClinic(requireRow(await getClinicQuery(database, locale).execute({ id })))
        : toReviewDoctor(requireRow(await getDoctorQuery(database, locale).execute({ id })));
}

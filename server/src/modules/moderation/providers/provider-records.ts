import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { requireRow } from "@/database/rows";
import { selectText, type Locale } from "@/locales/locale";
import { doctorIdentityChanges } from "@/modules/catalog/management/tables";
import { cities, clinicDoctors, clinics, doctors } from "@/modules/catalog/tables";
import type { ProviderType, ReviewClinic, ReviewDoctor, ReviewProvider } from "./schemas";

export interface ProviderSelection {
    condition: SQL | undefined;
    orderBy?: SQL[];
    limit: number;
}

function hasDuplicateLicence(table: typeof clinics | typeof doctors): SQL<boolean> {
    return buildExists(
        sql`from ${table} other where other.licence_no = ${table.licenceNo} and other.id <> ${table.id}`,
    );
}

/** Reads clinics in any verification state, with their licence evidence. */
export async function listReviewClinics(
    database: Database,
    locale: Locale,
    { condition, orderBy = [], limit }: ProviderSelection,
): Promise<ReviewClinic[]> {
    const rows = await database
        .select({
            clinic: clinics,
            city: cities,
            doctorCount: database.$count(clinicDoctors, eq(clinicDoctors.clinicId, clinics.id)),
            isLicenceDuplicated: hasDuplicateLicence(clinics),
        })
        .from(clinics)
        .innerJoin(cities, eq(cities.code, clinics.cityCode))
        .where(condition)
        .orderBy(...orderBy)
        .limit(limit);
    return rows.map(({ clinic, city, doctorCount, isLicenceDuplicated }) => ({
        type: "clinic",
        id: clinic.id,
        name: selectText(locale, clinic.name, clinic.nameEn),
        registeredName: clinic.name,
        description: selectText(locale, clinic.description, clinic.descriptionEn),
        photoKey: clinic.photoKeys[0] ?? null,
        photoKeys: clinic.photoKeys,
        licenceNo: clinic.licenceNo,
        licencePhotoKeys: clinic.licencePhotoKeys,
        isLicenceDuplicated,
        verification: clinic.verification,
        rejectionReason: clinic.rejectionReason,
        submittedAt: clinic.submittedAt.toISOString(),
        verifiedAt: clinic.verifiedAt?.toISOString() ?? null,
        cityName: selectText(locale, city.name, city.nameEn),
        district: selectText(locale, clinic.district, clinic.districtEn),
        address: selectText(locale, clinic.address, clinic.addressEn),
        curated: clinic.curated,
        doctorCount,
    }));
}

/** Reads doctors in any verification state. `condition` and `orderBy` may refer to the pending identity change. */
export async function listReviewDoctors(
    database: Database,
    locale: Locale,
    { condition, orderBy = [], limit }: ProviderSelection,
): Promise<ReviewDoctor[]> {
    const rows = await database
        .select({
            doctor: doctors,
            change: doctorIdentityChanges,
            clinicCount: database.$count(clinicDoctors, eq(clinicDoctors.doctorId, doctors.id)),
            isLicenceDuplicated: hasDuplicateLicence(doctors),
        })
        .from(doctors)
        .leftJoin(
            doctorIdentityChanges,
            and(eq(doctorIdentityChanges.doctorId, doctors.id), eq(doctorIdentityChanges.state, "pending")),
        )
        .where(condition)
        .orderBy(...orderBy)
        .limit(limit);
    return rows.map(({ doctor, change, clinicCount, isLicenceDuplicated }) => ({
        type: "doctor",
        id: doctor.id,
        name: selectText(locale, doctor.name, doctor.nameEn),
        registeredName: doctor.name,
        description: selectText(locale, doctor.biography, doctor.biographyEn),
        photoKey: doctor.photoKey,
        licenceNo: doctor.licenceNo,
        licencePhotoKeys: doctor.licencePhotoKeys,
        isLicenceDuplicated,
        verification: doctor.verification,
        rejectionReason: doctor.rejectionReason,
        submittedAt: (change ?? doctor).submittedAt.toISOString(),
        verifiedAt: doctor.verifiedAt?.toISOString() ?? null,
        title: selectText(locale, doctor.title, doctor.titleEn),
        specialties: doctor.specialties,
        practiceStartYear: doctor.practiceStartYear,
        clinicCount,
        identityChange: change && {
            name: change.name,
            nameEn: change.nameEn,
            licenceNo: change.licenceNo,
            licencePhotoKeys: change.licencePhotoKeys,
        },
    }));
}

export async function getReviewProvider(
    database: Database,
    locale: Locale,
    { type, id }: { type: ProviderType; id: string },
): Promise<ReviewProvider> {
    return requireRow<ReviewProvider>(
        type === "clinic"
            ? await listReviewClinics(database, locale, { condition: eq(clinics.id, id), limit: 1 })
            : await listReviewDoctors(database, locale, { condition: eq(doctors.id, id), limit: 1 }),
    );
}

import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { users } from "@/modules/accounts/tables";
import { indexClinics, indexDoctors } from "../search-index";
import { cities, clinicOperators, clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
import { findIdentityChange } from "./identity-changes";
import { assertLicenceAvailable } from "./licences";
import { assertPracticeStartYear, findOwnClinic, findOwnDoctor, toOwnClinic, toOwnDoctor } from "./own-providers";
import { replaceApplicationPhotos, toPhotoKeys } from "./photos";
import type { Applications, ClinicApplication, DoctorApplication } from "./provider-schemas";
import { lockClinic, lockDoctor } from "./verification";

type ProviderRow = ClinicRow | DoctorRow;

export async function getApplications(database: Database, userId: string): Promise<Applications> {
    const clinic = await findOwnClinic(database, userId);
    const doctor = await findOwnDoctor(database, userId);
    return {
        clinic: clinic ? toOwnClinic(clinic) : null,
        doctor: doctor ? toOwnDoctor(doctor, await findIdentityChange(database, doctor.id)) : null,
    };
}

/** Locks the account, which serializes its submissions, and then its provider records. */
async function lockApplicant(
    transaction: Database,
    userId: string,
): Promise<{ clinic?: ClinicRow; doctor?: DoctorRow }> {
    requireRow(await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update"));
    const clinic = await findOwnClinic(transaction, userId);
    const doctor = await findOwnDoctor(transaction, userId);
    // Refusing before the provider lock avoids a deadlock with an approval, which locks provider and then account.
    assertRejected(clinic);
    assertRejected(doctor);
    return {
        clinic: clinic && (await lockClinic(transaction, clinic.id)),
        doctor: doctor && (await lockDoctor(transaction, doctor.id)),
    };
}

/** A pending application is immutable, so that a reviewer approves exactly what they read. */
function assertRejected(provider: ProviderRow | undefined): void {
    if (provider && provider.verification !== "rejected") throw new ApiError("application_under_review");
}

function assertCanSubmit(name: string, previous: ProviderRow | undefined, otherKind: ProviderRow | undefined): void {
    assertRejected(previous);
    if (otherKind?.verifiedAt) throw new ApiError("other_application_exists");
    // Published diaries and orders still show the name of a revoked provider.
    if (previous?.verifiedAt && previous.name !== name) throw new ApiError("verified_identity_locked");
}

/** Creates the clinic application of `userId`, or resubmits a rejected or revoked one. */
export function submitClinicApplication(
    { database, clock }: Dependencies,
    userId: string,
    application: ClinicApplication,
): Promise<ClinicRow> {
    const now = clock.now();
    return database.transaction(async (transaction) => {
        const { clinic: previous, doctor } = await lockApplicant(transaction, userId);
        assertCanSubmit(application.name, previous, doctor);
        if (previous?.verifiedAt && previous.cityCode !== application.cityCode) {
            throw new ApiError("verified_identity_locked");
        }
        if ((await transaction.$count(cities, eq(cities.code, application.cityCode))) === 0) {
            throw new ApiError("unknown_city");
        }
        const values = {
            ...application,
            ...(previous?.verifiedAt && { nameEn: previous.nameEn }),
            verification: "pending" as const,
            rejectionReason: null,
            submittedAt: now,
        };
        const clinic = getSingleRow(
            await transaction
                .insert(clinics)
                .values({ ...values, id: previous?.id, createdAt: now })
                .onConflictDoUpdate({ target: clinics.id, set: values })
                .returning(),
        );
        await assertLicenceAvailable(transaction, clinics, clinic);
        if (!previous) await transaction.insert(clinicOperators).values({ userId, clinicId: clinic.id });
        await replaceApplicationPhotos(transaction, { providerId: clinic.id, uploaderId: userId }, [
            { type: "clinic_licence", photoKeys: clinic.licencePhotoKeys },
            { type: "clinic", photoKeys: clinic.photoKeys },
        ]);
        await indexClinics(transaction, [clinic.id]);
        return clinic;
    });
}

/** Creates the doctor application of `userId`, or resubmits a rejected or revoked one. */
export function submitDoctorApplication(
    { database, clock }: Dependencies,
    userId: string,
    application: DoctorApplication,
): Promise<DoctorRow> {
    const now = clock.now();
    return database.transaction(async (transaction) => {
        assertPracticeStartYear(application.practiceStartYear, now);
        const { clinic, doctor: previous } = await lockApplicant(transaction, userId);
        assertCanSubmit(application.name, previous, clinic);
        const values = {
            ...application,
            ...(previous?.verifiedAt && { nameEn: previous.nameEn }),
            verification: "pending" as const,
            rejectionReason: null,
            submittedAt: now,
        };
        const doctor = getSingleRow(
            await transaction
                .insert(doctors)
                .values({ ...values, userId, createdAt: now })
                .onConflictDoUpdate({ target: doctors.userId, set: values })
                .returning(),
        );
        await assertLicenceAvailable(transaction, doctors, doctor);
        await replaceApplicationPhotos(transaction, { providerId: doctor.id, uploaderId: userId }, [
            { type: "doctor_licence", photoKeys: doctor.licencePhotoKeys },
            { type: "doctor", photoKeys: toPhotoKeys(doctor.photoKey) },
        ]);
        await indexDoctors(transaction, [doctor.id]);
        return doctor;
    });
}

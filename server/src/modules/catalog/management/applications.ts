import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { assertCityExists, lockUser } from "@/modules/accounts/users";
import { indexClinics, indexDoctors } from "../search-index";
import { clinicOperators, clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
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
    await lockUser(transaction, userId);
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

/** A provider that was ever verified keeps its English name, which published diaries and orders also show. */
function getSubmissionFields(
    previous: ProviderRow | undefined,
    now: Date,
): Pick<ProviderRow, "verification" | "rejectionReason" | "submittedAt"> & { nameEn?: string | null } {
    const fields = { verification: "pending", rejectionReason: null, submittedAt: now } as const;
    return previous?.verifiedAt ? { ...fields, nameEn: previous.nameEn } : fields;
}

/** Creates the clinic application of `userId`, or resubmits a rejected or revoked one. */
export function submitClinicApplication(
    { database, clock }: Dependencies,
    userId: string,
    application: ClinicApplication,
): Promise<ClinicRow> {
    const now = clock.now();
    return runTransaction(database, async (transaction) => {
        const { clinic: previous, doctor } = await lockApplicant(transaction, userId);
        assertCanSubmit(application.name, previous, doctor);
        if (previous?.verifiedAt && previous.cityCode !== application.cityCode) {
            throw new ApiError("verified_identity_locked");
        }
        await assertCityExists(transaction, application.cityCode);
        const values = { ...application, ...getSubmissionFields(previous, now) };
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
    return runTransaction(database, async (transaction) => {
        assertPracticeStartYear(application.practiceStartYear, now);
        const { clinic, doctor: previous } = await lockApplicant(transaction, userId);
        assertCanSubmit(application.name, previous, clinic);
        const values = { ...application, ...getSubmissionFields(previous, now) };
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

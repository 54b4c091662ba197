import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { deletePhotos } from "@/modules/media/attachments";
import { listOperatorUserIds } from "../staff";
import { clinicDoctors, clinicOperators, clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
import { getApplications } from "./applications";
import { deleteIdentityChange } from "./identity-changes";
import { findOwnClinic, findOwnDoctor } from "./own-providers";
import { toPhotoKeys } from "./photos";
import type { Applications } from "./provider-schemas";
import { clinicInvitations } from "./tables";

const DELETED_DOCTOR_NAME = { name: "已注销医生", nameEn: "Former doctor" };

export function exportProviderData(database: Database, userId: string): Promise<Applications> {
    return getApplications(database, userId);
}

/** Orders and diaries reference a doctor who was ever verified, so that row remains without identifying values. */
async function eraseDoctor(transaction: Database, doctor: DoctorRow): Promise<void> {
    await deleteIdentityChange(transaction, doctor.id);
    await deletePhotos(transaction, [...doctor.licencePhotoKeys, ...toPhotoKeys(doctor.photoKey)]);
    await transaction.delete(clinicInvitations).where(eq(clinicInvitations.doctorId, doctor.id));
    await transaction.delete(clinicDoctors).where(eq(clinicDoctors.doctorId, doctor.id));
    if (!doctor.verifiedAt) {
        await transaction.delete(doctors).where(eq(doctors.id, doctor.id));
        return;
    }
    await transaction
        .update(doctors)
        .set({
            ...DELETED_DOCTOR_NAME,
            title: "",
            titleEn: null,
            biography: "",
            biographyEn: null,
            practiceStartYear: null,
            photoKey: null,
            licenceNo: "",
            licencePhotoKeys: [],
            verification: "rejected",
            rejectionReason: null,
            searchVector: "",
        })
        .where(eq(doctors.id, doctor.id));
}

/** A clinic that was ever verified is a business record and remains, without its documents. */
async function eraseClinicWithoutOperators(transaction: Database, clinic: ClinicRow): Promise<void> {
    await deletePhotos(transaction, clinic.licencePhotoKeys);
    if (!clinic.verifiedAt) {
        await deletePhotos(transaction, clinic.photoKeys);
        await transaction.delete(clinics).where(eq(clinics.id, clinic.id));
        return;
    }
    await transaction
        .update(clinics)
        .set({ licencePhotoKeys: [], verification: "rejected" })
        .where(eq(clinics.id, clinic.id));
}

/** Call it after the provider's listings and orders were withdrawn. */
export async function deleteProviderData(transaction: Database, userId: string): Promise<void> {
    const doctor = await findOwnDoctor(transaction, userId);
    if (doctor) await eraseDoctor(transaction, doctor);

    const clinic = await findOwnClinic(transaction, userId);
    if (!clinic) return;
    await transaction.delete(clinicOperators).where(eq(clinicOperators.userId, userId));
    const remainingOperatorIds = await listOperatorUserIds(transaction, clinic.id);
    if (remainingOperatorIds.length === 0) await eraseClinicWithoutOperators(transaction, clinic);
}

import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { replacePhotos } from "@/modules/media/attachments";
import { indexClinics, indexDoctors } from "../search-index";
import { clinics, doctors } from "../tables";
import { findIdentityChange, submitIdentityChange } from "./identity-changes";
import {
    assertPracticeStartYear,
    findOwnClinic,
    findOwnDoctor,
    lockOperatedClinic,
    lockOwnDoctor,
    toOwnClinic,
    toOwnDoctor,
} from "./own-providers";
import { PUBLIC_ACCESS, toPhotoKeys } from "./photos";
import type { ClinicChanges, DoctorChanges, DoctorIdentity, OwnClinic, OwnDoctor } from "./provider-schemas";

export async function getClinicProfile(database: Database, userId: string): Promise<OwnClinic> {
    const clinic = await findOwnClinic(database, userId);
    if (!clinic) throw new ApiError("forbidden");
    return toOwnClinic(clinic);
}

export async function getDoctorProfile(database: Database, userId: string): Promise<OwnDoctor> {
    const doctor = await findOwnDoctor(database, userId);
    if (!doctor) throw new ApiError("forbidden");
    return toOwnDoctor(doctor, await findIdentityChange(database, doctor.id));
}

export function updateClinicProfile(database: Database, userId: string, changes: ClinicChanges): Promise<OwnClinic> {
    return runTransaction(database, async (transaction) => {
        const clinic = await lockOperatedClinic(transaction, userId);
        if (Object.keys(changes).length === 0) return toOwnClinic(clinic);
        if (changes.photoKeys) {
            await replacePhotos(transaction, {
                photoKeys: changes.photoKeys,
                uploaderId: userId,
                owner: { type: "clinic", id: clinic.id },
                access: PUBLIC_ACCESS,
            });
        }
        const rows = await transaction.update(clinics).set(changes).where(eq(clinics.id, clinic.id)).returning();
        await indexClinics(transaction, [clinic.id]);
        return toOwnClinic(getSingleRow(rows));
    });
}

export function updateDoctorProfile(
    { database, clock }: Dependencies,
    userId: string,
    changes: DoctorChanges,
): Promise<OwnDoctor> {
    return runTransaction(database, async (transaction) => {
        assertPracticeStartYear(changes.practiceStartYear, clock.now());
        const doctor = await lockOwnDoctor(transaction, userId);
        if (changes.photoKey !== undefined && changes.photoKey !== doctor.photoKey) {
            await replacePhotos(transaction, {
                photoKeys: toPhotoKeys(changes.photoKey),
                uploaderId: userId,
                owner: { type: "doctor", id: doctor.id },
                access: PUBLIC_ACCESS,
            });
        }
        if (Object.keys(changes).length > 0) {
            await transaction.update(doctors).set(changes).where(eq(doctors.id, doctor.id));
            await indexDoctors(transaction, [doctor.id]);
        }
        return getDoctorProfile(transaction, userId);
    });
}

export function requestIdentityChange(
    { database, clock }: Dependencies,
    userId: string,
    identity: DoctorIdentity,
): Promise<OwnDoctor> {
    return runTransaction(database, async (transaction) => {
        const doctor = await lockOwnDoctor(transaction, userId);
        await submitIdentityChange(transaction, { doctor, uploaderId: userId, identity }, clock.now());
        return getDoctorProfile(transaction, userId);
    });
}

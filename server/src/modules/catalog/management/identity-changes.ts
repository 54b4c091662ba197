import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { attachPhotos, deletePhotos } from "@/modules/media/attachments";
import { indexDoctors } from "../search-index";
import { doctors, type DoctorRow } from "../tables";
import { assertLicenceAvailable } from "./licences";
import { REVIEWER_ACCESS } from "./photos";
import type { DoctorIdentity } from "./provider-schemas";
import { doctorIdentityChanges, type IdentityChangeRow } from "./tables";

// Every writer holds the lock on the doctor's row.

export async function findIdentityChange(database: Database, doctorId: string): Promise<IdentityChangeRow | undefined> {
    const [change] = await database
        .select()
        .from(doctorIdentityChanges)
        .where(eq(doctorIdentityChanges.doctorId, doctorId));
    return change;
}

/** Deletes the doctor's change, if any, and its documents except `retainedPhotoKeys`. */
export async function deleteIdentityChange(
    transaction: Database,
    doctorId: string,
    retainedPhotoKeys: string[] = [],
): Promise<void> {
    const [change] = await transaction
        .delete(doctorIdentityChanges)
        .where(eq(doctorIdentityChanges.doctorId, doctorId))
        .returning();
    if (!change) return;
    await deletePhotos(
        transaction,
        change.licencePhotoKeys.filter((photoKey) => !retainedPhotoKeys.includes(photoKey)),
    );
}

/** Queues `identity` for review, replacing a rejected change. `doctor` keeps the approved values until then. */
export async function submitIdentityChange(
    transaction: Database,
    { doctor, uploaderId, identity }: { doctor: DoctorRow; uploaderId: string; identity: DoctorIdentity },
    now: Date,
): Promise<void> {
    const { name, nameEn, licenceNo, licencePhotoKeys } = identity;
    const previousChange = await findIdentityChange(transaction, doctor.id);
    if (previousChange?.state === "pending") throw new ApiError("application_under_review");
    if (name === doctor.name && nameEn === doctor.nameEn && licenceNo === doctor.licenceNo) {
        throw new ApiError("identity_unchanged");
    }
    // A change owns its documents exclusively, because deleting it deletes them.
    if (licencePhotoKeys.some((photoKey) => doctor.licencePhotoKeys.includes(photoKey))) {
        throw new ApiError("photo_unavailable");
    }
    await assertLicenceAvailable(transaction, doctors, { id: doctor.id, licenceNo });
    await deleteIdentityChange(transaction, doctor.id, licencePhotoKeys);
    await attachPhotos(transaction, {
        photoKeys: licencePhotoKeys,
        uploaderId,
        owner: { type: "doctor_licence", id: doctor.id },
        access: REVIEWER_ACCESS,
    });
    await transaction.insert(doctorIdentityChanges).values({ ...identity, doctorId: doctor.id, submittedAt: now });
}

export async function approveIdentityChange(transaction: Database, doctorId: string): Promise<DoctorRow> {
    const change = await findIdentityChange(transaction, doctorId);
    if (change?.state !== "pending") throw new ApiError("already_decided");
    const { name, nameEn, licenceNo, licencePhotoKeys } = change;
    await assertLicenceAvailable(transaction, doctors, { id: doctorId, licenceNo });
    const previousDoctor = getSingleRow(await transaction.select().from(doctors).where(eq(doctors.id, doctorId)));
    await deletePhotos(transaction, previousDoctor.licencePhotoKeys);
    await deleteIdentityChange(transaction, doctorId, licencePhotoKeys);
    const doctor = getSingleRow(
        await transaction
            .update(doctors)
            .set({ name, nameEn, licenceNo, licencePhotoKeys })
            .where(eq(doctors.id, doctorId))
            .returning(),
    );
    await indexDoctors(transaction, [doctorId]);
    return doctor;
}

export async function rejectIdentityChange(transaction: Database, doctorId: string, reason: string): Promise<void> {
    const { rowCount } = await transaction
        .update(doctorIdentityChanges)
        .set({ state: "rejected", rejectionReason: reason })
        .where(and(eq(doctorIdentityChanges.doctorId, doctorId), eq(doctorIdentityChanges.state, "pending")));
    if (rowCount === 0) throw new ApiError("already_decided");
}

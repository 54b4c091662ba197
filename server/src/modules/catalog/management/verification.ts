import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { users } from "@/modules/accounts/tables";
import { setUserRole } from "@/modules/accounts/users";
import { setPhotoAccess } from "@/modules/media/attachments";
import { indexClinics, indexDoctors } from "../search-index";
import { listOperatorUserIds } from "../staff";
import { clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
import { deleteIdentityChange } from "./identity-changes";
import { assertLicenceAvailable } from "./licences";
import { PUBLIC_ACCESS, REVIEWER_ACCESS, toPhotoKeys } from "./photos";
import { clinicInvitations } from "./tables";

// The caller locks the provider and checks its state, and afterwards records the decision and notifies.

type ProviderRole = "clinic" | "doctor";

export async function lockClinic(transaction: Database, clinicId: string): Promise<ClinicRow> {
    return requireRow(await transaction.select().from(clinics).where(eq(clinics.id, clinicId)).for("no key update"));
}

export async function lockDoctor(transaction: Database, doctorId: string): Promise<DoctorRow> {
    return requireRow(await transaction.select().from(doctors).where(eq(doctors.id, doctorId)).for("no key update"));
}

async function listUserIdsWithRole(
    transaction: Database,
    userIds: string[],
    roles: (ProviderRole | "consumer")[],
): Promise<string[]> {
    const rows = await transaction
        .select({ id: users.id })
        .from(users)
        .where(and(inArray(users.id, userIds), inArray(users.role, roles)));
    return rows.map(({ id }) => id);
}

async function grantRole(transaction: Database, userIds: string[], role: ProviderRole): Promise<void> {
    const eligibleUserIds = await listUserIdsWithRole(transaction, userIds, ["consumer", role]);
    if (eligibleUserIds.length === 0) throw new ApiError("applicant_unavailable");
    for (const userId of eligibleUserIds) await setUserRole(transaction, userId, role);
}

async function revokeRole(transaction: Database, userIds: string[], role: ProviderRole): Promise<void> {
    for (const userId of await listUserIdsWithRole(transaction, userIds, [role])) {
        await setUserRole(transaction, userId, "consumer");
    }
}

/** Verifies or reinstates `clinic`. Its listings keep their `active` value. */
export async function approveClinic(transaction: Database, clinic: ClinicRow, now: Date): Promise<ClinicRow> {
    await assertLicenceAvailable(transaction, clinics, clinic);
    await grantRole(transaction, await listOperatorUserIds(transaction, clinic.id), "clinic");
    await setPhotoAccess(transaction, clinic.photoKeys, PUBLIC_ACCESS);
    await indexClinics(transaction, [clinic.id]);
    return getSingleRow(
        await transaction
            .update(clinics)
            .set({ verification: "verified", verifiedAt: now, rejectionReason: null })
            .where(eq(clinics.id, clinic.id))
            .returning(),
    );
}

/** Rejects an application or revokes a verified clinic. Its operators become consumers and can resubmit. */
export async function rejectClinic(
    transaction: Database,
    clinic: ClinicRow,
    reason: string | null,
): Promise<ClinicRow> {
    await revokeRole(transaction, await listOperatorUserIds(transaction, clinic.id), "clinic");
    await setPhotoAccess(transaction, clinic.photoKeys, REVIEWER_ACCESS);
    await transaction.delete(clinicInvitations).where(eq(clinicInvitations.clinicId, clinic.id));
    return getSingleRow(
        await transaction
            .update(clinics)
            .set({ verification: "rejected", rejectionReason: reason, curated: false })
            .where(eq(clinics.id, clinic.id))
            .returning(),
    );
}

/** Verifies or reinstates `doctor`. */
export async function approveDoctor(transaction: Database, doctor: DoctorRow, now: Date): Promise<DoctorRow> {
    await assertLicenceAvailable(transaction, doctors, doctor);
    await grantRole(transaction, doctor.userId ? [doctor.userId] : [], "doctor");
    await setPhotoAccess(transaction, toPhotoKeys(doctor.photoKey), PUBLIC_ACCESS);
    await indexDoctors(transaction, [doctor.id]);
    return getSingleRow(
        await transaction
            .update(doctors)
            .set({ verification: "verified", verifiedAt: now, rejectionReason: null })
            .where(eq(doctors.id, doctor.id))
            .returning(),
    );
}

/** Rejects an application or revokes a verified doctor. Memberships remain, for a reinstatement. */
export async function rejectDoctor(
    transaction: Database,
    doctor: DoctorRow,
    reason: string | null,
): Promise<DoctorRow> {
    await revokeRole(transaction, doctor.userId ? [doctor.userId] : [], "doctor");
    await setPhotoAccess(transaction, toPhotoKeys(doctor.photoKey), REVIEWER_ACCESS);
    await deleteIdentityChange(transaction, doctor.id);
    await transaction.delete(clinicInvitations).where(eq(clinicInvitations.doctorId, doctor.id));
    return getSingleRow(
        await transaction
            .update(doctors)
            .set({ verification: "rejected", rejectionReason: reason })
            .where(eq(doctors.id, doctor.id))
            .returning(),
    );
}

export async function setClinicCurated(transaction: Database, clinicId: string, curated: boolean): Promise<ClinicRow> {
    return requireRow(await transaction.update(clinics).set({ curated }).where(eq(clinics.id, clinicId)).returning());
}

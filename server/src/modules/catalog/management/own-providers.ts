import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { ApiError } from "@/http/api-error";
import { toBeijingCalendar } from "@/utils/time";
import { getOperatedClinicId, getOwnDoctorId } from "../staff";
import { clinicOperators, clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
import type { OwnClinic, OwnDoctor } from "./provider-schemas";
import type { IdentityChangeRow } from "./tables";
import { lockClinic, lockDoctor } from "./verification";

export function toOwnClinic({ searchVector, curated, createdAt, ...clinic }: ClinicRow): OwnClinic {
    return {
        ...clinic,
        submittedAt: clinic.submittedAt.toISOString(),
        verifiedAt: clinic.verifiedAt?.toISOString() ?? null,
    };
}

function toIdentityChange({ doctorId, ...change }: IdentityChangeRow): OwnDoctor["identityChange"] {
    return { ...change, submittedAt: change.submittedAt.toISOString() };
}

export function toOwnDoctor(
    { searchVector, userId, createdAt, ...doctor }: DoctorRow,
    identityChange?: IdentityChangeRow,
): OwnDoctor {
    return {
        ...doctor,
        submittedAt: doctor.submittedAt.toISOString(),
        verifiedAt: doctor.verifiedAt?.toISOString() ?? null,
        identityChange: identityChange ? toIdentityChange(identityChange) : null,
    };
}

const getOwnClinicQuery = prepareQuery((database) =>
    database
        .select(getTableColumns(clinics))
        .from(clinicOperators)
        .innerJoin(clinics, eq(clinics.id, clinicOperators.clinicId))
        .where(eq(clinicOperators.userId, sql.placeholder("userId")))
        .prepare("find_own_clinic"),
);

/** Returns the clinic that `userId` operates or applied for, in any verification state. */
export async function findOwnClinic(database: Database, userId: string): Promise<ClinicRow | undefined> {
    const [clinic] = await getOwnClinicQuery(database).execute({ userId });
    return clinic;
}

const getOwnDoctorQuery = prepareQuery((database) =>
    database
        .select()
        .from(doctors)
        .where(eq(doctors.userId, sql.placeholder("userId")))
        .prepare("find_own_doctor"),
);

/** Returns the doctor record of `userId`, in any verification state. */
export async function findOwnDoctor(database: Database, userId: string): Promise<DoctorRow | undefined> {
    const [doctor] = await getOwnDoctorQuery(database).execute({ userId });
    return doctor;
}

/** Locks the clinic of `userId`, and throws `forbidden` unless it is still verified under the lock. */
export async function lockOperatedClinic(transaction: Database, userId: string): Promise<ClinicRow> {
    const clinic = await lockClinic(transaction, await getOperatedClinicId(transaction, userId));
    if (clinic.verification !== "verified") throw new ApiError("forbidden");
    return clinic;
}

/** Locks the doctor record of `userId`, and throws `forbidden` unless it is still verified under the lock. */
export async function lockOwnDoctor(transaction: Database, userId: string): Promise<DoctorRow> {
    const doctor = await lockDoctor(transaction, await getOwnDoctorId(transaction, userId));
    if (doctor.verification !== "verified") throw new ApiError("forbidden");
    return doctor;
}

export function assertPracticeStartYear(year: number | null | undefined, now: Date): void {
    if (year && year > toBeijingCalendar(now).year()) throw new ApiError("invalid_practice_start_year");
}

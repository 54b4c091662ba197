import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { ApiError } from "@/http/api-error";
import { clinicDoctors, clinicOperators, clinics, doctors } from "./tables";
import { isClinicVisible, isDoctorVisible } from "./visibility";

const getOperatedClinicQuery = prepareQuery((database) =>
    database
        .select({ id: clinics.id })
        .from(clinicOperators)
        .innerJoin(clinics, eq(clinics.id, clinicOperators.clinicId))
        .where(and(eq(clinicOperators.userId, sql.placeholder("userId")), isClinicVisible))
        .prepare("get_operated_clinic_id"),
);

const getOwnDoctorQuery = prepareQuery((database) =>
    database
        .select({ id: doctors.id })
        .from(doctors)
        .where(and(eq(doctors.userId, sql.placeholder("userId")), isDoctorVisible))
        .prepare("get_own_doctor_id"),
);

/** Returns the id of the verified clinic that `userId` operates, or throws `forbidden`. */
export async function getOperatedClinicId(database: Database, userId: string): Promise<string> {
    const [clinic] = await getOperatedClinicQuery(database).execute({ userId });
    if (!clinic) throw new ApiError("forbidden");
    return clinic.id;
}

/** Returns the id of the verified doctor whose account is `userId`, or throws `forbidden`. */
export async function getOwnDoctorId(database: Database, userId: string): Promise<string> {
    const [doctor] = await getOwnDoctorQuery(database).execute({ userId });
    if (!doctor) throw new ApiError("forbidden");
    return doctor.id;
}

export async function listOperatorUserIds(database: Database, clinicId: string): Promise<string[]> {
    const operators = await database.select().from(clinicOperators).where(eq(clinicOperators.clinicId, clinicId));
    return operators.map(({ userId }) => userId);
}

/** Whether `userId` operates `clinicId`, practises there or is `doctorId`, in any verification state. */
export async function isClinicStaff(
    database: Database,
    userId: string,
    { clinicId, doctorId }: { clinicId: string; doctorId: string | null },
): Promise<boolean> {
    if ((await listOperatorUserIds(database, clinicId)).includes(userId)) return true;
    const memberIds = database
        .select({ id: clinicDoctors.doctorId })
        .from(clinicDoctors)
        .where(eq(clinicDoctors.clinicId, clinicId));
    const isInvolved = or(inArray(doctors.id, memberIds), doctorId ? eq(doctors.id, doctorId) : undefined);
    return (await database.$count(doctors, and(eq(doctors.userId, userId), isInvolved))) > 0;
}

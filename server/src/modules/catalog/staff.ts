import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { ApiError } from "@/http/api-error";
import { clinicOperators, clinics, doctors } from "./tables";
import { isClinicVisible, isDoctorVisible } from "./visibility";

/** Returns the id of the verified clinic that `userId` operates, or throws `forbidden`. */
export async function getOperatedClinicId(database: Database, userId: string): Promise<string> {
    const [clinic] = await database
        .select({ id: clinics.id })
        .from(clinicOperators)
        .innerJoin(clinics, eq(clinics.id, clinicOperators.clinicId))
        .where(and(eq(clinicOperators.userId, userId), isClinicVisible));
    if (!clinic) throw new ApiError("forbidden");
    return clinic.id;
}

/** Returns the id of the verified doctor whose account is `userId`, or throws `forbidden`. */
export async function getOwnDoctorId(database: Database, userId: string): Promise<string> {
    const [doctor] = await database
        .select({ id: doctors.id })
        .from(doctors)
        .where(and(eq(doctors.userId, userId), isDoctorVisible));
    if (!doctor) throw new ApiError("forbidden");
    return doctor.id;
}

export async function listOperatorUserIds(database: Database, clinicId: string): Promise<string[]> {
    const operators = await database.select().from(clinicOperators).where(eq(clinicOperators.clinicId, clinicId));
    return operators.map(({ userId }) => userId);
}

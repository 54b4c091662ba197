import { and, arrayContains, arrayOverlaps, asc, desc, eq, exists, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { ApiError } from "@/http/api-error";
import { hasBlocked } from "@/modules/accounts/blocks";
import { clinicDoctors, clinics, doctors, type Category } from "@/modules/catalog/tables";
import { isClinicVisible, isDoctorVisible } from "@/modules/catalog/visibility";
import { isUnblocked } from "../participants";
import { conversations } from "../tables";

/**
 * Returns the verified doctor in `cityCode` with the fewest unanswered conversations. Doctors who cover all `areas`
 * come before those who cover some, and a doctor who covers none is never chosen.
 */
export async function selectLeastBusyDoctor(
    database: Database,
    { patientId, cityCode, areas }: { patientId: string; cityCode: string; areas: Category[] },
): Promise<string> {
    const clinicsInCity = database
        .select({ id: clinics.id })
        .from(clinicDoctors)
        .innerJoin(clinics, eq(clinics.id, clinicDoctors.clinicId))
        .where(and(eq(clinicDoctors.doctorId, doctors.id), eq(clinics.cityCode, cityCode), isClinicVisible));
    const unansweredCount = sql`(
        select count(*) from ${conversations}
        where ${conversations.doctorId} = ${doctors.id} and ${conversations.unansweredSince} is not null and ${isUnblocked}
    )`;
    const [doctor] = await database
        .select({ id: doctors.id })
        .from(doctors)
        .where(
            and(
                isDoctorVisible,
                arrayOverlaps(doctors.specialties, areas),
                exists(clinicsInCity),
                sql`not ${hasBlocked(patientId, doctors.userId)} and not ${hasBlocked(doctors.userId, patientId)}`,
            ),
        )
        .orderBy(desc(arrayContains(doctors.specialties, areas)), asc(unansweredCount), asc(doctors.id))
        .limit(1);
    if (!doctor) throw new ApiError("no_matching_doctor");
    return doctor.id;
}

import { sql } from "drizzle-orm";
import { selectText, type Locale } from "@/locales/locale";
import { clinicDoctors, clinics, doctors, type DoctorRow } from "@/modules/catalog/tables";
import { isClinicVisible, isDoctorVisible } from "@/modules/catalog/visibility";
import type { ConsultingDoctor } from "./schemas";

interface ClinicNames {
    name: string;
    nameEn: string | null;
}

type ConsultingDoctorRow = Pick<DoctorRow, "id" | "userId" | "name" | "nameEn" | "photoKey"> & {
    verified: boolean;
    clinic: ClinicNames | null;
};

export const consultingDoctorColumns = {
    id: doctors.id,
    userId: doctors.userId,
    name: doctors.name,
    nameEn: doctors.nameEn,
    photoKey: doctors.photoKey,
    verified: isDoctorVisible,
    clinic: sql<ClinicNames | null>`(
        select json_build_object('name', ${clinics.name}, 'nameEn', ${clinics.nameEn})
        from ${clinicDoctors} join ${clinics} on ${clinics.id} = ${clinicDoctors.clinicId}
        where ${clinicDoctors.doctorId} = ${doctors.id} and ${isClinicVisible}
        order by ${clinics.id} limit 1
    )`,
};

/** A doctor who is no longer listed keeps only their name. */
export function toConsultingDoctor(row: ConsultingDoctorRow, locale: Locale): ConsultingDoctor {
    const clinic = row.verified ? row.clinic : null;
    return {
        id: row.id,
        userId: row.userId,
        name: selectText(locale, row.name, row.nameEn),
        photoKey: row.verified ? row.photoKey : null,
        clinicName: clinic && selectText(locale, clinic.name, clinic.nameEn),
        verified: row.verified,
    };
}

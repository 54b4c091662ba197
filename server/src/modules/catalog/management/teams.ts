import { z } from "@hono/zod-openapi";
import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { idSchema, instantSchema } from "@/http/schemas";
import { selectText, type Locale } from "@/locales/locale";
import { clinicDoctors, clinics, doctors, type ClinicRow, type DoctorRow } from "../tables";
import { isClinicVisible, isDoctorVisible } from "../visibility";
import { clinicInvitations } from "./tables";

/** The other party of a membership: a doctor for a clinic, a clinic for a doctor. */
const teamPartySchema = z
    .object({ id: idSchema, name: z.string(), detail: z.string(), photoKey: idSchema.nullable() })
    .openapi("TeamParty");

export const teamSchema = z
    .object({
        members: z.array(teamPartySchema),
        invitations: z.array(z.object({ id: idSchema, createdAt: instantSchema, party: teamPartySchema })),
    })
    .openapi("Team");

type TeamParty = z.infer<typeof teamPartySchema>;

export type Team = z.infer<typeof teamSchema>;

function toDoctorParty(doctor: DoctorRow, locale: Locale): TeamParty {
    return {
        id: doctor.id,
        name: selectText(locale, doctor.name, doctor.nameEn),
        detail: selectText(locale, doctor.title, doctor.titleEn),
        photoKey: doctor.photoKey,
    };
}

function toClinicParty(clinic: ClinicRow, locale: Locale): TeamParty {
    return {
        id: clinic.id,
        name: selectText(locale, clinic.name, clinic.nameEn),
        detail: selectText(locale, clinic.address, clinic.addressEn),
        photoKey: clinic.photoKeys[0] ?? null,
    };
}

async function loadTeam(
    database: Database,
    conditions: { membership: SQL; invitation: SQL },
    toParty: (row: { clinic: ClinicRow; doctor: DoctorRow }) => TeamParty,
): Promise<Team> {
    const memberships = await database
        .select({ clinic: clinics, doctor: doctors })
        .from(clinicDoctors)
        .innerJoin(clinics, eq(clinics.id, clinicDoctors.clinicId))
        .innerJoin(doctors, eq(doctors.id, clinicDoctors.doctorId))
        .where(and(conditions.membership, isClinicVisible, isDoctorVisible))
        .orderBy(clinics.id, doctors.id);
    const invitations = await database
        .select({ id: clinicInvitations.id, createdAt: clinicInvitations.createdAt, clinic: clinics, doctor: doctors })
        .from(clinicInvitations)
        .innerJoin(clinics, eq(clinics.id, clinicInvitations.clinicId))
        .innerJoin(doctors, eq(doctors.id, clinicInvitations.doctorId))
        .where(and(conditions.invitation, isClinicVisible, isDoctorVisible))
        .orderBy(clinicInvitations.id);
    return {
        members: memberships.map(toParty),
        invitations: invitations.map((row) => ({
            id: row.id,
            createdAt: row.createdAt.toISOString(),
            party: toParty(row),
        })),
    };
}

export function getClinicTeam(database: Database, clinicId: string, locale: Locale): Promise<Team> {
    const conditions = {
        membership: eq(clinicDoctors.clinicId, clinicId),
        invitation: eq(clinicInvitations.clinicId, clinicId),
    };
    return loadTeam(database, conditions, ({ doctor }) => toDoctorParty(doctor, locale));
}

export function getDoctorClinics(database: Database, doctorId: string, locale: Locale): Promise<Team> {
    const conditions = {
        membership: eq(clinicDoctors.doctorId, doctorId),
        invitation: eq(clinicInvitations.doctorId, doctorId),
    };
    return loadTeam(database, conditions, ({ clinic }) => toClinicParty(clinic, locale));
}

import { z } from "@hono/zod-openapi";
import { and, eq, sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Database } from "@/database/client";
import { prepareVariants } from "@/database/prepare-variants";
import { idSchema, instantSchema } from "@/http/schemas";
import { selectText, type Locale } from "@/locales/locale";
import { clinicDoctors, clinics, doctors } from "../tables";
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

type Team = z.infer<typeof teamSchema>;

function toDoctorParty(doctor: PartyRow["doctor"], locale: Locale): TeamParty {
    return {
        id: doctor.id,
        name: selectText(locale, doctor.name, doctor.nameEn),
        detail: selectText(locale, doctor.title, doctor.titleEn),
        photoKey: doctor.photoKey,
    };
}

function toClinicParty(clinic: PartyRow["clinic"], locale: Locale): TeamParty {
    return {
        id: clinic.id,
        name: selectText(locale, clinic.name, clinic.nameEn),
        detail: selectText(locale, clinic.address, clinic.addressEn),
        photoKey: clinic.photoKeys[0] ?? null,
    };
}

/** The column that identifies the provider whose team is read. */
type OwnerColumn = "clinicId" | "doctorId";

const partyColumns = {
    doctor: {
        id: doctors.id,
        name: doctors.name,
        nameEn: doctors.nameEn,
        title: doctors.title,
        titleEn: doctors.titleEn,
        photoKey: doctors.photoKey,
    },
    clinic: {
        id: clinics.id,
        name: clinics.name,
        nameEn: clinics.nameEn,
        address: clinics.address,
        addressEn: clinics.addressEn,
        photoKeys: clinics.photoKeys,
    },
};

type PartyRow = SelectResultFields<typeof partyColumns>;

const getMembershipsQuery = prepareVariants("list_memberships", (database, ownerColumn: OwnerColumn, statementName) =>
    database
        .select(partyColumns)
        .from(clinicDoctors)
        .innerJoin(clinics, eq(clinics.id, clinicDoctors.clinicId))
        .innerJoin(doctors, eq(doctors.id, clinicDoctors.doctorId))
        .where(and(eq(clinicDoctors[ownerColumn], sql.placeholder("ownerId")), isClinicVisible, isDoctorVisible))
        .orderBy(clinics.id, doctors.id)
        .prepare(statementName),
);

const getInvitationsQuery = prepareVariants("list_invitations", (database, ownerColumn: OwnerColumn, statementName) =>
    database
        .select({ id: clinicInvitations.id, createdAt: clinicInvitations.createdAt, ...partyColumns })
        .from(clinicInvitations)
        .innerJoin(clinics, eq(clinics.id, clinicInvitations.clinicId))
        .innerJoin(doctors, eq(doctors.id, clinicInvitations.doctorId))
        .where(and(eq(clinicInvitations[ownerColumn], sql.placeholder("ownerId")), isClinicVisible, isDoctorVisible))
        .orderBy(clinicInvitations.id)
        .prepare(statementName),
);

async function loadTeam(
    database: Database,
    ownerColumn: OwnerColumn,
    ownerId: string,
    toParty: (row: PartyRow) => TeamParty,
): Promise<Team> {
    const memberships = await getMembershipsQuery(database, ownerColumn).execute({ ownerId });
    const invitations = await getInvitationsQuery(database, ownerColumn).execute({ ownerId });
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
    return loadTeam(database, "clinicId", clinicId, ({ doctor }) => toDoctorParty(doctor, locale));
}

export function getDoctorClinics(database: Database, doctorId: string, locale: Locale): Promise<Team> {
    return loadTeam(database, "doctorId", doctorId, ({ clinic }) => toClinicParty(clinic, locale));
}

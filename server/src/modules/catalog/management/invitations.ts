import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { toLocalizedText } from "@/locales/locale";
import { createNotification } from "@/modules/notifications/create-notification";
import { getOperatedClinicId, getOwnDoctorId, listOperatorUserIds } from "../staff";
import { clinicDoctors, doctors } from "../tables";
import { isDoctorVisible } from "../visibility";
import { lockOperatedClinic } from "./own-providers";
import { clinicInvitations } from "./tables";

/** Invites the verified doctor who holds `licenceNo`. Repeating an open invitation changes nothing. */
export function inviteDoctor({ database, clock }: Dependencies, userId: string, licenceNo: string): Promise<void> {
    const now = clock.now();
    return runTransaction(database, async (transaction) => {
        const clinic = await lockOperatedClinic(transaction, userId);
        const [doctor] = await transaction
            .select({ id: doctors.id, userId: doctors.userId })
            .from(doctors)
            .where(and(eq(doctors.licenceNo, licenceNo), isDoctorVisible));
        if (!doctor?.userId) throw new ApiError("doctor_licence_unknown");
        const isMembership = and(eq(clinicDoctors.clinicId, clinic.id), eq(clinicDoctors.doctorId, doctor.id));
        if ((await transaction.$count(clinicDoctors, isMembership)) > 0) throw new ApiError("doctor_already_member");

        const { rowCount } = await transaction
            .insert(clinicInvitations)
            .values({ clinicId: clinic.id, doctorId: doctor.id, createdAt: now })
            .onConflictDoNothing();
        if (rowCount === 0) return;
        await createNotification(
            transaction,
            {
                userId: doctor.userId,
                kind: "invitation_received",
                parameters: { clinic: toLocalizedText(clinic.name, clinic.nameEn) },
                link: { type: "invitations" },
            },
            now,
        );
    });
}

export async function cancelInvitation(database: Database, userId: string, invitationId: string): Promise<void> {
    const clinicId = await getOperatedClinicId(database, userId);
    requireRow(
        await database
            .delete(clinicInvitations)
            .where(and(eq(clinicInvitations.id, invitationId), eq(clinicInvitations.clinicId, clinicId)))
            .returning(),
    );
}

export function answerInvitation(
    { database, clock }: Dependencies,
    userId: string,
    { invitationId, answer }: { invitationId: string; answer: "accept" | "decline" },
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const doctorId = await getOwnDoctorId(transaction, userId);
        const { clinicId } = requireRow(
            await transaction
                .delete(clinicInvitations)
                .where(and(eq(clinicInvitations.id, invitationId), eq(clinicInvitations.doctorId, doctorId)))
                .returning(),
        );
        if (answer === "accept") {
            await transaction.insert(clinicDoctors).values({ clinicId, doctorId }).onConflictDoNothing();
        }
        const kind = answer === "accept" ? "invitation_accepted" : "invitation_declined";
        for (const operatorId of await listOperatorUserIds(transaction, clinicId)) {
            await createNotification(
                transaction,
                { userId: operatorId, kind, link: { type: "clinic_doctors" } },
                clock.now(),
            );
        }
    });
}

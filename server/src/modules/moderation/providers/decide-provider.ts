import type { Database } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import type { NotificationKind } from "@/locales";
import {
    approveIdentityChange,
    findIdentityChange,
    rejectIdentityChange,
} from "@/modules/catalog/management/identity-changes";
import {
    approveClinic,
    approveDoctor,
    lockClinic,
    lockDoctor,
    rejectClinic,
    rejectDoctor,
    setClinicCurated,
} from "@/modules/catalog/management/verification";
import { listOperatorUserIds } from "@/modules/catalog/staff";
import { restoreDoctorConversationAccess } from "@/modules/consultations/doctor-access";
import { enqueueDiaryIndexing } from "@/modules/diaries/search-index";
import { createNotification } from "@/modules/notifications/create-notification";
import { revokeClinic, revokeDoctor } from "@/use-cases/withdraw-provider";
import { assertNotOwnCase } from "../conflict-of-interest";
import { recordDecision } from "../decisions";
import type { ProviderDecision } from "./schemas";
import { assertSubmissionUnchanged, resolveVerificationAction, type VerificationAction } from "./verification-rules";

export interface ProviderDecisionRequest {
    reviewerId: string;
    providerId: string;
    input: ProviderDecision;
}

const NOTIFICATION_KINDS: Record<VerificationAction, NotificationKind> = {
    approve: "verification_approved",
    reject: "verification_rejected",
    revoke: "verification_revoked",
    reinstate: "verification_reinstated",
};

async function notifyApplicants(
    transaction: Database,
    userIds: (string | null)[],
    kind: NotificationKind,
    now: Date,
): Promise<void> {
    for (const userId of userIds) {
        if (userId) await createNotification(transaction, { userId, kind, link: { type: "application" } }, now);
    }
}

export function decideClinic(
    { database, clock }: Dependencies,
    { reviewerId, providerId, input }: ProviderDecisionRequest,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const clinic = await lockClinic(transaction, providerId);
        await assertNotOwnCase(transaction, reviewerId, { clinicId: clinic.id });
        const action = resolveVerificationAction(clinic, input);
        const reason = input.reason ?? null;
        const now = clock.now();

        let amount: number | undefined;
        if (action === "revoke") amount = await revokeClinic(transaction, clinic, reason, now);
        else if (action === "reject") await rejectClinic(transaction, clinic, reason);
        else await approveClinic(transaction, clinic, now);

        const subject = { subjectType: "clinic", subjectId: clinic.id } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action, amount, createdAt: now });
        const operatorIds = await listOperatorUserIds(transaction, clinic.id);
        await notifyApplicants(transaction, operatorIds, NOTIFICATION_KINDS[action], now);
    });
}

export function decideDoctor(
    { database, clock }: Dependencies,
    { reviewerId, providerId, input }: ProviderDecisionRequest,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const doctor = await lockDoctor(transaction, providerId);
        await assertNotOwnCase(transaction, reviewerId, { userId: doctor.userId });
        const action = resolveVerificationAction(doctor, input);
        const reason = input.reason ?? null;
        const now = clock.now();

        let amount: number | undefined;
        if (action === "revoke") amount = await revokeDoctor(transaction, doctor, reason, now);
        else if (action === "reject") await rejectDoctor(transaction, doctor, reason);
        else {
            await approveDoctor(transaction, doctor, now);
            await restoreDoctorConversationAccess(transaction, doctor.id);
        }

        const subject = { subjectType: "doctor", subjectId: doctor.id } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action, amount, createdAt: now });
        await notifyApplicants(transaction, [doctor.userId], NOTIFICATION_KINDS[action], now);
    });
}

/** Decides a verified doctor's new name or licence. A rejection leaves the doctor verified. */
export function decideIdentityChange(
    { database, clock }: Dependencies,
    { reviewerId, providerId, input }: ProviderDecisionRequest,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const doctor = await lockDoctor(transaction, providerId);
        await assertNotOwnCase(transaction, reviewerId, { userId: doctor.userId });
        const change = await findIdentityChange(transaction, doctor.id);
        if (change?.state !== "pending") throw new ApiError("already_decided");
        assertSubmissionUnchanged(change.submittedAt, input);
        const isApproved = input.decision === "approve";
        const now = clock.now();

        if (isApproved) {
            await approveIdentityChange(transaction, doctor.id);
            await enqueueDiaryIndexing(transaction, "doctorId", doctor.id);
        } else {
            await rejectIdentityChange(transaction, doctor.id, input.reason ?? "");
        }

        const subject = { subjectType: "doctor", subjectId: doctor.id } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action: input.decision, createdAt: now });
        const kind = isApproved ? "identity_change_approved" : "identity_change_rejected";
        await notifyApplicants(transaction, [doctor.userId], kind, now);
    });
}

export function curateClinic(
    { database, clock }: Dependencies,
    { reviewerId, clinicId, curated }: { reviewerId: string; clinicId: string; curated: boolean },
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const clinic = await lockClinic(transaction, clinicId);
        await assertNotOwnCase(transaction, reviewerId, { clinicId });
        if (clinic.curated === curated) return;
        if (curated && clinic.verification !== "verified") throw new ApiError("curation_requires_verification");
        await setClinicCurated(transaction, clinicId, curated);
        await recordDecision(transaction, {
            reviewerId,
            subjectType: "clinic",
            subjectId: clinicId,
            action: curated ? "curate" : "uncurate",
            createdAt: clock.now(),
        });
    });
}

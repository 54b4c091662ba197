import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import type { NotificationKind } from "@/locales";
import {
    approveClinic,
    approveDoctor,
    lockClinic,
    lockDoctor,
    rejectClinic,
    rejectDoctor,
} from "@/modules/catalog/management/verification";
import { listOperatorUserIds } from "@/modules/catalog/staff";
import type { ClinicRow, DoctorRow } from "@/modules/catalog/tables";
import { restoreDoctorConversationAccess } from "@/modules/consultations/doctor-access";
import { revokeClinic, revokeDoctor } from "@/use-cases/withdraw-provider";
import { recordDecision } from "../decisions";
import { notifyApplicants } from "./notify-applicants";
import type { ProviderDecision, ProviderType } from "./schemas";
import { resolveVerificationAction, type VerificationAction } from "./verification-rules";

export interface ProviderDecisionRequest {
    reviewerId: string;
    providerId: string;
    input: ProviderDecision;
}

/** The steps of a decision that differ between a clinic and a doctor. */
interface ProviderOperations<Row> {
    subjectType: ProviderType;
    lock(transaction: Transaction, providerId: string): Promise<Row>;
    listUserIds(transaction: Transaction, provider: Row): Promise<string[]>;
    approve(transaction: Transaction, provider: Row, now: Date): Promise<unknown>;
    reject(transaction: Transaction, provider: Row, reason: string | null): Promise<unknown>;
    /** Returns the sum refunded. */
    revoke(transaction: Transaction, provider: Row, reason: string | null, now: Date): Promise<number>;
}

const CLINIC_OPERATIONS: ProviderOperations<ClinicRow> = {
    subjectType: "clinic",
    lock: lockClinic,
    listUserIds: (transaction, clinic) => listOperatorUserIds(transaction, clinic.id),
    approve: approveClinic,
    reject: rejectClinic,
    revoke: revokeClinic,
};

const DOCTOR_OPERATIONS: ProviderOperations<DoctorRow> = {
    subjectType: "doctor",
    lock: lockDoctor,
    listUserIds: async (_transaction, doctor) => (doctor.userId ? [doctor.userId] : []),
    async approve(transaction, doctor, now) {
        await approveDoctor(transaction, doctor, now);
        await restoreDoctorConversationAccess(transaction, doctor.id);
    },
    reject: rejectDoctor,
    revoke: revokeDoctor,
};

const NOTIFICATION_KINDS: Record<VerificationAction, NotificationKind> = {
    approve: "verification_approved",
    reject: "verification_rejected",
    revoke: "verification_revoked",
    reinstate: "verification_reinstated",
};

function decideProvider<Row extends ClinicRow | DoctorRow>(
    { database, clock }: Dependencies,
    operations: ProviderOperations<Row>,
    { reviewerId, providerId, input }: ProviderDecisionRequest,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const provider = await operations.lock(transaction, providerId);
        const userIds = await operations.listUserIds(transaction, provider);
        if (userIds.includes(reviewerId)) throw new ApiError("own_case");
        const action = resolveVerificationAction(provider, input);
        const reason = input.reason ?? null;
        const now = clock.now();

        let amount: number | undefined;
        if (action === "revoke") amount = await operations.revoke(transaction, provider, reason, now);
        else if (action === "reject") await operations.reject(transaction, provider, reason);
        else await operations.approve(transaction, provider, now);

        const subject = { subjectType: operations.subjectType, subjectId: providerId };
        await recordDecision(transaction, { reviewerId, ...subject, action, amount, createdAt: now });
        await notifyApplicants(transaction, userIds, NOTIFICATION_KINDS[action], now);
    });
}

export function decideClinic(dependencies: Dependencies, request: ProviderDecisionRequest): Promise<void> {
    return decideProvider(dependencies, CLINIC_OPERATIONS, request);
}

export function decideDoctor(dependencies: Dependencies, request: ProviderDecisionRequest): Promise<void> {
    return decideProvider(dependencies, DOCTOR_OPERATIONS, request);
}

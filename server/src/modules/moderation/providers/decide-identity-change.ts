import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import {
    approveIdentityChange,
    findIdentityChange,
    rejectIdentityChange,
} from "@/modules/catalog/management/identity-changes";
import { lockDoctor } from "@/modules/catalog/management/verification";
import { enqueueDiaryIndexing } from "@/modules/diaries/search-index";
import { assertNotOwnCase } from "../conflict-of-interest";
import { recordDecision } from "../decisions";
import type { ProviderDecisionRequest } from "./decide-provider";
import { notifyApplicants } from "./notify-applicants";
import { assertSubmissionUnchanged } from "./verification-rules";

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
        await notifyApplicants(transaction, doctor.userId ? [doctor.userId] : [], kind, now);
    });
}

import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { approveClaim, lockClaim, rejectClaim, startClaimReview } from "@/modules/orders/claims/claim-decisions";
import { isClaimOpen } from "@/modules/orders/rules";
import { assertNotOwnCase } from "../conflict-of-interest";
import { recordDecision, type Decision } from "../decisions";

interface ClaimReview {
    reviewerId: string;
    claimId: string;
}

export function openClaim({ database, clock }: Dependencies, { reviewerId, claimId }: ClaimReview): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const { order } = await lockClaim(transaction, claimId);
        await assertNotOwnCase(transaction, reviewerId, order);
        await startClaimReview(transaction, claimId, clock.now());
    });
}

export function decideClaim(
    { database, clock }: Dependencies,
    { reviewerId, claimId }: ClaimReview,
    input: Decision,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const lockedClaim = await lockClaim(transaction, claimId);
        await assertNotOwnCase(transaction, reviewerId, lockedClaim.order);
        if (!isClaimOpen(lockedClaim.claim)) throw new ApiError("already_decided");
        const now = clock.now();
        await startClaimReview(transaction, claimId, now);

        let amount: number | undefined;
        if (input.decision === "approve") amount = await approveClaim(transaction, lockedClaim, input, now);
        else await rejectClaim(transaction, lockedClaim, input.reason, now);

        const subject = { subjectType: "claim", subjectId: claimId } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action: input.decision, amount, createdAt: now });
    });
}

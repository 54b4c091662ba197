import { ApiError } from "@/http/api-error";
import type { ClinicRow } from "@/modules/catalog/tables";
import type { ProviderDecision } from "./schemas";

export type VerificationAction = "approve" | "reject" | "revoke" | "reinstate";

type VerificationState = Pick<ClinicRow, "verification" | "verifiedAt" | "submittedAt">;

export function assertSubmissionUnchanged(submittedAt: Date, { expectedSubmittedAt }: ProviderDecision): void {
    if (expectedSubmittedAt && Date.parse(expectedSubmittedAt) !== submittedAt.getTime()) {
        throw new ApiError("application_changed");
    }
}

/** Returns what `input` means for a provider in its current state, or throws if that state was already decided. */
export function resolveVerificationAction(provider: VerificationState, input: ProviderDecision): VerificationAction {
    const { verification, verifiedAt, submittedAt } = provider;
    const { decision, expectedVerification = verification } = input;
    if (expectedVerification !== verification) throw new ApiError("already_decided");
    if (verification === "pending") {
        assertSubmissionUnchanged(submittedAt, input);
        return decision;
    }
    if (verification === "verified" && decision === "reject") return "revoke";
    if (verification === "rejected" && decision === "approve" && verifiedAt) {
        assertSubmissionUnchanged(submittedAt, input);
        return "reinstate";
    }
    throw new ApiError("already_decided");
}

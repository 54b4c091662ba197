import type { OwnClinic } from "@/types/providers";

type VerificationFields = Pick<OwnClinic, "verification" | "verifiedAt">;

export type ProviderStatus = VerificationFields["verification"] | "revoked";

/** The API stores a revocation as the rejection of a provider that has a `verifiedAt`. */
export function getProviderStatus({ verification, verifiedAt }: VerificationFields): ProviderStatus {
    return verification === "rejected" && verifiedAt ? "revoked" : verification;
}

import type { ReviewProvider } from "@/types/review";

export type ProviderStatus = ReviewProvider["verification"] | "revoked";

export function getProviderStatus({ verification, verifiedAt }: ReviewProvider): ProviderStatus {
    return verification === "rejected" && verifiedAt ? "revoked" : verification;
}

export function getIdentityChange(
    provider: ReviewProvider,
): Extract<ReviewProvider, { type: "doctor" }>["identityChange"] {
    return provider.type === "doctor" ? provider.identityChange : null;
}

export function isAwaitingReview(provider: ReviewProvider): boolean {
    return provider.verification === "pending" || getIdentityChange(provider) !== null;
}

import type { ReviewProvider } from "@/types/review";

export function getIdentityChange(
    provider: ReviewProvider,
): Extract<ReviewProvider, { type: "doctor" }>["identityChange"] {
    return provider.type === "doctor" ? provider.identityChange : null;
}

export function isAwaitingReview(provider: ReviewProvider): boolean {
    return provider.verification === "pending" || getIdentityChange(provider) !== null;
}

import type { ClaimInput } from "@/modules/orders/claims/schemas";
import type { Decision } from "@/modules/moderation/decisions";
import type { ApiClient } from "../support/api-client";
import { createReviewer } from "./accounts";
import { createBookedOrder, createRedeemedOrder } from "./orders";

/** Sends POST /claims for ¥2,000, unless `overrides` says otherwise. */
export function postClaim(client: ApiClient, orderId: string, overrides: Partial<ClaimInput> = {}) {
    const input = { orderId, reason: "poor_result", description: "The creases are uneven.", amount: 200_000 };
    return client.post("/claims", { ...input, photos: [], ...overrides });
}

/** Creates a submitted ¥2,000 claim on a redeemed ¥6,800 order. */
export async function createCompensationClaim(options: Parameters<typeof createRedeemedOrder>[0] = {}) {
    const fixture = await createRedeemedOrder(options);
    const { body: claim } = await postClaim(fixture.buyerClient, fixture.order.id);
    return { ...fixture, claim };
}

/** Creates a refund claim on a ¥6,800 order that is booked 10 hours ahead. */
export async function createRefundClaim() {
    const fixture = await createBookedOrder({ hoursAhead: 10, isConfirmed: true });
    const { body: order } = await fixture.buyerClient.post(`/orders/${fixture.order.id}/refund`, { reason: "illness" });
    return { ...fixture, order, claim: order.claims[0] };
}

/** Decides the claim as a new reviewer. */
export async function postClaimDecision(claimId: string, decision: Decision) {
    const { client } = await createReviewer();
    return client.post(`/review/claims/${claimId}/decision`, decision);
}

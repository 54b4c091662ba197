import { describe, expect, it } from "vitest";
import { setUserRole } from "@/modules/accounts/users";
import { MINUTE_MS } from "@/utils/time";
import { createReviewer } from "../factories/accounts";
import { createCompensationClaim, createRefundClaim, postClaim, postClaimDecision } from "../factories/claims";
import { listNotificationKinds } from "../factories/notification-kinds";
import { createRedeemedOrder, reloadOrder } from "../factories/orders";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

const APPROVAL = { decision: "approve" } as const;
const REJECTION = { decision: "reject", reason: "The photos show normal swelling." } as const;

describe("the claim queue", () => {
    it("lists open claims oldest first", async () => {
        const { claim: olderClaim } = await createCompensationClaim();
        const { claim: decidedClaim } = await createCompensationClaim();
        await postClaimDecision(decidedClaim.id, REJECTION);
        dependencies.clock.advance(MINUTE_MS);
        const { claim: newerClaim } = await createRefundClaim();
        const { client } = await createReviewer();

        expect((await client.get("/review/claims")).body.items).toMatchObject([
            { id: olderClaim.id },
            { id: newerClaim.id },
        ]);
    });

    it("moves a claim to reviewing when a reviewer opens it", async () => {
        const { claim } = await createCompensationClaim();
        const { client } = await createReviewer();

        expect((await client.post(`/review/claims/${claim.id}/open`)).body.state).toBe("reviewing");
    });

    it("leaves a decided claim unchanged when it is opened", async () => {
        const { claim } = await createCompensationClaim();
        await postClaimDecision(claim.id, REJECTION);
        const { client } = await createReviewer();

        expect((await client.post(`/review/claims/${claim.id}/open`)).body.state).toBe("rejected");
    });

    it("shows the order's earlier claims as evidence", async () => {
        const { claim: firstClaim, order, buyerClient } = await createCompensationClaim();
        await postClaimDecision(firstClaim.id, REJECTION);
        const { body: secondClaim } = await postClaim(buyerClient, order.id);
        const { client } = await createReviewer();

        const response = await client.get(`/review/claims/${secondClaim.id}`);

        expect(response.body.otherClaims).toMatchObject([{ id: firstClaim.id, decisionReason: REJECTION.reason }]);
    });
});

describe("a compensation decision", () => {
    it("reserves the amount before the transfer runs", async () => {
        const { claim, order } = await createCompensationClaim();

        const response = await postClaimDecision(claim.id, APPROVAL);

        expect(response.body).toMatchObject({ state: "approved", transferState: "pending" });
        expect(await reloadOrder(order.id)).toMatchObject({ state: "redeemed", compensated: 200_000 });
    });

    it("passes through every state on the way to paid", async () => {
        const { claim, buyerClient } = await createCompensationClaim();
        await postClaimDecision(claim.id, APPROVAL);

        await runQueuedJobs();

        expect((await buyerClient.get(`/claims/${claim.id}`)).body.timeline).toMatchObject([
            { state: "submitted" },
            { state: "reviewing" },
            { state: "approved" },
            { state: "paid" },
        ]);
    });

    it("transfers a lower amount that the reviewer sets", async () => {
        const { claim } = await createCompensationClaim();
        await postClaimDecision(claim.id, { ...APPROVAL, amount: 50_000 });

        await runQueuedJobs();

        expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([50_000]);
    });

    it.each([
        [0, "claim_amount_required"],
        [200_001, "claim_amount_exceeds_request"],
        [680_001, "claim_amount_exceeds_paid"],
    ])("refuses the amount %i with %s", async (amount, expectedCode) => {
        const { claim } = await createCompensationClaim();

        expect((await postClaimDecision(claim.id, { ...APPROVAL, amount })).body.code).toBe(expectedCode);
    });

    it("requires a reason for a rejection", async () => {
        const { claim } = await createCompensationClaim();

        const response = await postClaimDecision(claim.id, { decision: "reject", reason: "  " });

        expect(response.body.code).toBe("reason_required");
    });

    it("shows the reason of a rejection to the buyer", async () => {
        const { claim, buyerClient } = await createCompensationClaim();

        await postClaimDecision(claim.id, REJECTION);

        const response = await buyerClient.get(`/claims/${claim.id}`);
        expect(response.body).toMatchObject({ state: "rejected", decisionReason: REJECTION.reason, amount: null });
    });

    it("notifies the buyer", async () => {
        const { claim, buyer } = await createCompensationClaim();

        await postClaimDecision(claim.id, APPROVAL);

        expect(await listNotificationKinds(buyer.id)).toContain("compensation_claim_approved");
    });

    it("tells the second of two simultaneous reviewers, and reserves once", async () => {
        const { claim, order } = await createCompensationClaim();

        const responses = await Promise.all([
            postClaimDecision(claim.id, APPROVAL),
            postClaimDecision(claim.id, APPROVAL),
        ]);

        expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual(["already_decided", "approved"]);
        expect((await reloadOrder(order.id)).compensated).toBe(200_000);
    });

    it.each([
        ["buyer", "buyerClient"],
        ["operator", "operatorClient"],
        ["doctorUser", "doctorClient"],
    ] as const)("refuses a reviewer who is the order's %s", async (userKey, clientKey) => {
        const fixture = await createCompensationClaim();
        await setUserRole(database, fixture[userKey].id, "reviewer");

        const response = await fixture[clientKey].post(`/review/claims/${fixture.claim.id}/decision`, APPROVAL);

        expect(response.body.code).toBe("own_case");
    });
});

describe("a refund decision", () => {
    it("refunds the order and voids its policy on approval", async () => {
        const { claim, order } = await createRefundClaim();

        await postClaimDecision(claim.id, APPROVAL);

        expect(await reloadOrder(order.id)).toMatchObject({
            state: "refunded",
            refunded: 680_000,
            insurancePolicy: { state: "void" },
        });
    });

    it("refunds only what compensation has left", async () => {
        const { claim, order, buyerClient } = await createCompensationClaim();
        await postClaimDecision(claim.id, APPROVAL);
        const { body: frozenOrder } = await buyerClient.post(`/orders/${order.id}/refund`);

        const response = await postClaimDecision(frozenOrder.claims[1].id, APPROVAL);

        expect(response.body.amount).toBe(480_000);
    });

    it("refuses a partial amount", async () => {
        const { claim } = await createRefundClaim();

        expect((await postClaimDecision(claim.id, { ...APPROVAL, amount: 100 })).body.code).toBe("refund_amount_fixed");
    });

    it("restores the booking on rejection", async () => {
        const { claim, order } = await createRefundClaim();

        await postClaimDecision(claim.id, REJECTION);

        expect(await reloadOrder(order.id)).toMatchObject({ state: "booked", bookingAt: order.bookingAt });
    });

    it("cancels the order of a deleted account on rejection, and stores no reason", async () => {
        const { claim, buyerClient } = await createRefundClaim();
        await buyerClient.delete("/me");

        const response = await postClaimDecision(claim.id, REJECTION);

        expect(response.body).toMatchObject({ decisionReason: null, order: { state: "cancelled" } });
    });

    it("restores a redeemed order on rejection", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        const { body: frozenOrder } = await buyerClient.post(`/orders/${order.id}/refund`);

        await postClaimDecision(frozenOrder.claims[0].id, REJECTION);

        expect((await reloadOrder(order.id)).state).toBe("redeemed");
    });
});

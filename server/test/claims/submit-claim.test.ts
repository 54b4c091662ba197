import { describe, expect, it } from "vitest";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { createReviewer, createUser } from "../factories/accounts";
import { createCompensationClaim, createRefundClaim, postClaim, postClaimDecision } from "../factories/claims";
import { createPaidOrder, createRedeemedOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { createSession } from "@/modules/accounts/sessions";
import { createApiClient } from "../support/api-client";
import { dependencies } from "../support/test-server";

async function postClaimAfter(elapsedMs: number) {
    const { order, buyer } = await createRedeemedOrder();
    dependencies.clock.advance(elapsedMs);
    return postClaim(createApiClient(await createSession(dependencies, buyer.id)), order.id);
}

describe("POST /claims", () => {
    it("files a submitted compensation claim on a redeemed order", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        const response = await postClaim(buyerClient, order.id);

        expect(response.body).toMatchObject({ type: "compensation", state: "submitted", amount: 200_000 });
    });

    it("refuses an order that was not redeemed", async () => {
        const { order, buyerClient } = await createPaidOrder();

        expect((await postClaim(buyerClient, order.id)).body.code).toBe("compensation_requires_redemption");
    });

    it("accepts a claim exactly 90 days after redemption", async () => {
        expect((await postClaimAfter(90 * DAY_MS)).status).toBe(200);
    });

    it("refuses a claim 1 ms past the 90 days", async () => {
        expect((await postClaimAfter(90 * DAY_MS + 1)).body.code).toBe("compensation_period_ended");
    });

    it("accepts the whole amount paid", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        expect((await postClaim(buyerClient, order.id, { amount: order.paid })).status).toBe(200);
    });

    it("caps a deposit order at the deposit and names the limit", async () => {
        const { order, buyerClient } = await createRedeemedOrder({ paymentOption: "deposit" });

        const response = await postClaim(buyerClient, order.id, { amount: 100_001 });

        expect(response.body).toEqual({
            code: "claim_amount_exceeds_paid",
            message: expect.stringContaining("¥1,000"),
        });
    });

    it("deducts earlier compensation from the cap", async () => {
        const { order, buyerClient, claim } = await createCompensationClaim();
        await postClaimDecision(claim.id, { decision: "approve" });

        const response = await postClaim(buyerClient, order.id, { amount: 480_001 });

        expect(response.body.message).toContain("¥4,800");
    });

    it.each([0, -1, 10.5])("refuses the amount %s", async (amount) => {
        const { order, buyerClient } = await createRedeemedOrder();

        expect((await postClaim(buyerClient, order.id, { amount })).status).toBe(400);
    });

    it("files one of two simultaneous claims", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        const responses = await Promise.all([postClaim(buyerClient, order.id), postClaim(buyerClient, order.id)]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it("refuses a claim while a refund is under review", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        await buyerClient.post(`/orders/${order.id}/refund`);

        expect((await postClaim(buyerClient, order.id)).status).toBe(409);
    });

    it("answers 404 for another buyer's order", async () => {
        const { order } = await createRedeemedOrder();
        const { client } = await createUser();

        expect((await postClaim(client, order.id)).status).toBe(404);
    });

    it("serves the photos to reviewers and not to the clinic", async () => {
        const { order, buyer, buyerClient, operatorClient } = await createRedeemedOrder();
        const { client: reviewerClient } = await createReviewer();
        const photoKey = await createPhoto(buyer.id);
        await postClaim(buyerClient, order.id, { photos: [photoKey] });

        expect((await reviewerClient.get(`/media/${photoKey}`)).status).toBe(200);
        expect((await operatorClient.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("files nothing when a photo belongs to another user", async () => {
        const { order, buyerClient, operator } = await createRedeemedOrder();

        await postClaim(buyerClient, order.id, { photos: [await createPhoto(operator.id)] });

        expect((await buyerClient.get("/claims")).body.items).toEqual([]);
    });
});

describe("GET /claims", () => {
    it("pages through the buyer's own claims, newest first", async () => {
        const buyerFixture = await createUser();
        const { claim: olderClaim } = await createCompensationClaim({ buyerFixture });
        await createCompensationClaim();
        dependencies.clock.advance(MINUTE_MS);
        const { claim: newerClaim } = await createCompensationClaim({ buyerFixture });

        const { body: firstPage } = await buyerFixture.client.get("/claims?limit=1");
        const { body: secondPage } = await buyerFixture.client.get(`/claims?limit=1&cursor=${firstPage.nextCursor}`);

        expect(firstPage.items).toMatchObject([{ id: newerClaim.id }]);
        expect(secondPage).toMatchObject({ items: [{ id: olderClaim.id }], nextCursor: null });
    });

    it("includes reviewed refunds", async () => {
        const { buyerClient } = await createRefundClaim();

        expect((await buyerClient.get("/claims")).body.items).toMatchObject([{ type: "refund", state: "reviewing" }]);
    });
});

describe("GET /claims/:id", () => {
    it("answers 404 for another buyer's claim", async () => {
        const { claim } = await createCompensationClaim();
        const { client } = await createUser();

        expect((await client.get(`/claims/${claim.id}`)).status).toBe(404);
    });
});

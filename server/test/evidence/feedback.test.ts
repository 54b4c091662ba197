import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { clinicDoctors, clinicOperators, clinics } from "@/modules/catalog/tables";
import type { FeedbackInput } from "@/modules/orders/feedback/schemas";
import { orders } from "@/modules/orders/tables";
import { createReviewer, createUser } from "../factories/accounts";
import { createDoctor, createListing } from "../factories/catalog";
import { createPaidOrder, createRedeemedOrder } from "../factories/orders";
import { guestClient } from "../support/api-client";
import { BEIJING, database, SHANGHAI } from "../support/test-server";

/** Creates one ¥6,800 listing, and for each answer a redeemed order with that answer. */
async function submitAnswers(answers: Partial<FeedbackInput>[]) {
    const listingFixture = await createListing();
    for (const feedback of answers) {
        const { order, buyerClient } = await createRedeemedOrder({ listingFixture });
        await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 5, ...feedback });
    }
    return listingFixture;
}

function submitPrices(pricesInYuan: number[]) {
    return submitAnswers(pricesInYuan.map((yuan) => ({ finalPrice: yuan * 100 })));
}

async function getClinic(clinicId: string) {
    return (await guestClient.get(`/clinics/${clinicId}`)).body;
}

async function getPaidPrices(treatmentId: string, cityCode = SHANGHAI) {
    return (await guestClient.get(`/treatments/${treatmentId}/paid-prices?cityCode=${cityCode}`)).body;
}

describe("POST /orders/:id/feedback", () => {
    it("returns the order with the answer", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        const feedback = { rating: 4, finalPrice: 700_000, doctorMatched: true };

        const response = await buyerClient.post(`/orders/${order.id}/feedback`, feedback);

        expect(response.body.feedback).toEqual(feedback);
    });

    it("replaces the earlier answer in the clinic's rating", async () => {
        const { order, clinic, buyerClient } = await createRedeemedOrder();
        await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 5 });

        await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 2 });

        expect(await getClinic(clinic.id)).toMatchObject({ rating: 2, ratingCount: 1 });
    });

    it("counts simultaneous submissions for one order once", async () => {
        const { order, clinic, buyerClient } = await createRedeemedOrder();

        await Promise.all([1, 2, 3, 4].map(() => buyerClient.post(`/orders/${order.id}/feedback`, { rating: 3 })));

        expect(await getClinic(clinic.id)).toMatchObject({ rating: 3, ratingCount: 1 });
    });

    it("refuses an order that is not redeemed", async () => {
        const { order, buyerClient } = await createPaidOrder();

        const response = await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 5 });

        expect(response.body.code).toBe("feedback_before_visit");
    });

    it("answers 404 for another user's order", async () => {
        const { order } = await createRedeemedOrder();
        const { client } = await createUser();

        expect((await client.post(`/orders/${order.id}/feedback`, { rating: 1 })).status).toBe(404);
    });

    it("refuses an operator of the clinic", async () => {
        const { order, clinic, buyer, buyerClient } = await createRedeemedOrder();
        await database.insert(clinicOperators).values({ clinicId: clinic.id, userId: buyer.id });

        const response = await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 5 });

        expect(response.body.code).toBe("feedback_own_clinic");
    });

    it.each([
        { isMember: true, expectedStatus: 403 },
        { isMember: false, expectedStatus: 200 },
    ])("answers $expectedStatus to a doctor whose membership is $isMember", async ({ isMember, expectedStatus }) => {
        const { order, clinic } = await createRedeemedOrder();
        const { doctor, doctorUser, doctorClient } = await createDoctor();
        await database.update(orders).set({ userId: doctorUser.id }).where(eq(orders.id, order.id));
        if (isMember) await database.insert(clinicDoctors).values({ clinicId: clinic.id, doctorId: doctor.id });

        expect((await doctorClient.post(`/orders/${order.id}/feedback`, { rating: 5 })).status).toBe(expectedStatus);
    });

    it.each([
        { finalPrice: 135_999, expectedStatus: 400 },
        { finalPrice: 136_000, expectedStatus: 200 },
        { finalPrice: 3_400_000, expectedStatus: 200 },
        { finalPrice: 3_400_001, expectedStatus: 400 },
    ])("answers $expectedStatus for $finalPrice fen on a ¥6,800 order", async ({ finalPrice, expectedStatus }) => {
        const { order, buyerClient } = await createRedeemedOrder();

        const response = await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 3, finalPrice });

        expect(response.status).toBe(expectedStatus);
    });

    it("accepts a tenfold bill after a bait price", async () => {
        const { order, buyerClient } = await createRedeemedOrder({ priceCny: 98_000, depositCny: 0 });

        const response = await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 1, finalPrice: 980_000 });

        expect(response.status).toBe(200);
    });

    it("keeps the answer after a refund", async () => {
        const { order, clinic, buyerClient } = await createRedeemedOrder();
        await buyerClient.post(`/orders/${order.id}/feedback`, { rating: 1 });
        const refund = await buyerClient.post(`/orders/${order.id}/refund`, { reason: "other" });
        const reviewer = await createReviewer();

        await reviewer.client.post(`/review/claims/${refund.body.claims[0].id}/decision`, { decision: "approve" });

        expect((await buyerClient.get(`/orders/${order.id}`)).body.state).toBe("refunded");
        expect(await getClinic(clinic.id)).toMatchObject({ rating: 1, ratingCount: 1 });
    });
});

describe("clinic figures", () => {
    const FOUR_ANSWERS = [
        { rating: 5, finalPrice: 680_000, doctorMatched: true },
        { rating: 4, finalPrice: 600_000, doctorMatched: true },
        { rating: 2, finalPrice: 680_001, doctorMatched: true },
        { rating: 1, finalPrice: 900_000, doctorMatched: false },
    ];

    it("withholds both match rates when only four of five ratings answer those questions", async () => {
        const { clinic } = await submitAnswers([...FOUR_ANSWERS, { rating: 5 }]);

        const expectedFigures = { rating: 3.4, ratingCount: 5, priceMatchRate: null, doctorMatchRate: null };
        expect(await getClinic(clinic.id)).toMatchObject(expectedFigures);
    });

    it("shows both match rates from the fifth answer", async () => {
        const { clinic } = await submitAnswers([...FOUR_ANSWERS, { finalPrice: 680_000, doctorMatched: true }]);

        expect(await getClinic(clinic.id)).toMatchObject({
            priceMatchRate: { matchCount: 3, sampleCount: 5 },
            doctorMatchRate: { matchCount: 4, sampleCount: 5 },
        });
    });
});

describe("GET /treatments/:id/paid-prices", () => {
    it("discloses only the count of four reports", async () => {
        const { treatment } = await submitPrices([6000, 6800, 7000, 9000]);

        const expectedFigures = {
            sampleCount: 4,
            median: null,
            lowerQuartile: null,
            upperQuartile: null,
            histogram: [],
        };
        expect(await getPaidPrices(treatment.id)).toMatchObject(expectedFigures);
    });

    it("gives the quartiles and histogram of five reports", async () => {
        const { treatment } = await submitPrices([9000, 6000, 7000, 6800, 10_900]);

        expect(await getPaidPrices(treatment.id)).toMatchObject({
            sampleCount: 5,
            lowerQuartile: 680_000,
            median: 700_000,
            upperQuartile: 900_000,
            histogram: [
                { from: 600_000, to: 700_000, count: 2 },
                { from: 700_000, to: 800_000, count: 1 },
                { from: 800_000, to: 900_000, count: 0 },
                { from: 900_000, to: 1_000_000, count: 1 },
                { from: 1_000_000, to: 1_100_000, count: 1 },
            ],
        });
    });

    it("interpolates the quartiles of an even count", async () => {
        const { treatment } = await submitPrices([5000, 6000, 7000, 8000, 9000, 10_000]);

        const expectedFigures = { lowerQuartile: 625_000, median: 750_000, upperQuartile: 875_000 };
        expect(await getPaidPrices(treatment.id)).toMatchObject(expectedFigures);
    });

    it("puts identical reports in one bin", async () => {
        const { treatment } = await submitPrices([6800, 6800, 6800, 6800, 6800]);

        expect((await getPaidPrices(treatment.id)).histogram).toEqual([{ from: 680_000, to: 685_000, count: 5 }]);
    });

    it("counts no report from another city", async () => {
        const { treatment } = await submitPrices([6800]);

        expect((await getPaidPrices(treatment.id, BEIJING)).sampleCount).toBe(0);
    });

    it("counts no report from a clinic that lost its verification", async () => {
        const { treatment } = await submitPrices([6800]);
        await database.update(clinics).set({ verification: "rejected" });

        expect((await getPaidPrices(treatment.id)).sampleCount).toBe(0);
    });

    it("answers 404 for an unknown treatment", async () => {
        expect((await guestClient.get(`/treatments/${crypto.randomUUID()}/paid-prices`)).status).toBe(404);
    });
});

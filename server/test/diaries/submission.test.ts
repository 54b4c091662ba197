import { describe, expect, it } from "vitest";
import { diaries } from "@/modules/diaries/tables";
import { createReviewer, createUser } from "../factories/accounts";
import { createClinic, createListing, createTreatment } from "../factories/catalog";
import { buildEntry, submitDiary, type EntryFields } from "../factories/diaries";
import { createPaidOrder, createRedeemedOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { database } from "../support/test-server";

async function submitEntries(entries: EntryFields[]) {
    const { client } = await createUser();
    return submitDiary(client, { treatmentId: (await createTreatment()).id, entries: entries.map(buildEntry) });
}

describe("POST /diaries", () => {
    it("saves a diary of a redeemed order as pending and verified", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        const response = await submitDiary(buyerClient, { orderId: order.id });

        expect(response.body).toMatchObject({ status: "pending", verified: true, orderId: order.id });
    });

    it("takes the treatment, clinic and doctor from the order", async () => {
        const { order, buyerClient, treatment, clinic, doctor } = await createRedeemedOrder();
        const otherTreatment = await createTreatment();

        const response = await submitDiary(buyerClient, { orderId: order.id, treatmentId: otherTreatment.id });

        expect(response.body).toMatchObject({ treatmentId: treatment.id, clinicId: clinic.id, doctorId: doctor.id });
    });

    it("ignores a verified flag and a clinic that the client sends without an order", async () => {
        const { client } = await createUser();
        const [treatment, { clinic }] = [await createTreatment(), await createClinic()];

        const response = await submitDiary(client, { treatmentId: treatment.id, verified: true, clinicId: clinic.id });

        expect(response.body).toMatchObject({ verified: false, clinicId: null });
    });

    it("refuses an order that is not redeemed", async () => {
        const { order, buyerClient } = await createPaidOrder();

        expect((await submitDiary(buyerClient, { orderId: order.id })).body.code).toBe("diary_order_not_redeemed");
    });

    it("answers 404 for another user's order", async () => {
        const { order } = await createRedeemedOrder();
        const { client } = await createUser();

        expect((await submitDiary(client, { orderId: order.id })).status).toBe(404);
    });

    it("refuses a second diary for an order", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        await submitDiary(buyerClient, { orderId: order.id });

        expect((await submitDiary(buyerClient, { orderId: order.id })).body.code).toBe("diary_exists_for_order");
    });

    it("creates one diary for concurrent submissions with one idempotency key", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        const responses = await Promise.all(
            [1, 2, 3].map(() => submitDiary(buyerClient, { orderId: order.id }, "key")),
        );

        const storedDiaries = await database.select().from(diaries);
        expect(storedDiaries).toHaveLength(1);
        expect(responses.map(({ body }) => body.id)).toEqual(Array(3).fill(storedDiaries[0]?.id));
    });

    it.each([undefined, crypto.randomUUID()])("refuses the treatmentId %s without an order", async (treatmentId) => {
        const { client } = await createUser();

        expect((await submitDiary(client, { treatmentId })).body.code).toBe("diary_treatment_required");
    });

    it("refuses a revoked operator's diary about their own clinic", async () => {
        const listingFixture = await createListing();
        const { clinic, operator, operatorClient } = listingFixture;
        const buyerFixture = { user: operator, client: operatorClient, token: "" };
        const { order } = await createRedeemedOrder({ listingFixture, buyerFixture });
        const reviewer = await createReviewer();
        await reviewer.client.post(`/review/clinics/${clinic.id}/decision`, { decision: "reject", reason: "Expired." });

        const response = await submitDiary(operatorClient, { orderId: order.id });

        expect(response.body.code).toBe("diary_author_is_provider");
    });

    it("refuses a clinic operator as author", async () => {
        const { operatorClient } = await createClinic();

        const response = await submitDiary(operatorClient, { treatmentId: (await createTreatment()).id });

        expect(response.body.code).toBe("diary_author_is_provider");
    });

    it.each([
        ["20 Han characters", "肿".repeat(20), 200],
        ["19 Han characters", "肿".repeat(19), 400],
        ["19 emoji, which are 38 UTF-16 units", "😀".repeat(19), 400],
        ["19 characters padded with spaces", `  ${"a".repeat(19)}  `, 400],
    ])("measures a text of %s in trimmed code points", async (_description, text, expectedStatus) => {
        expect((await submitEntries([{ text }])).status).toBe(expectedStatus);
    });

    it("accepts a short entry beside one of 20 characters", async () => {
        expect((await submitEntries([{}, { dayNumber: 2, text: "Better." }])).status).toBe(200);
    });

    it("refuses an entry with neither text nor photo", async () => {
        expect((await submitEntries([{}, { text: " " }])).body.code).toBe("diary_entry_empty");
    });

    it.each([
        [9, 200],
        [10, 400],
    ])("answers an entry of %i photos with %i", async (photoCount, expectedStatus) => {
        const { user, client } = await createUser();
        const photoKeys = await Promise.all(Array.from({ length: photoCount }, () => createPhoto(user.id)));

        const response = await submitDiary(client, {
            treatmentId: (await createTreatment()).id,
            entries: [buildEntry({ photoKeys })],
        });

        expect(response.status).toBe(expectedStatus);
    });

    it("stores nothing when a photo belongs to another user", async () => {
        const { user } = await createUser();

        const response = await submitEntries([{ photoKeys: [await createPhoto(user.id)] }]);

        expect(response.body.code).toBe("photo_unavailable");
        expect(await database.$count(diaries)).toBe(0);
    });
});

describe("GET /me/diary-orders", () => {
    it("lists a redeemed order", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        expect((await buyerClient.get("/me/diary-orders")).body.items).toMatchObject([{ id: order.id }]);
    });

    it("omits an order that has a diary", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        await submitDiary(buyerClient, { orderId: order.id });

        expect((await buyerClient.get("/me/diary-orders")).body.items).toEqual([]);
    });

    it("omits an order that is not redeemed", async () => {
        const { buyerClient } = await createPaidOrder();

        expect((await buyerClient.get("/me/diary-orders")).body.items).toEqual([]);
    });
});

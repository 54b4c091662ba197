import { describe, expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import { postClaim } from "../factories/claims";
import { createConversation } from "../factories/consultations";
import { createVerifiedDiary } from "../factories/diaries";
import { createFaceAnalysis } from "../factories/face-analyses";
import { createPaidOrder, createRedeemedOrder } from "../factories/orders";
import { guestClient } from "../support/api-client";

// Outside clients are written against these field names.

function expectFields(record: object, fieldNames: string) {
    expect(Object.keys(record)).toEqual(expect.arrayContaining(fieldNames.split(" ")));
}

describe("the catalogue", () => {
    it.each([
        ["clinics", "id name licenceNo verification cityCode lat lng address rating curated"],
        ["doctors", "id name licenceNo verification specialties"],
        ["treatments", "id name category"],
        ["listings", "id clinicId treatmentId doctorIds priceCny depositCny insured active"],
    ])("lists %s with the fields %s", async (collection, fieldNames) => {
        await createListing();

        expectFields((await guestClient.get(`/${collection}`)).body.items[0], fieldNames);
    });

    it.each([
        ["clinic", "id name licenceNo verification cityCode lat lng address rating curated"],
        ["doctor", "id userId name licenceNo verification specialties clinicIds"],
        ["treatment", "id name category description risks"],
        ["listing", "id clinicId treatmentId doctorIds priceCny depositCny insured active"],
    ] as const)("returns a %s with the fields %s", async (type, fieldNames) => {
        const fixture = await createListing();

        expectFields((await guestClient.get(`/${type}s/${fixture[type].id}`)).body, fieldNames);
    });
});

it("returns the fields of a user", async () => {
    const { client } = await createUser();

    expectFields((await client.get("/me")).body, "id role nickname avatarUrl cityCode phoneVerified createdAt");
});

it("lists the fields of an order and its policy", async () => {
    const { buyerClient } = await createPaidOrder();

    const [order] = (await buyerClient.get("/orders")).body.items;

    expectFields(order, "id userId listingId amount paid state bookingAt redeemCode paymentRef createdAt claims");
    expectFields(order.insurancePolicy, "id orderId policyNo state");
});

it("returns the fields of a claim whose reason is free text", async () => {
    const { order, buyerClient } = await createRedeemedOrder();

    const response = await postClaim(buyerClient, order.id, { reason: "两侧不对称, and nobody called back" });

    expectFields(response.body, "id orderId type reason photos state amount decidedAt");
});

it("returns the fields of a diary and its entries", async () => {
    const { diary, buyerClient } = await createVerifiedDiary();

    const { body } = await buyerClient.get(`/diaries/${diary.id}`);

    expectFields(body, "id authorId orderId treatmentId clinicId doctorId verified status createdAt");
    expectFields(body.entries[0], "id diaryId dayNumber text photoKeys createdAt");
});

it("returns the fields of a face analysis", async () => {
    const { analysis } = await createFaceAnalysis();

    expectFields(analysis, "id userId photoKey beautyType scores suggestions createdAt");
});

it("returns the fields of a conversation and its messages", async () => {
    const { conversationId, patientClient, sendAsPatient } = await createConversation();
    await sendAsPatient("Hello");

    const { body } = await patientClient.get(`/conversations/${conversationId}`);

    expectFields(body, "id userId doctorId channel lastMessageAt");
    expectFields(body.lastMessage, "id conversationId senderId text photoKey sentAt");
});

it("refunds an order when the request has no body", async () => {
    const { order, buyerClient } = await createPaidOrder();

    const response = await buyerClient.sendRequest("POST", `/orders/${order.id}/refund`);

    expect(response.body.state).toBe("refunded");
});

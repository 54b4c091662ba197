import { describe, expect, it } from "vitest";
import { upsertUser } from "@/modules/accounts/users";
import { doctors } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";
import { createReviewer, createUser } from "../factories/accounts";
import { createClinic, createDoctor, createListing } from "../factories/catalog";
import { createRefundClaim, postClaimDecision } from "../factories/claims";
import { connectSocket, createConversation } from "../factories/consultations";
import { approveDiary, buildEntry, createPublishedDiary, submitDiary } from "../factories/diaries";
import { createFaceAnalysis } from "../factories/face-analyses";
import { listNotificationKinds } from "../factories/notification-kinds";
import {
    createBookedOrder,
    createPaidOrder,
    createRedeemedOrder,
    createUnpaidOrder,
    reloadOrder,
} from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { createSolidImage, uploadPhoto } from "../media/uploads";
import { guestClient } from "../support/api-client";
import { listStoredFiles } from "../support/stored-files";
import { database, dependencies, listenOnFreePort, runQueuedJobs } from "../support/test-server";

const MARKER = "zebrafinch";
const PHONE = "+8613612345678";

async function expectSuccess(request: Promise<{ status: number; body: { id: string } }>) {
    const response = await request;
    expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
    return response.body;
}

/** Creates an account that has written MARKER into every kind of text, and attached every kind of photo. */
async function createActiveAccount() {
    const account = await createUser({ phone: PHONE, nickname: MARKER });
    const { user, client } = account;
    const text = `A sentence that mentions the ${MARKER}.`;
    const { order, doctor } = await createRedeemedOrder({ buyerFixture: account });
    const { diary: foreignDiary } = await createPublishedDiary();

    await guestClient.post("/auth/codes", { phone: PHONE });
    await createPhoto(user.id);
    await createFaceAnalysis({ account, saved: true });
    await expectSuccess(client.patch("/me", { avatarKey: await createPhoto(user.id) }));
    await expectSuccess(client.post("/search/history", { query: MARKER }));
    await expectSuccess(client.post(`/diaries/${foreignDiary.id}/comments`, { text }));
    await expectSuccess(
        client.post("/reports", { targetType: "diary", targetId: foreignDiary.id, reason: "other", description: text }),
    );
    await expectSuccess(
        client.post("/design-requests", { goals: text, budget: 500_000, areas: ["eye"], doctorId: doctor.id }),
    );

    const entries = [buildEntry({ text, photoKeys: [await createPhoto(user.id)] })];
    await approveDiary((await expectSuccess(submitDiary(client, { orderId: order.id, entries }))).id);

    const claimInput = {
        orderId: order.id,
        reason: "other",
        description: text,
        amount: 50_000,
        photos: [await createPhoto(user.id)],
    };
    const claim = await expectSuccess(client.post("/claims", claimInput));
    await expectSuccess(
        (await createReviewer()).client.post(`/review/claims/${claim.id}/decision`, { decision: "approve" }),
    );

    const conversation = await expectSuccess(client.post("/conversations", { doctorId: doctor.id }));
    const socket = await connectSocket(await listenOnFreePort(), { token: account.token });
    await socket.emitWithAck("message:send", {
        conversationId: conversation.id,
        text,
        photoKey: await createPhoto(user.id),
    });
    return account;
}

async function listTablesContaining(pattern: string) {
    const { rows: tables } = await database.$client.query(
        "select relid::regclass::text as name from pg_stat_user_tables where schemaname in ('public', 'graphile_worker') order by 1",
    );
    const matchingNames = [];
    for (const { name } of tables) {
        const { rowCount } = await database.$client.query(`select from ${name} as record where record::text ~* $1`, [
            pattern,
        ]);
        if (rowCount) matchingNames.push(name);
    }
    return matchingNames;
}

describe("DELETE /me", () => {
    it("leaves the phone number, nickname and texts in no table", async () => {
        const { client } = await createActiveAccount();
        const pattern = `${MARKER}|${PHONE.slice(3)}`;
        expect(await listTablesContaining(pattern)).toEqual(
            expect.arrayContaining(["users", "claims", "messages", "diary_comments"]),
        );

        await client.delete("/me");
        await runQueuedJobs();

        expect(await listTablesContaining(pattern)).toEqual([]);
    });

    it("leaves no photo file", async () => {
        const { client } = await createActiveAccount();
        expect(await listStoredFiles()).toHaveLength(6);

        await client.delete("/me");
        await runQueuedJobs();

        expect(await listStoredFiles()).toEqual([]);
    });

    it("keeps the anonymized order's amounts and payment reference", async () => {
        const { client } = await createActiveAccount();

        await client.delete("/me");

        expect(await database.select().from(orders)).toMatchObject([
            { userId: null, paid: 680_000, compensated: 50_000, refunded: 0, paymentRef: expect.any(String) },
        ]);
    });

    it.each([
        ["an unpaid order", createUnpaidOrder, "cancelled"],
        ["an unbooked order", createPaidOrder, "refunded"],
        ["an order booked 10 hours ahead", () => createBookedOrder({ hoursAhead: 10 }), "refund_requested"],
    ])("settles %s by the usual rule", async (_description, createOrder, expectedState) => {
        const { order, buyerClient } = await createOrder();

        await buyerClient.delete("/me");

        expect((await reloadOrder(order.id)).state).toBe(expectedState);
    });

    it("refunds the buyers of a clinic whose last operator leaves", async () => {
        const { order, operatorClient } = await createPaidOrder();

        await operatorClient.delete("/me");

        expect((await reloadOrder(order.id)).state).toBe("refunded");
    });

    it("leaves a doctor's name and licence number in no table", async () => {
        const { doctorClient } = await createDoctor({ name: MARKER, licenceNo: "987654321012345" });

        await doctorClient.delete("/me");

        expect(await listTablesContaining(`${MARKER}|987654321012345`)).toEqual([]);
    });

    it("removes a doctor's name from the search index of their patients' diaries", async () => {
        const fixture = await createListing();
        await database.update(doctors).set({ nameEn: MARKER });
        const { order, buyerClient } = await createRedeemedOrder({ listingFixture: fixture });
        await approveDiary((await submitDiary(buyerClient, { orderId: order.id })).body.id);

        await fixture.doctorClient.delete("/me");
        await runQueuedJobs();

        expect(await listTablesContaining(MARKER)).toEqual([]);
    });

    it("removes the file name from a clinic photo that outlives its uploader", async () => {
        const { operatorClient } = await createClinic();
        const upload = await uploadPhoto(operatorClient, await createSolidImage().jpeg().toBuffer(), `${MARKER}.jpg`);
        await expectSuccess(operatorClient.patch("/clinic/profile", { photoKeys: [upload.body.photoKey] }));

        await operatorClient.delete("/me");

        expect(await listTablesContaining(MARKER)).toEqual([]);
    });

    it("stores no reason that the clinic gives afterwards for releasing the booking", async () => {
        const { order, buyerClient, operatorClient } = await createBookedOrder({ hoursAhead: 10 });
        await buyerClient.delete("/me");

        await expectSuccess(
            operatorClient.post(`/clinic/bookings/${order.id}/answer`, {
                answer: "release",
                bookingAt: order.bookingAt,
                reason: `Sorry, ${MARKER}.`,
            }),
        );

        expect(await listTablesContaining(MARKER)).toEqual([]);
    });

    it("voids the policy of an order that a later rejection cancels", async () => {
        const { order, claim, buyerClient } = await createRefundClaim();
        await buyerClient.delete("/me");

        await postClaimDecision(claim.id, { decision: "reject", reason: "Too late." });

        expect(await reloadOrder(order.id)).toMatchObject({ state: "cancelled", insurancePolicy: { state: "void" } });
    });

    it("ends reviewers' access to a chat photo that only the deleted account reported", async () => {
        const { patient, doctorClient, sendAsPatient } = await createConversation();
        const photoKey = await createPhoto(patient.id);
        const message = await sendAsPatient("Is this normal?", { photoKey });
        await expectSuccess(
            doctorClient.post("/reports", { targetType: "message", targetId: message.id, reason: "other" }),
        );
        const reviewer = await createReviewer();

        await doctorClient.delete("/me");

        expect((await reviewer.client.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("does not tell a clinic a second time about a doctor who was already revoked", async () => {
        const { doctor, doctorClient, operator } = await createListing();
        const reviewer = await createReviewer();
        await reviewer.client.post(`/review/doctors/${doctor.id}/decision`, { decision: "reject", reason: "Expired." });

        await doctorClient.delete("/me");

        expect(await listNotificationKinds(operator.id)).toEqual(["clinic_doctor_withdrawn"]);
    });

    it("tells the account's other phones that it was deleted", async () => {
        const { client } = await createUser();

        await client.delete("/me");

        expect(await client.get("/me")).toMatchObject({ status: 401, body: { code: "account_deleted" } });
    });

    it("lets the number register again as a new account", async () => {
        const { user, client } = await createUser();

        await client.delete("/me");

        expect((await upsertUser(dependencies, user.phone, "en")).id).not.toBe(user.id);
    });
});

describe("GET /me/export", () => {
    it("contains the account's text of every kind", async () => {
        const { client } = await createActiveAccount();

        const { body } = await client.get("/me/export");

        const sectionsWithMarker = Object.keys(body).filter((section) =>
            JSON.stringify(body[section]).includes(MARKER),
        );
        expect(sectionsWithMarker).toEqual(
            expect.arrayContaining([
                "account",
                "claims",
                "diaries",
                "comments",
                "messages",
                "designRequests",
                "searchHistory",
                "reports",
            ]),
        );
    });
});

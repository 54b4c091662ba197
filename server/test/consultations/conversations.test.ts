import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createClinic, createDoctor } from "../factories/catalog";
import { createConversation } from "../factories/consultations";
import { dependencies } from "../support/test-server";

describe("POST /conversations", () => {
    it("returns one conversation per patient and doctor", async () => {
        const { conversationId, patientClient, doctor } = await createConversation();

        const response = await patientClient.post("/conversations", { doctorId: doctor.id });

        expect(response.body.id).toBe(conversationId);
    });

    it("names the doctor and their clinic", async () => {
        const { doctor } = await createDoctor({ clinicId: (await createClinic()).clinic.id });
        const { client } = await createUser();

        const response = await client.post("/conversations", { doctorId: doctor.id });

        expect(response.body.doctor).toMatchObject({ name: "Shen Yiran", clinicName: "Lanting Aesthetic Clinic" });
    });

    it("answers 404 for an unverified doctor", async () => {
        const { doctor } = await createDoctor({ verification: "pending" });
        const { client } = await createUser();

        expect((await client.post("/conversations", { doctorId: doctor.id })).status).toBe(404);
    });

    it("does not show the patient's phone number to the doctor", async () => {
        const { conversationId, doctorClient, patient } = await createConversation();

        const response = await doctorClient.get(`/conversations/${conversationId}`);

        expect(response.body.patient).toEqual({ id: patient.id, nickname: patient.nickname, avatarKey: null });
    });
});

describe("unread messages", () => {
    it("lists a conversation with its last message and unread count", async () => {
        const { patientClient, sendAsPatient, sendAsDoctor } = await createConversation();
        await sendAsPatient("Question");
        await sendAsDoctor("One");
        await sendAsDoctor("Two");

        const response = await patientClient.get("/conversations");

        expect(response.body.items).toMatchObject([{ unreadCount: 2, lastMessage: { text: "Two" } }]);
    });

    it("omits a conversation without messages", async () => {
        const { patientClient } = await createConversation();

        expect((await patientClient.get("/conversations")).body.items).toEqual([]);
    });

    it("keeps messages after the read mark unread", async () => {
        const { conversationId, patientClient, sendAsDoctor } = await createConversation();
        const { sentAt } = await sendAsDoctor("One");
        await sendAsDoctor("Two");

        await patientClient.put(`/conversations/${conversationId}/read-mark`, { sentAt });

        expect((await patientClient.get("/me/unread-messages")).body.count).toBe(1);
    });

    it("does not let a future read mark hide later messages", async () => {
        const { conversationId, patientClient, sendAsDoctor } = await createConversation();
        await sendAsDoctor("One");
        await patientClient.put(`/conversations/${conversationId}/read-mark`, { sentAt: "2099-01-01T00:00:00Z" });

        await sendAsDoctor("Two");

        expect((await patientClient.get("/me/unread-messages")).body.count).toBe(1);
    });

    it("sums a doctor's unread messages over all patients", async () => {
        const doctorFixture = await createDoctor();
        await (await createConversation(doctorFixture)).sendAsPatient("One");
        await (await createConversation(doctorFixture)).sendAsPatient("Two");

        expect((await doctorFixture.doctorClient.get("/me/unread-messages")).body.count).toBe(2);
    });
});

describe("GET /doctor/conversations", () => {
    it("sorts by the oldest unanswered message, across pages", async () => {
        const doctorFixture = await createDoctor();
        const later = await createConversation(doctorFixture);
        const earlier = await createConversation(doctorFixture);
        for (const fixture of [earlier, later, earlier]) {
            await fixture.sendAsPatient("Hello");
            dependencies.clock.advance(MINUTE_MS);
        }

        const firstPage = await doctorFixture.doctorClient.get("/doctor/conversations?limit=1");
        const secondPage = await doctorFixture.doctorClient.get(
            `/doctor/conversations?cursor=${firstPage.body.nextCursor}`,
        );

        expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
            { id: earlier.conversationId },
            { id: later.conversationId },
        ]);
    });

    it("lists an answered conversation only under the filter all", async () => {
        const { doctorClient, sendAsPatient, sendAsDoctor } = await createConversation();
        await sendAsPatient("Question");
        await sendAsDoctor("Answer");

        expect((await doctorClient.get("/doctor/conversations")).body.items).toHaveLength(0);
        expect((await doctorClient.get("/doctor/conversations?filter=all")).body.items).toHaveLength(1);
    });
});

describe("PUT /doctor/conversations/:id/answered-mark", () => {
    it("removes the conversation from the unanswered list", async () => {
        const { conversationId, doctorClient, sendAsPatient } = await createConversation();
        const { sentAt } = await sendAsPatient("Thank you");

        await doctorClient.put(`/doctor/conversations/${conversationId}/answered-mark`, { lastMessageAt: sentAt });

        expect((await doctorClient.get("/doctor/conversations")).body.items).toHaveLength(0);
    });

    it("is refused after a message that the doctor has not seen", async () => {
        const { conversationId, doctorClient, sendAsPatient } = await createConversation();
        const { sentAt } = await sendAsPatient("Thank you");
        await sendAsPatient("The swelling is getting worse");

        const response = await doctorClient.put(`/doctor/conversations/${conversationId}/answered-mark`, {
            lastMessageAt: sentAt,
        });

        expect(response.body.code).toBe("conversation_changed");
    });
});

describe("blocking", () => {
    it("stops messages in both directions", async () => {
        const { patientClient, doctorUser, sendAsPatient, sendAsDoctor } = await createConversation();

        await patientClient.put(`/me/blocks/${doctorUser.id}`);

        await expect(sendAsDoctor("Hello")).rejects.toMatchObject({ code: "conversation_blocked" });
        await expect(sendAsPatient("Hello")).rejects.toMatchObject({ code: "conversation_blocked" });
    });

    it("tells each participant who blocked", async () => {
        const { conversationId, patientClient, doctorClient, doctorUser } = await createConversation();

        await patientClient.put(`/me/blocks/${doctorUser.id}`);

        expect((await patientClient.get(`/conversations/${conversationId}`)).body.status).toBe("blocked_by_viewer");
        expect((await doctorClient.get(`/conversations/${conversationId}`)).body.status).toBe("blocked_by_counterpart");
    });
});

import { describe, expect, it } from "vitest";
import { messages } from "@/modules/consultations/tables";
import { MINUTE_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createConversation } from "../factories/consultations";
import { createPhoto } from "../factories/photos";
import { database, dependencies } from "../support/test-server";

const getTexts = (response: { body: { items: { text: string }[] } }) => response.body.items.map(({ text }) => text);

describe("message order", () => {
    it("gives concurrent messages distinct sentAt values", async () => {
        const { sendAsPatient, sendAsDoctor } = await createConversation();

        const sentMessages = await Promise.all(
            Array.from({ length: 20 }, (_, index) => (index % 2 ? sendAsPatient : sendAsDoctor)("Hello")),
        );

        expect(new Set(sentMessages.map(({ sentAt }) => sentAt)).size).toBe(20);
    });

    it("increases sentAt when the sending process has a slower clock", async () => {
        const { sendAsPatient, sendAsDoctor } = await createConversation();
        const firstMessage = await sendAsPatient("First");
        dependencies.clock.advance(-MINUTE_MS);

        const secondMessage = await sendAsDoctor("Second");

        expect(Date.parse(secondMessage.sentAt)).toBeGreaterThan(Date.parse(firstMessage.sentAt));
    });
});

describe("resending", () => {
    it("stores one message for concurrent sends with the same clientMessageId", async () => {
        const { sendAsPatient } = await createConversation();

        await Promise.all([1, 2, 3].map(() => sendAsPatient("Hello", { clientMessageId: "same" })));

        expect(await database.$count(messages)).toBe(1);
    });

    it("returns the first message for a resent photo", async () => {
        const { sendAsPatient, patient } = await createConversation();
        const input = { clientMessageId: "same", photoKey: await createPhoto(patient.id) };
        const firstMessage = await sendAsPatient("", input);

        expect(await sendAsPatient("", input)).toEqual(firstMessage);
    });

    it("returns the first message when the sender was blocked before the resend", async () => {
        const { sendAsPatient, patient, doctorClient } = await createConversation();
        const firstMessage = await sendAsPatient("Hello", { clientMessageId: "same" });
        await doctorClient.put(`/me/blocks/${patient.id}`);

        expect(await sendAsPatient("Hello", { clientMessageId: "same" })).toEqual(firstMessage);
    });
});

describe("GET /conversations/:id/messages", () => {
    it("returns the messages after since once, oldest first", async () => {
        const { conversationId, patientClient, sendAsDoctor } = await createConversation();
        const { sentAt } = await sendAsDoctor("Seen");
        for (const text of ["One", "Two", "Three", "Four"]) await sendAsDoctor(text);

        const response = await patientClient.get(`/conversations/${conversationId}/messages?since=${sentAt}`);

        expect(getTexts(response)).toEqual(["One", "Two", "Three", "Four"]);
    });

    it.each([
        ["oldest_first", ["One", "Two"], ["Three"]],
        ["newest_first", ["Three", "Two"], ["One"]],
    ])("pages %s", async (order, expectedFirstPage, expectedSecondPage) => {
        const { conversationId, patientClient, sendAsDoctor } = await createConversation();
        for (const text of ["One", "Two", "Three"]) await sendAsDoctor(text);
        const path = `/conversations/${conversationId}/messages?order=${order}&limit=2`;

        const firstPage = await patientClient.get(path);
        const secondPage = await patientClient.get(`${path}&cursor=${firstPage.body.nextCursor}`);

        expect([getTexts(firstPage), getTexts(secondPage)]).toEqual([expectedFirstPage, expectedSecondPage]);
        expect(secondPage.body.nextCursor).toBeNull();
    });

    it.each(["consumer", "doctor", "clinic", "reviewer"] as const)("answers 404 to another %s", async (role) => {
        const { conversationId } = await createConversation();
        const { client } = await createUser({ role });

        const response = await client.get(`/conversations/${conversationId}/messages`);

        expect(response.status).toBe(404);
    });
});

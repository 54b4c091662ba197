import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { rateLimits } from "@/database/tables";
import { doctors } from "@/modules/catalog/tables";
import { CHAT_EVENT_LIMIT } from "@/modules/consultations/socket-handlers";
import { messages } from "@/modules/consultations/tables";
import { createUser } from "../factories/accounts";
import { connectSocket, createConnectedConversation, waitForEvent } from "../factories/consultations";
import { database } from "../support/test-server";

describe("message:send", () => {
    it("acknowledges with the stored message", async () => {
        const { conversationId, patient, patientSocket } = await createConnectedConversation();

        const reply = await patientSocket.emitWithAck("message:send", { conversationId, text: " Hello " });

        expect(reply).toMatchObject({ conversationId, senderId: patient.id, text: "Hello", photoKey: null });
    });

    it("emits message:new to both participants", async () => {
        const { conversationId, patientSocket, doctorSocket } = await createConnectedConversation();
        const events = Promise.all([patientSocket, doctorSocket].map((socket) => waitForEvent(socket, "message:new")));

        const message = await patientSocket.emitWithAck("message:send", { conversationId, text: "Hello" });

        expect(await events).toEqual([message, message]);
    });

    it("delivers a message that is sent without an acknowledgement callback", async () => {
        const { conversationId, patientSocket, doctorSocket } = await createConnectedConversation();

        patientSocket.emit("message:send", { conversationId, text: "Hello" });

        expect(await waitForEvent(doctorSocket, "message:new")).toMatchObject({ text: "Hello" });
    });

    it("stores one message when the acknowledgement is lost and the client resends", async () => {
        const { conversationId, patientSocket, doctorSocket } = await createConnectedConversation();
        const input = { conversationId, text: "Hello", clientMessageId: "first" };
        patientSocket.emit("message:send", input);
        const deliveredMessage = await waitForEvent(doctorSocket, "message:new");

        const reply = await patientSocket.emitWithAck("message:send", input);

        expect(reply).toEqual(deliveredMessage);
        expect(await database.$count(messages)).toBe(1);
    });

    it("keeps the order of messages that are sent without awaiting acknowledgements", async () => {
        const { conversationId, patientSocket, doctorClient } = await createConnectedConversation();
        const texts = Array.from({ length: 15 }, (_, index) => `Message ${index}`);

        await Promise.all(texts.map((text) => patientSocket.emitWithAck("message:send", { conversationId, text })));

        const response = await doctorClient.get(`/conversations/${conversationId}/messages`);
        expect(response.body.items).toMatchObject(texts.map((text) => ({ text })));
    });

    it.each([
        ["blank text", { text: "  " }, "message_empty"],
        ["a null character", { text: "a\u0000b" }, "invalid_characters"],
        ["2,001 characters", { text: "字".repeat(2001) }, "input_too_large"],
        ["an id that is no UUID", { text: "Hello", conversationId: "1" }, "invalid_input"],
        ["an unknown treatment", { treatmentId: crypto.randomUUID() }, "not_found"],
        ["an unknown photo", { photoKey: crypto.randomUUID() }, "photo_unavailable"],
    ])("refuses %s", async (_description, overrides, expectedCode) => {
        const { conversationId, patientSocket } = await createConnectedConversation();

        const reply = await patientSocket.emitWithAck("message:send", { conversationId, ...overrides });

        expect(reply.code).toBe(expectedCode);
        expect(await database.$count(messages)).toBe(0);
    });

    it("refuses an event without a payload", async () => {
        const { patientSocket } = await createConnectedConversation();

        expect(await patientSocket.emitWithAck("message:send")).toMatchObject({ code: "invalid_input" });
    });

    it("gives the error in the language of the handshake", async () => {
        const { conversationId, serverUrl, patientToken } = await createConnectedConversation();
        const socket = await connectSocket(serverUrl, { token: patientToken, language: "zh" });

        const reply = await socket.emitWithAck("message:send", { conversationId, text: "" });

        expect(reply.message).toBe("请输入内容或添加照片。");
    });

    it("refuses a user who is not a participant", async () => {
        const { conversationId, serverUrl } = await createConnectedConversation();
        const socket = await connectSocket(serverUrl, { token: (await createUser()).token });

        expect(await socket.emitWithAck("message:send", { conversationId, text: "Hello" })).toMatchObject({
            code: "not_found",
        });
    });

    it("refuses a doctor who was revoked after connecting", async () => {
        const { conversationId, doctor, doctorSocket } = await createConnectedConversation();
        await database.update(doctors).set({ verification: "rejected" }).where(eq(doctors.id, doctor.id));

        expect(await doctorSocket.emitWithAck("message:send", { conversationId, text: "Hello" })).toMatchObject({
            code: "not_found",
        });
    });

    it("refuses a sender above the rate limit", async () => {
        const { conversationId, patientSocket } = await createConnectedConversation();
        await patientSocket.emitWithAck("message:send", { conversationId, text: "First" });
        await database.update(rateLimits).set({ points: CHAT_EVENT_LIMIT.maxCount });

        const reply = await patientSocket.emitWithAck("message:send", { conversationId, text: "Second" });

        expect(reply.code).toBe("rate_limited");
    });
});

describe("conversation events", () => {
    it("relays conversation:typing to the counterpart", async () => {
        const { conversationId, patientSocket, doctorSocket } = await createConnectedConversation();

        doctorSocket.emit("conversation:typing", { conversationId });

        expect(await waitForEvent(patientSocket, "conversation:typing")).toEqual({ conversationId });
    });

    it("emits conversation:read to the sender when the recipient reads", async () => {
        const { conversationId, sendAsPatient, patientSocket, doctorClient, doctorUser } =
            await createConnectedConversation();
        const { sentAt } = await sendAsPatient("Hello");
        const event = waitForEvent(patientSocket, "conversation:read");

        await doctorClient.put(`/conversations/${conversationId}/read-mark`, { sentAt });

        expect(await event).toEqual({ conversationId, readerId: doctorUser.id, readAt: sentAt });
    });
});

import { io, type Socket } from "socket.io-client";
import { onTestFinished } from "vitest";
import type { MessageInput } from "@/modules/consultations/schemas";
import { sendMessage } from "@/modules/consultations/send-message";
import { dependencies, listenOnFreePort } from "../support/test-server";
import { createUser } from "./accounts";
import { createDoctor } from "./catalog";

/** Opens an empty conversation between a new patient and `doctorFixture`, or a new doctor. */
export async function createConversation(doctorFixture?: Awaited<ReturnType<typeof createDoctor>>) {
    const doctorAccount = doctorFixture ?? (await createDoctor());
    const { user: patient, client: patientClient, token: patientToken } = await createUser();
    const response = await patientClient.post("/conversations", { doctorId: doctorAccount.doctor.id });
    const conversationId: string = response.body.id;
    const createSender =
        (senderId: string) =>
        (text: string, overrides: Partial<MessageInput> = {}) =>
            sendMessage(dependencies, { conversationId, senderId, text, ...overrides });
    return {
        ...doctorAccount,
        conversationId,
        patient,
        patientClient,
        patientToken,
        sendAsPatient: createSender(patient.id),
        sendAsDoctor: createSender(doctorAccount.doctorUser.id),
    };
}

export function waitForEvent(socket: Socket, eventName: string) {
    return new Promise<Record<string, unknown>>((resolve) => socket.once(eventName, resolve));
}

export async function connectSocket(serverUrl: string, auth: { token: string; language?: string }) {
    const socket = io(serverUrl, { auth, transports: ["websocket"], forceNew: true, reconnection: false });
    onTestFinished(() => void socket.close());
    await waitForEvent(socket, "connect");
    return socket;
}

/** Opens a conversation and connects a socket for each participant. */
export async function createConnectedConversation() {
    const fixture = await createConversation();
    const serverUrl = await listenOnFreePort();
    const patientSocket = await connectSocket(serverUrl, { token: fixture.patientToken });
    const doctorSocket = await connectSocket(serverUrl, { token: fixture.doctorToken });
    return { ...fixture, serverUrl, patientSocket, doctorSocket };
}

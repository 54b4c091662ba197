import { io, type Socket } from "socket.io-client";
import type { Dependencies } from "@/dependencies";
import { createNotification } from "@/modules/notifications/create-notification";
import { waitUntil } from "../test/support/wait-until";
import { openConversation, sendChatMessage } from "./chat-load";
import type { Account, Fixtures } from "./fixtures";
import { pickRandom } from "./random";
import type { ServerGroup } from "./server-group";

interface Participant {
    socket: Socket;
    receivedTexts: Set<string>;
}

interface RecoveryTimes {
    chatMs: number;
    jobsMs: number;
}

/** Connects as the app does: with automatic reconnection, and a request for the latest messages after each connection. */
async function connectParticipant(
    servers: ServerGroup,
    serverUrl: string | undefined,
    { token }: Account,
    conversationId: string,
): Promise<Participant> {
    if (!serverUrl) throw new Error(`Expected 2 running processes; crashes: ${servers.crashes.join("\n")}`);
    const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
    const receivedTexts = new Set<string>();
    socket.on("message:new", ({ text }) => receivedTexts.add(text));
    socket.io.on("reconnect", async () => {
        const path = `/conversations/${conversationId}/messages?order=newest_first`;
        for (const { text } of (await servers.sendWithRetry(path, { token })).body.items) receivedTexts.add(text);
    });
    await waitUntil("the socket is connected", () => socket.connected);
    return { socket, receivedTexts };
}

async function deliverMessage(sender: Participant, recipient: Participant, conversationId: string): Promise<void> {
    const text = crypto.randomUUID();
    await waitUntil("the message is acknowledged", async () =>
        Boolean(await sendChatMessage(sender.socket, conversationId, text)),
    );
    await waitUntil("the message reaches the other process", () => recipient.receivedTexts.has(text));
}

/** Runs `restartPostgres` with a socket on each process, and measures the time until chat and jobs work again. */
export async function measureRestartRecovery(
    { database, clock }: Dependencies,
    servers: ServerGroup,
    { reviewer, buyers, doctor }: Fixtures,
    restartPostgres: () => Promise<void>,
): Promise<RecoveryTimes> {
    const buyer = pickRandom(buyers.slice(-4));
    const conversationId = await openConversation(servers, buyer, doctor.doctorId);
    const [firstUrl, secondUrl] = servers.listUrls();
    const patientSide = await connectParticipant(servers, firstUrl, buyer, conversationId);
    const doctorSide = await connectParticipant(servers, secondUrl, doctor, conversationId);

    async function exchangeMessages(): Promise<void> {
        await Promise.all([
            deliverMessage(patientSide, doctorSide, conversationId),
            deliverMessage(doctorSide, patientSide, conversationId),
        ]);
    }

    async function runNotificationJob(): Promise<void> {
        const notification = { userId: reviewer.userId, kind: "order_expired" } as const;
        await createNotification(database, notification, clock.now());
        const { rows } = await database.$client.query("select max(id) as id from graphile_worker.jobs");
        await waitUntil(
            "the job has run",
            async () => {
                const query = "select from graphile_worker.jobs where id = $1 and attempts = 0";
                return (await database.$client.query(query, [rows[0].id])).rowCount === 0;
            },
            { timeoutMs: 60_000 },
        );
    }

    try {
        await restartPostgres();
        const startTime = Date.now();
        const getElapsedMs = (): number => Date.now() - startTime;
        const [chatMs, jobsMs] = await Promise.all([
            exchangeMessages().then(getElapsedMs),
            runNotificationJob().then(getElapsedMs),
        ]);
        return { chatMs, jobsMs };
    } finally {
        patientSide.socket.close();
        doctorSide.socket.close();
    }
}

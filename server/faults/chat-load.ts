import { io, type Socket } from "socket.io-client";
import type { Account, Fixtures } from "./fixtures";
import { pickRandom, sleepRandomly } from "./random";
import type { ServerGroup } from "./server-group";

const CONVERSATION_COUNT = 4;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export async function openConversation(servers: ServerGroup, { token }: Account, doctorId: string): Promise<string> {
    const { status, body } = await servers.sendWithRetry("/conversations", { token, body: { doctorId } });
    if (status !== 200) throw new Error(`POST /conversations answered ${status} ${body.code}`);
    return body.id;
}

/** Sends `text`, which is also the idempotency key, and returns the id of the acknowledged message. */
export async function sendChatMessage(
    socket: Socket,
    conversationId: string,
    text: string,
): Promise<string | undefined> {
    const reply = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck("message:send", { conversationId, text, clientMessageId: text })
        .catch(() => undefined);
    return reply?.id;
}

/** Sends messages until `signal` aborts, resending each one until it is acknowledged. Returns their ids. */
export async function runChatLoad(
    servers: ServerGroup,
    { buyers, doctor }: Fixtures,
    signal: AbortSignal,
): Promise<string[]> {
    const acknowledgedIds: string[] = [];

    async function runSender(account: Account): Promise<void> {
        const conversationId = await openConversation(servers, account, doctor.doctorId);
        const options = { auth: { token: account.token }, transports: ["websocket"], reconnection: false };
        let socket: Socket | undefined;
        let text = crypto.randomUUID();
        while (!signal.aborted) {
            await sleepRandomly(50, 250);
            if (servers.listUrls().length === 0) continue;
            if (!socket?.connected) {
                socket?.close();
                socket = io(pickRandom(servers.listUrls()), { ...options, forceNew: true });
            }
            const messageId = await sendChatMessage(socket, conversationId, text);
            if (!messageId) continue;
            acknowledgedIds.push(messageId);
            text = crypto.randomUUID();
        }
        socket?.close();
    }

    await Promise.all(buyers.slice(0, CONVERSATION_COUNT).map(runSender));
    return acknowledgedIds;
}

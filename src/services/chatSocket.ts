import type { Socket } from "socket.io-client";
import { i18n } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import type { Message, MessageInput } from "@/types/consultations";
import { ApiError } from "@/utils/apiError";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Resolves to the stored message. Repeating `input` after a failure is safe, because of its `clientMessageId`. */
export async function sendMessage(socket: Socket, input: MessageInput): Promise<Message> {
    const reply: Message | Schemas["Error"] = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck("message:send", input)
        .catch(() => ({ code: "network_error", message: i18n.t("errors.network") }));
    if ("code" in reply) throw new ApiError(reply.message, reply.code);
    return reply;
}

export function sendTypingEvent(socket: Socket, conversationId: string): void {
    // A disconnected socket would buffer the event and deliver it when it is no longer true.
    if (socket.connected) socket.emit("conversation:typing", { conversationId });
}

import { z } from "zod";
import type { Dependencies } from "@/dependencies";
import { toApiError } from "@/http/error-handler";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { idSchema } from "@/http/schemas";
import { getUserRoom, type UserSocket } from "@/http/socket-server";
import { toValidationError } from "@/http/validation-error";
import { createEventQueue } from "./event-queue";
import { getParticipants, getReachableCounterpartId } from "./messages";
import { messageInputSchema } from "./schemas";
import { sendMessage } from "./send-message";

/** Shared by all chat events of one account. It stops runaway clients; blocking and reporting handle abuse. */
export const CHAT_EVENT_LIMIT: RateLimitPolicy = { name: "chat_events", maxCount: 3000, windowSeconds: 60 };

const typingInputSchema = z.object({ conversationId: idSchema });

export function handleChatSocket(dependencies: Dependencies, socket: UserSocket): void {
    const { database, socketServer, logger } = dependencies;
    const { userId, locale } = socket.data;

    const enqueueEvent = createEventQueue();

    /** Like an HTTP response, the acknowledgement is either the result of `handleInput` or `{ code, message }`. */
    function registerEvent<Input>(
        name: string,
        schema: z.ZodType<Input>,
        handleInput: (input: Input) => Promise<object>,
    ): void {
        async function handlePayload(payload: unknown): Promise<object> {
            const result = schema.safeParse(payload);
            if (!result.success) throw toValidationError(result.error);
            return enqueueEvent(async () => {
                await consumeRateLimit(database, CHAT_EVENT_LIMIT, userId);
                return handleInput(result.data);
            });
        }

        socket.on(name, (...eventArguments: unknown[]) => {
            const acknowledge = eventArguments.at(-1);
            void handlePayload(eventArguments[0])
                .catch((error: unknown) => toApiError(error, logger).toBody(locale))
                .then((reply) => typeof acknowledge === "function" && acknowledge(reply));
        });
    }

    registerEvent("message:send", messageInputSchema, (input) =>
        sendMessage(dependencies, { ...input, senderId: userId }),
    );

    registerEvent("conversation:typing", typingInputSchema, async ({ conversationId }) => {
        const counterpartId = getReachableCounterpartId(
            await getParticipants(database, conversationId, userId),
            userId,
        );
        if (counterpartId) socketServer.to(getUserRoom(counterpartId)).emit("conversation:typing", { conversationId });
        return { conversationId };
    });
}

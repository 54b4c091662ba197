import { skipToken, useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";
import { sendMessage } from "@/services/chatSocket";
import type { Message, MessageInput } from "@/types/consultations";
import type { LocalPhoto } from "@/utils/localPhoto";
import { addMessages, type MessageHistory } from "@/utils/messageHistory";
import { chatKeys, consultationKeys } from "./consultationKeys";
import { useUploadPhoto } from "./usePhotoUpload";
import { useServices } from "./useServices";

export interface MessageContent {
    text?: string;
    photo?: LocalPhoto;
    treatmentId?: string;
}

/** `photoKey` is set once `photo` has been uploaded. */
type OutboxEntry = MessageInput & Pick<MessageContent, "photo">;

export type OutgoingMessage = OutboxEntry & { status: "sending" | "failed" };

export interface Outbox {
    messages: OutgoingMessage[];
    send(content: MessageContent): void;
    retry(message: OutgoingMessage): void;
    discard(clientMessageId: string): void;
}

/** Holds each message until the server has stored it. An entry that is not being sent, also after a restart, has failed. */
export function useOutbox(conversationId: string, storedMessages: Message[]): Outbox {
    const { socket } = useServices();
    const queryClient = useQueryClient();
    const uploadPhoto = useUploadPhoto();
    const outboxKey = chatKeys.outbox(conversationId);
    const { data: entries = [] } = useQuery<OutboxEntry[]>({ queryKey: outboxKey, queryFn: skipToken });

    // Updates never create the outbox, which sign-out may have cleared while a message was in flight.
    function updateEntries(applyChange: (entries: OutboxEntry[]) => OutboxEntry[]): void {
        queryClient.setQueryData<OutboxEntry[]>(
            outboxKey,
            (currentEntries) => currentEntries && applyChange(currentEntries),
        );
    }

    function discard(clientMessageId: string): void {
        updateEntries((currentEntries) => currentEntries.filter((entry) => entry.clientMessageId !== clientMessageId));
    }

    async function deliverEntry({ photo, ...input }: OutboxEntry): Promise<Message> {
        if (!photo || input.photoKey) return sendMessage(socket, input);
        const photoKey = await uploadPhoto(photo);
        updateEntries((currentEntries) =>
            currentEntries.map((entry) =>
                entry.clientMessageId === input.clientMessageId ? { ...entry, photoKey } : entry,
            ),
        );
        return sendMessage(socket, { ...input, photoKey });
    }

    const { mutate } = useMutation({
        mutationKey: outboxKey,
        // Mutations of one scope run in sequence, so text does not overtake the photo before it.
        scope: { id: conversationId },
        mutationFn: deliverEntry,
        onMutate(newEntry) {
            queryClient.setQueryData<OutboxEntry[]>(outboxKey, (currentEntries = []) => [
                ...currentEntries.filter((entry) => entry.clientMessageId !== newEntry.clientMessageId),
                newEntry,
            ]);
        },
        onSuccess(message, { clientMessageId }) {
            queryClient.setQueryData<MessageHistory>(
                chatKeys.history(conversationId),
                (history) => history && addMessages(history, [message]),
            );
            discard(clientMessageId);
        },
        // A refusal can mean that the conversation was blocked or its doctor revoked.
        onError: () => void queryClient.invalidateQueries({ queryKey: consultationKeys.conversation(conversationId) }),
    });

    const sendingIds = useMutationState({
        filters: { mutationKey: outboxKey, status: "pending" },
        select: ({ state }) => (state.variables as OutboxEntry).clientMessageId,
    });

    // When an acknowledgement is lost, the stored message still arrives by event or catch-up.
    const storedIds = new Set(storedMessages.map((message) => message.clientMessageId));
    const deliveredId = entries.find((entry) => storedIds.has(entry.clientMessageId))?.clientMessageId;
    const discardDelivered = useEffectEvent(discard);
    useEffect(() => {
        if (deliveredId) discardDelivered(deliveredId);
    }, [deliveredId]);

    return {
        messages: entries
            .filter((entry) => !storedIds.has(entry.clientMessageId))
            .map((entry) => ({ ...entry, status: sendingIds.includes(entry.clientMessageId) ? "sending" : "failed" })),
        send: ({ text = "", ...attachments }) =>
            mutate({ conversationId, clientMessageId: randomUUID(), text, ...attachments }),
        retry: ({ status: _status, ...entry }) => mutate(entry),
        discard,
    };
}

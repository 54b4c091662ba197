import type { Page } from "@/types/api";
import type { Message } from "@/types/consultations";

export interface MessageHistory {
    /** Oldest first. */
    messages: Message[];
    /** Cursor of the page before the oldest loaded message; null at the start of the conversation. */
    olderCursor: string | null;
    /**
     * No message is missing up to this `sentAt`. Only HTTP responses advance it: a live message can arrive
     * before the ones that were sent during a disconnection.
     */
    syncedUntil: string | null;
}

/** Adds `messages` once each, in `sentAt` order. */
export function addMessages(history: MessageHistory, messages: Message[]): MessageHistory {
    const messagesById = new Map([...history.messages, ...messages].map((message) => [message.id, message]));
    return {
        ...history,
        messages: [...messagesById.values()].sort(
            (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
        ),
    };
}

/** Builds a history from the newest page and the messages that arrived while it was being fetched. */
export function createHistory(newestPage: Page<Message>, arrivedMessages: Message[]): MessageHistory {
    const syncedUntil = newestPage.items[0]?.sentAt ?? null;
    const laterMessages = arrivedMessages.filter(({ sentAt }) => syncedUntil === null || sentAt > syncedUntil);
    return addMessages({ messages: laterMessages, olderCursor: newestPage.nextCursor, syncedUntil }, newestPage.items);
}

/** Adds the response of a catch-up request, which is oldest first. */
export function addMissedMessages(history: MessageHistory, missedMessages: Message[]): MessageHistory {
    return {
        ...addMessages(history, missedMessages),
        syncedUntil: missedMessages.at(-1)?.sentAt ?? history.syncedUntil,
    };
}

export function addOlderPage(history: MessageHistory, olderPage: Page<Message>): MessageHistory {
    return { ...addMessages(history, olderPage.items), olderCursor: olderPage.nextCursor };
}

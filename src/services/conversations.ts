import type { Page } from "@/types/api";
import type { Conversation, InboxFilter, Message } from "@/types/consultations";
import type { Api } from "./api";
import { listAllPages } from "./pagination";

const HISTORY_PAGE_SIZE = 40;
const CATCH_UP_PAGE_SIZE = 100;

export function listConversations(api: Api, cursor: string | undefined): Promise<Page<Conversation>> {
    return api.get("/conversations", { query: { cursor } });
}

export function listDoctorConversations(
    api: Api,
    filter: InboxFilter,
    cursor: string | undefined,
): Promise<Page<Conversation>> {
    return api.get("/doctor/conversations", { query: { filter, cursor } });
}

export function getConversation(api: Api, id: string): Promise<Conversation> {
    return api.get("/conversations/{id}", { path: { id } });
}

export function openConversation(api: Api, doctorId: string): Promise<Conversation> {
    return api.post("/conversations", { body: { doctorId } });
}

export async function countUnreadMessages(api: Api): Promise<number> {
    return (await api.get("/me/unread-messages")).count;
}

export function markConversationRead(api: Api, id: string, sentAt: string): Promise<void> {
    return api.put("/conversations/{id}/read-mark", { path: { id }, body: { sentAt } });
}

/** Returns the newest messages, or with `cursor` the next older ones, newest first. */
export function listMessageHistory(api: Api, id: string, cursor?: string): Promise<Page<Message>> {
    return api.get("/conversations/{id}/messages", {
        path: { id },
        query: { order: "newest_first", limit: HISTORY_PAGE_SIZE, cursor },
    });
}

/** Returns every message after `since`, oldest first. */
export function listMessagesSince(api: Api, id: string, since: string | undefined): Promise<Message[]> {
    return listAllPages((cursor) =>
        api.get("/conversations/{id}/messages", { path: { id }, query: { since, cursor, limit: CATCH_UP_PAGE_SIZE } }),
    );
}

export function markConversationAnswered(api: Api, id: string, lastMessageAt: string): Promise<void> {
    return api.put("/doctor/conversations/{id}/answered-mark", { path: { id }, body: { lastMessageAt } });
}

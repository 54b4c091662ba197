import type { DesignRequest, InboxFilter } from "@/types/consultations";

/** Everything under `all` is refetched when a message arrives. */
export const consultationKeys = {
    all: ["consultations"] as const,
    conversations: ["consultations", "conversations"] as const,
    conversation: (conversationId: string) => ["consultations", "conversation", conversationId] as const,
    inbox: (filter: InboxFilter) => ["consultations", "inbox", filter] as const,
    unreadCount: ["consultations", "unread-count"] as const,
    designRequests: ["consultations", "design-requests"] as const,
    designRequest: (requestId: string) => ["consultations", "design-request", requestId] as const,
    doctorDesignRequests: (state: DesignRequest["state"]) =>
        ["consultations", "doctor-design-requests", state] as const,
};

/** `outbox` and `draft` exist only on the phone. They are in the query cache, which persists them and clears them at sign-out. */
export const chatKeys = {
    conversationId: (doctorId: string) => ["chat", "conversation-id", doctorId] as const,
    history: (conversationId: string) => ["chat", "history", conversationId] as const,
    outbox: (conversationId: string) => ["chat", "outbox", conversationId] as const,
    draft: (conversationId: string) => ["chat", "draft", conversationId] as const,
};

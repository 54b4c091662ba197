import type { Schemas } from "./api";

export type Conversation = Schemas["Conversation"];

export type Message = Schemas["Message"];

export type DesignRequest = Schemas["DesignRequest"];

export type InboxFilter = "unanswered" | "all";

/** Payload of the `message:send` socket event. */
export interface MessageInput {
    conversationId: string;
    clientMessageId: string;
    text: string;
    photoKey?: string;
    treatmentId?: string;
}

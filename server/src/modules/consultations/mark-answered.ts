import { and, eq, lte } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { conversations } from "./tables";

/**
 * Removes a conversation from the doctor's unanswered list without a reply, as after a patient's thanks.
 * It is refused if a message arrived after `lastMessageAt`, the newest one that the doctor saw.
 */
export async function markConversationAnswered(
    database: Database,
    { conversationId, doctorId, lastMessageAt }: { conversationId: string; doctorId: string; lastMessageAt: Date },
): Promise<void> {
    const isOwnConversation = and(eq(conversations.id, conversationId), eq(conversations.doctorId, doctorId));
    requireRow(await database.select({ id: conversations.id }).from(conversations).where(isOwnConversation));
    const { rowCount } = await database
        .update(conversations)
        .set({ unansweredSince: null })
        .where(and(isOwnConversation, lte(conversations.lastMessageAt, lastMessageAt)));
    if (rowCount === 0) throw new ApiError("conversation_changed");
}

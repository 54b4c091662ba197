import { and, count, eq, gt, isNotNull, lt, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareVariants } from "@/database/prepare-variants";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import type { Viewer } from "@/http/router";
import { getUserRoom } from "@/http/socket-server";
import { doctors } from "@/modules/catalog/tables";
import { getParticipants, getReachableCounterpartId } from "./messages";
import { conversations, messages } from "./tables";

export const MAX_UNREAD_COUNT = 100;

/** Marks the messages up to `sentAt` as read, and emits `conversation:read` to both participants. The mark never moves back. */
export async function markConversationRead(
    { database, socketServer }: Dependencies,
    { conversationId, viewerId, sentAt }: { conversationId: string; viewerId: string; sentAt: Date },
): Promise<void> {
    const participants = await getParticipants(database, conversationId, viewerId);
    const columnName = viewerId === participants.patientId ? "patientReadAt" : "doctorReadAt";
    const newReadAt = sql`least(${sentAt}::timestamptz, ${conversations.lastMessageAt})`;
    const [updatedRow] = await database
        .update(conversations)
        .set({ [columnName]: newReadAt })
        .where(
            and(
                eq(conversations.id, conversationId),
                isNotNull(conversations.lastMessageAt),
                lt(conversations[columnName], newReadAt),
            ),
        )
        .returning({ readAt: conversations[columnName] });
    if (!updatedRow) return;
    const recipientIds = [viewerId, getReachableCounterpartId(participants, viewerId)].filter((id) => id !== null);
    const event = { conversationId, readerId: viewerId, readAt: updatedRow.readAt.toISOString() };
    socketServer.to(recipientIds.map(getUserRoom)).emit("conversation:read", event);
}

const getUnreadCountQuery = prepareVariants("count_unread_messages", (database, isDoctor: boolean, statementName) => {
    const userIdColumn = isDoctor ? doctors.userId : conversations.userId;
    const readAtColumn = isDoctor ? conversations.doctorReadAt : conversations.patientReadAt;
    const unreadMessages = database
        .select({ id: messages.id })
        .from(conversations)
        .innerJoin(doctors, eq(doctors.id, conversations.doctorId))
        .innerJoin(messages, and(eq(messages.conversationId, conversations.id), gt(messages.sentAt, readAtColumn)))
        .where(and(eq(userIdColumn, sql.placeholder("viewerId")), gt(conversations.lastMessageAt, readAtColumn)))
        .limit(MAX_UNREAD_COUNT)
        .as("unread_messages");
    return database.select({ count: count() }).from(unreadMessages).prepare(statementName);
});

/** Counts the unread messages of the viewer's inbox, up to MAX_UNREAD_COUNT. */
export async function countUnreadMessages(database: Database, viewer: Viewer): Promise<number> {
    const rows = await getUnreadCountQuery(database, viewer.role === "doctor").execute({ viewerId: viewer.id });
    return getSingleRow(rows).count;
}

import { and, asc, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { decodeCursor, mapPage, toPage, type Page } from "@/http/pagination";
import { instantInputSchema } from "@/http/schemas";
import { doctors } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { isParticipant, isUnblocked } from "./participants";
import type { Message, MessageQuery } from "./schemas";
import { conversations, messages, type MessageRow } from "./tables";

interface Participants {
    patientId: string;
    doctorUserId: string | null;
    isDoctorVisible: boolean;
    isUnblocked: boolean;
}

export function toMessage({ removedAt, sentAt, ...columns }: MessageRow): Message {
    return { ...columns, removed: removedAt !== null, sentAt: sentAt.toISOString() };
}

const getParticipantsQuery = prepareQuery((database) =>
    database
        .select({ patientId: conversations.userId, doctorUserId: doctors.userId, isDoctorVisible, isUnblocked })
        .from(conversations)
        .innerJoin(doctors, eq(doctors.id, conversations.doctorId))
        .where(and(eq(conversations.id, sql.placeholder("conversationId")), isParticipant(sql.placeholder("viewerId"))))
        .prepare("get_conversation_participants"),
);

/** Throws the 404 error unless `viewerId` takes part in the conversation. */
export async function getParticipants(
    database: Database,
    conversationId: string,
    viewerId: string,
): Promise<Participants> {
    return requireRow(await getParticipantsQuery(database).execute({ conversationId, viewerId }));
}

/** Returns the other participant's user id, or null if they must receive no event from `viewerId`. */
export function getReachableCounterpartId(participants: Participants, viewerId: string): string | null {
    if (!participants.isDoctorVisible || !participants.isUnblocked) return null;
    return viewerId === participants.patientId ? participants.doctorUserId : participants.patientId;
}

const getMessagesQuery = preparePageQuery("list_messages", (database, order: MessageQuery["order"]) =>
    database
        .select()
        .from(messages)
        .where(
            and(
                eq(messages.conversationId, sql.placeholder("conversationId")),
                sql`${messages.sentAt} > ${sql.placeholder("after")} and ${messages.sentAt} < ${sql.placeholder("before")}`,
            ),
        )
        .orderBy(order === "oldest_first" ? asc(messages.sentAt) : desc(messages.sentAt)),
);

export async function listMessages(
    database: Database,
    { conversationId, viewerId }: { conversationId: string; viewerId: string },
    { since, order, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
    await getParticipants(database, conversationId, viewerId);
    const [cursorSentAt] = cursor ? decodeCursor(cursor, z.tuple([instantInputSchema])) : [];
    const isOldestFirst = order === "oldest_first";
    const rows = await getMessagesQuery(database, order, limit).execute({
        conversationId,
        after: (isOldestFirst ? (cursorSentAt ?? since) : since) ?? "-infinity",
        before: (isOldestFirst ? undefined : cursorSentAt) ?? "infinity",
    });
    return mapPage(
        toPage(rows, limit, (row) => [row.sentAt]),
        toMessage,
    );
}

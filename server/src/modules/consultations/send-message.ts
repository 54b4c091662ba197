import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { isConstraintViolation } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { getUserRoom, type SocketServer } from "@/http/socket-server";
import { doctors } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { attachPhotos } from "@/modules/media/attachments";
import { getParticipants, toMessage } from "./messages";
import { isParticipant, isUnblocked } from "./participants";
import type { Message, MessageInput } from "./schemas";
import { CLIENT_MESSAGE_ID_INDEX, conversations, designRequests, messages } from "./tables";

type NewMessage = MessageInput & { senderId: string; designRequestId?: string };

interface StoredMessage {
    message: Message;
    recipientId: string;
}

/**
 * One statement checks access, updates the conversation and inserts the message. The update locks the conversation's row
 * until commit and derives `sentAt` from the previous value, so `sentAt` strictly increases in commit order.
 */
const getInsertMessageQuery = prepareQuery((database) => {
    const senderId = sql.placeholder("senderId");
    const isFromPatient = sql<boolean>`(${conversations.userId} = ${senderId})`;
    const sentAt = sql`greatest(${sql.placeholder("now")}::timestamptz, ${conversations.lastMessageAt} + interval '1 millisecond')`;

    const conversation = database.$with("conversation").as(
        database
            .update(conversations)
            .set({
                lastMessageAt: sentAt,
                unansweredSince: sql`case when ${isFromPatient} then coalesce(${conversations.unansweredSince}, ${sentAt}) end`,
                patientReadAt: sql`case when ${isFromPatient} then ${sentAt} else ${conversations.patientReadAt} end`,
                doctorReadAt: sql`case when ${isFromPatient} then ${conversations.doctorReadAt} else ${sentAt} end`,
            })
            .from(doctors)
            .where(
                and(
                    eq(conversations.id, sql.placeholder("conversationId")),
                    eq(doctors.id, conversations.doctorId),
                    isParticipant(senderId),
                    isDoctorVisible,
                    isUnblocked,
                ),
            )
            .returning({
                id: conversations.id,
                lastMessageAt: conversations.lastMessageAt,
                isFromPatient: isFromPatient.as("is_from_patient"),
                recipientId:
                    sql<string>`case when ${isFromPatient} then ${doctors.userId} else ${conversations.userId} end`.as(
                        "recipient_id",
                    ),
            }),
    );

    const doctorReply = database
        .select({ id: conversation.id })
        .from(conversation)
        .where(sql`not ${conversation.isFromPatient}`);
    const answeredRequests = database.$with("answered_requests").as(
        database
            .update(designRequests)
            .set({ state: "answered" })
            .where(and(inArray(designRequests.conversationId, doctorReply), eq(designRequests.state, "open")))
            .returning({ id: designRequests.id }),
    );

    const newRow = database
        .select({
            id: sql`${sql.placeholder("id")}::uuid`.as("id"),
            conversationId: conversation.id,
            senderId: sql`${senderId}::uuid`.as("sender_id"),
            clientMessageId: sql`${sql.placeholder("clientMessageId")}::text`.as("client_message_id"),
            text: sql`${sql.placeholder("text")}::text`.as("text"),
            photoKey: sql`${sql.placeholder("photoKey")}::uuid`.as("photo_key"),
            treatmentId: sql`${sql.placeholder("treatmentId")}::uuid`.as("treatment_id"),
            designRequestId: sql`${sql.placeholder("designRequestId")}::uuid`.as("design_request_id"),
            sentAt: conversation.lastMessageAt,
            removedAt: sql`null::timestamptz`.as("removed_at"),
        })
        .from(conversation);

    return database
        .with(conversation, answeredRequests)
        .insert(messages)
        .select(newRow)
        .returning({
            ...getTableColumns(messages),
            recipientId: sql<string>`(select recipient_id from ${conversation})`,
        })
        .prepare("insert_message");
});

/** Stores a message without a photo attachment, or throws the reason why the sender cannot write in the conversation. */
export async function insertMessage(database: Database, newMessage: NewMessage, now: Date): Promise<StoredMessage> {
    const { conversationId, senderId, text, photoKey = null, treatmentId = null } = newMessage;
    const { clientMessageId = null, designRequestId = null } = newMessage;
    const content = { text, photoKey, treatmentId, designRequestId };
    const parameters = { id: createUuidV7(), conversationId, senderId, clientMessageId, now, ...content };
    const [row] = await getInsertMessageQuery(database).execute(parameters);
    if (!row) {
        const participants = await getParticipants(database, conversationId, senderId);
        throw new ApiError(participants.isDoctorVisible ? "conversation_blocked" : "consultation_doctor_unavailable");
    }
    const { recipientId, ...messageRow } = row;
    return { message: toMessage(messageRow), recipientId };
}

function insertPhotoMessage(
    database: Database,
    newMessage: NewMessage,
    photoKey: string,
    now: Date,
): Promise<StoredMessage> {
    return runTransaction(database, async (transaction) => {
        // The share lock orders this against a revocation, which would otherwise miss the uncommitted photo.
        await transaction
            .select({ id: doctors.id })
            .from(doctors)
            .innerJoin(conversations, eq(conversations.doctorId, doctors.id))
            .where(eq(conversations.id, newMessage.conversationId))
            .for("share", { of: doctors });
        const stored = await insertMessage(transaction, newMessage, now);
        await attachPhotos(transaction, {
            photoKeys: [photoKey],
            uploaderId: newMessage.senderId,
            owner: { type: "message", id: stored.message.id },
            access: { readerIds: [stored.recipientId] },
        });
        return stored;
    });
}

export function emitMessage(socketServer: SocketServer, { message, recipientId }: StoredMessage): void {
    socketServer.to([getUserRoom(message.senderId), getUserRoom(recipientId)]).emit("message:new", message);
}

async function findSentMessage(database: Database, newMessage: NewMessage): Promise<Message | undefined> {
    const { conversationId, senderId, clientMessageId } = newMessage;
    if (!clientMessageId) return undefined;
    const [row] = await database
        .select()
        .from(messages)
        .where(
            and(
                eq(messages.senderId, senderId),
                eq(messages.conversationId, conversationId),
                eq(messages.clientMessageId, clientMessageId),
            ),
        );
    return row && toMessage(row);
}

/** Stores a message and emits it to both participants. A repeated `clientMessageId` returns the first message. */
export async function sendMessage(
    { database, clock, socketServer }: Dependencies,
    newMessage: NewMessage,
): Promise<Message> {
    try {
        const stored = newMessage.photoKey
            ? await insertPhotoMessage(database, newMessage, newMessage.photoKey, clock.now())
            : await insertMessage(database, newMessage, clock.now());
        emitMessage(socketServer, stored);
        return stored.message;
    } catch (error) {
        if (isConstraintViolation(error, "messages_treatment_id_treatments_id_fk")) throw new ApiError("not_found");
        // A resend is also refused with an ApiError when the conversation closed after the first attempt was stored.
        const isPossibleResend = error instanceof ApiError || isConstraintViolation(error, CLIENT_MESSAGE_ID_INDEX);
        const sentMessage = isPossibleResend ? await findSentMessage(database, newMessage) : undefined;
        if (!sentMessage) throw error;
        return sentMessage;
    }
}

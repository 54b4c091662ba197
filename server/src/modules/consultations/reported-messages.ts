import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { doctors } from "@/modules/catalog/tables";
import { deletePhotos, updatePhotoAccess } from "@/modules/media/attachments";
import { isParticipant } from "./participants";
import { conversations, designRequests, messages, type MessageRow } from "./tables";

/** Returns the message if `userId` takes part in its conversation, or throws the 404 error. */
export async function getReadableMessage(database: Database, messageId: string, userId: string): Promise<MessageRow> {
    const rows = await database
        .select({ message: messages })
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .innerJoin(doctors, eq(doctors.id, conversations.doctorId))
        .where(and(eq(messages.id, messageId), isParticipant(userId)));
    return requireRow(rows).message;
}

/** Grants or ends reviewers' access to the photo of a reported message. The participants keep theirs. */
export async function setMessageReviewerAccess(
    database: Database,
    messageId: string,
    isReviewerReadable: boolean,
): Promise<void> {
    const photoKey = database.select({ photoKey: messages.photoKey }).from(messages).where(eq(messages.id, messageId));
    await updatePhotoAccess(database, photoKey, { isReviewerReadable });
}

/** Erases the content of a message and deletes its photo. The row stays, so that the chat shows the removal. */
export async function removeMessage(database: Database, messageId: string, now: Date): Promise<void> {
    const [message] = await database.select().from(messages).where(eq(messages.id, messageId));
    if (!message) return;
    await database
        .update(messages)
        .set({ text: "", photoKey: null, treatmentId: null, designRequestId: null, removedAt: now })
        .where(eq(messages.id, messageId));
    if (message.photoKey) await deletePhotos(database, [message.photoKey]);
    if (message.designRequestId) {
        await database.update(designRequests).set({ goals: "" }).where(eq(designRequests.id, message.designRequestId));
    }
}

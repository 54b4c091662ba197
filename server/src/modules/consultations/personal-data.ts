import { and, asc, eq, inArray, max, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { doctors } from "@/modules/catalog/tables";
import { deletePhotosWhere } from "@/modules/media/attachments";
import { photos } from "@/modules/media/tables";
import { conversations, designRequests, messages, type DesignRequestRow, type MessageRow } from "./tables";

interface ConsultationData {
    messages: MessageRow[];
    designRequests: DesignRequestRow[];
}

/** Returns the messages that `userId` sent, and their design requests. */
export async function exportConsultationData(database: Database, userId: string): Promise<ConsultationData> {
    return {
        messages: await database
            .select()
            .from(messages)
            .where(eq(messages.senderId, userId))
            .orderBy(asc(messages.sentAt)),
        designRequests: await database
            .select()
            .from(designRequests)
            .where(eq(designRequests.userId, userId))
            .orderBy(asc(designRequests.createdAt)),
    };
}

/** Deletes the messages of the doctor whose account is `userId`. Each conversation then ends with the patient's last one. */
async function deleteDoctorMessages(database: Database, userId: string): Promise<void> {
    await database.delete(messages).where(eq(messages.senderId, userId));
    const lastSentAt = database
        .select({ sentAt: max(messages.sentAt) })
        .from(messages)
        .where(eq(messages.conversationId, conversations.id));
    await database
        .update(conversations)
        .set({ lastMessageAt: sql`${lastSentAt}` })
        .from(doctors)
        .where(and(eq(doctors.id, conversations.doctorId), eq(doctors.userId, userId)));
}

/** Deletes a patient's conversations with the doctors' replies and photos, and the messages that a doctor sent. */
export async function deleteConsultationData(database: Database, userId: string): Promise<void> {
    const conversationMessageIds = database
        .select({ id: messages.id })
        .from(messages)
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(eq(conversations.userId, userId));
    await deletePhotosWhere(
        database,
        and(eq(photos.ownerType, "message"), inArray(photos.ownerId, conversationMessageIds)),
    );
    await database.delete(conversations).where(eq(conversations.userId, userId));
    await deleteDoctorMessages(database, userId);
}

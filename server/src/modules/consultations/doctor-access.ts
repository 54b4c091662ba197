import { and, eq, isNotNull } from "drizzle-orm";
import type { Database } from "@/database/client";
import { doctors } from "@/modules/catalog/tables";
import { unshareFaceAnalysis } from "@/modules/face-analyses/sharing";
import { updatePhotoAccess } from "@/modules/media/attachments";
import { createNotification } from "@/modules/notifications/create-notification";
import { conversations, designRequests, messages } from "./tables";

async function setPatientPhotoReaders(database: Database, doctorId: string, readerIds: string[]): Promise<void> {
    const photoKeys = database
        .select({ photoKey: messages.photoKey })
        .from(conversations)
        .innerJoin(
            messages,
            and(eq(messages.conversationId, conversations.id), eq(messages.senderId, conversations.userId)),
        )
        .where(eq(conversations.doctorId, doctorId));
    await updatePhotoAccess(database, photoKeys, { readerIds });
}

async function unshareAnalyses(database: Database, doctorId: string): Promise<void> {
    const isSharing = and(eq(designRequests.doctorId, doctorId), isNotNull(designRequests.faceAnalysisId));
    for (const { faceAnalysisId } of await database.select().from(designRequests).where(isSharing)) {
        if (faceAnalysisId) await unshareFaceAnalysis(database, { analysisId: faceAnalysisId, doctorId });
    }
    await database.update(designRequests).set({ faceAnalysisId: null }).where(isSharing);
}

/** Ends the doctor's access to patients' photos and analyses, and closes the design requests that they have not answered. */
export async function endDoctorConversationAccess(database: Database, doctorId: string, now: Date): Promise<void> {
    await setPatientPhotoReaders(database, doctorId, []);
    await unshareAnalyses(database, doctorId);
    const closedRequests = await database
        .update(designRequests)
        .set({ state: "closed" })
        .where(and(eq(designRequests.doctorId, doctorId), eq(designRequests.state, "open")))
        .returning();
    for (const { userId, conversationId } of closedRequests) {
        const link = { type: "conversation", id: conversationId } as const;
        await createNotification(database, { userId, kind: "design_request_unanswerable", link }, now);
    }
}

/** Restores a reinstated doctor's access to the photos in their conversations. */
export async function restoreDoctorConversationAccess(database: Database, doctorId: string): Promise<void> {
    const [doctor] = await database.select({ userId: doctors.userId }).from(doctors).where(eq(doctors.id, doctorId));
    if (doctor?.userId) await setPatientPhotoReaders(database, doctorId, [doctor.userId]);
}

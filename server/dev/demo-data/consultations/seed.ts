import path from "node:path";
import { eq } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { doctors, treatments } from "@/modules/catalog/tables";
import { createDesignRequest } from "@/modules/consultations/design-requests/commands";
import { openConversation } from "@/modules/consultations/open-conversation";
import { sendMessage } from "@/modules/consultations/send-message";
import { storeArtwork } from "@/modules/media/artwork";
import { photos } from "@/modules/media/tables";
import { addMilliseconds, MINUTE_MS } from "@/utils/time";
import { TRANSCRIPTS, type Transcript } from "./transcripts";

/** Stores an artwork as an unattached upload of `uploaderId`, which is what sending a photo requires. */
async function storeUpload(dependencies: Dependencies, artworkName: string, uploaderId: string): Promise<string> {
    const filePath = path.join(import.meta.dirname, "../artwork", `${artworkName}.webp`);
    const owner = { type: "message", id: uploaderId } as const;
    const photoKey = await storeArtwork(dependencies, filePath, { owner, access: {}, uploaderId });
    await dependencies.database.update(photos).set({ ownerType: null, ownerId: null }).where(eq(photos.key, photoKey));
    return photoKey;
}

async function getTreatmentId({ database }: Dependencies, slug: string): Promise<string> {
    return getSingleRow(await database.select().from(treatments).where(eq(treatments.slug, slug))).id;
}

async function seedTranscript(dependencies: Dependencies, transcript: Transcript): Promise<void> {
    const { database, clock } = dependencies;
    const patient = getSingleRow(
        await database.select().from(users).where(eq(users.nickname, transcript.patientNickname)),
    );
    const doctor = getSingleRow(
        await database.select().from(doctors).where(eq(doctors.nameEn, transcript.doctorNameEn)),
    );

    for (const { sender, minutesAgo, text = "", artworkName, treatmentSlug, designRequest } of transcript.lines) {
        const sentAt = addMilliseconds(clock.now(), -minutesAgo * MINUTE_MS);
        const pastDependencies = { ...dependencies, clock: { now: () => sentAt } };
        if (designRequest) {
            await createDesignRequest(pastDependencies, patient.id, {
                ...designRequest,
                goals: text,
                doctorId: doctor.id,
            });
            continue;
        }
        const senderId = sender === "patient" ? patient.id : doctor.userId;
        if (!senderId) throw new Error(`Doctor ${transcript.doctorNameEn} has no userId`);
        await sendMessage(pastDependencies, {
            conversationId: await openConversation(
                database,
                { userId: patient.id, doctorId: doctor.id, channel: "consultation" },
                sentAt,
            ),
            senderId,
            text,
            photoKey: artworkName && (await storeUpload(dependencies, artworkName, senderId)),
            treatmentId: treatmentSlug && (await getTreatmentId(dependencies, treatmentSlug)),
        });
    }
}

export async function seedConsultations(dependencies: Dependencies): Promise<void> {
    for (const transcript of TRANSCRIPTS) await seedTranscript(dependencies, transcript);
}

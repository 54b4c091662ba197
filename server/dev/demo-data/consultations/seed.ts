import { readFile } from "node:fs/promises";
import { eq } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { doctors, treatments } from "@/modules/catalog/tables";
import { createDesignRequest } from "@/modules/consultations/design-requests/commands";
import { openConversation } from "@/modules/consultations/open-conversation";
import { sendMessage } from "@/modules/consultations/send-message";
import { addMilliseconds, MINUTE_MS } from "@/utils/time";
import { getArtworkPath, storeDemoUpload } from "../artwork-files";
import { freezeClock } from "../freeze-clock";
import { TRANSCRIPTS, type Transcript } from "./transcripts";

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
        const pastDependencies = freezeClock(dependencies, sentAt);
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
            photoKey:
                artworkName &&
                (await storeDemoUpload(dependencies, senderId, await readFile(getArtworkPath(artworkName)))),
            treatmentId: treatmentSlug && (await getTreatmentId(dependencies, treatmentSlug)),
        });
    }
}

export async function seedConsultations(dependencies: Dependencies): Promise<void> {
    for (const transcript of TRANSCRIPTS) await seedTranscript(dependencies, transcript);
}

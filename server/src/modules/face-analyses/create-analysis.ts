import { and, eq, isNull } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import { getSingleRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { attachPhotos } from "@/modules/media/attachments";
import { photos } from "@/modules/media/tables";
import { deleteUpload } from "@/modules/media/uploads";
import { ORIGINAL_VARIANT } from "@/modules/media/variants";
import { lockConsent, recordConsent } from "./consent";
import { CONSENT_VERSION } from "./schemas";
import { faceAnalyses, type FaceAnalysisRow } from "./tables";

async function analyzeUpload(dependencies: Dependencies, userId: string, photoKey: string): Promise<FaceAnalysisRow> {
    const { database, photoStore, faceAnalyzer, clock } = dependencies;
    const [photo] = await database
        .select()
        .from(photos)
        .where(and(eq(photos.key, photoKey), eq(photos.uploaderId, userId), isNull(photos.ownerId)));
    const bytes = photo && (await photoStore.read(photoKey, ORIGINAL_VARIANT));
    if (!photo || !bytes) throw new ApiError("photo_unavailable");

    await recordConsent(database, userId, clock.now());
    const assessment = await faceAnalyzer.analyze({ bytes, fileName: photo.fileName });

    return runTransaction(database, async (transaction) => {
        if (!(await lockConsent(transaction, userId))) throw new ApiError("face_consent_required");
        const id = createUuidV7();
        const owner = { type: "face_analysis", id } as const;
        await attachPhotos(transaction, { photoKeys: [photoKey], uploaderId: userId, owner, access: {} });
        const values = {
            ...assessment,
            id,
            userId,
            consentVersion: CONSENT_VERSION,
            photoKey,
            photoWidth: photo.width,
            photoHeight: photo.height,
            createdAt: clock.now(),
        };
        return getSingleRow(await transaction.insert(faceAnalyses).values(values).returning());
    });
}

/** Returns an unsaved analysis of the upload, or the existing one on a retry. On any error the upload is deleted. */
export async function createAnalysis(
    dependencies: Dependencies,
    userId: string,
    { photoKey, consentVersion }: { photoKey: string; consentVersion?: number },
): Promise<FaceAnalysisRow> {
    const [existingAnalysis] = await dependencies.database
        .select()
        .from(faceAnalyses)
        .where(and(eq(faceAnalyses.photoKey, photoKey), eq(faceAnalyses.userId, userId)));
    if (existingAnalysis) return existingAnalysis;
    try {
        if (consentVersion !== CONSENT_VERSION) throw new ApiError("face_consent_required");
        return await analyzeUpload(dependencies, userId, photoKey);
    } catch (error) {
        await deleteUpload(dependencies, userId, photoKey);
        throw error;
    }
}

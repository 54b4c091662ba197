import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { doctors } from "@/modules/catalog/tables";
import { setPhotoAccess } from "@/modules/media/attachments";
import { isOwnAnalysis } from "./retention";
import { faceAnalyses, faceAnalysisShares, type FaceAnalysisRow } from "./tables";

interface Share {
    analysisId: string;
    doctorId: string;
}

async function updatePhotoReaders(transaction: Database, analysis: FaceAnalysisRow): Promise<void> {
    const readers = await transaction
        .select({ userId: doctors.userId })
        .from(faceAnalysisShares)
        .innerJoin(doctors, eq(doctors.id, faceAnalysisShares.doctorId))
        .where(eq(faceAnalysisShares.analysisId, analysis.id));
    await setPhotoAccess(transaction, [analysis.photoKey], {
        readerIds: readers.flatMap(({ userId }) => userId ?? []),
    });
}

/** Lets the doctor read the analysis and its photo. Throws `not_found` unless it is a saved analysis of `ownerId`. */
export async function shareFaceAnalysis(
    transaction: Database,
    { analysisId, doctorId, ownerId }: Share & { ownerId: string },
): Promise<void> {
    const condition = and(isOwnAnalysis(ownerId, analysisId), eq(faceAnalyses.saved, true));
    const analysis = requireRow(await transaction.select().from(faceAnalyses).where(condition).for("update"));
    await transaction.insert(faceAnalysisShares).values({ analysisId, doctorId }).onConflictDoNothing();
    await updatePhotoReaders(transaction, analysis);
}

/** Ends the doctor's access. Does nothing if the analysis was deleted or is not shared. */
export async function unshareFaceAnalysis(transaction: Database, { analysisId, doctorId }: Share): Promise<void> {
    const [analysis] = await transaction
        .select()
        .from(faceAnalyses)
        .where(eq(faceAnalyses.id, analysisId))
        .for("update");
    if (!analysis) return;
    await transaction
        .delete(faceAnalysisShares)
        .where(and(eq(faceAnalysisShares.analysisId, analysisId), eq(faceAnalysisShares.doctorId, doctorId)));
    await updatePhotoReaders(transaction, analysis);
}

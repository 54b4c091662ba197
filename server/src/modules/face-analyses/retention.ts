import { and, eq, lte, not, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { deletePhotos } from "@/modules/media/attachments";
import { addMilliseconds, MINUTE_MS } from "@/utils/time";
import { faceAnalyses, type FaceAnalysisRow } from "./tables";

/** The purge runs every 5 minutes, so an unsaved analysis is gone within the hour even if one run is missed. */
export const UNSAVED_LIFETIME_MS = 50 * MINUTE_MS;

export function isOwnAnalysis(userId: string, analysisId: string): SQL | undefined {
    return and(eq(faceAnalyses.id, analysisId), eq(faceAnalyses.userId, userId));
}

export async function saveAnalysis(database: Database, userId: string, analysisId: string): Promise<FaceAnalysisRow> {
    return requireRow(
        await database.update(faceAnalyses).set({ saved: true }).where(isOwnAnalysis(userId, analysisId)).returning(),
    );
}

/** Deletes the matching analyses with their photos, and returns their count. */
export async function deleteAnalysesWhere(transaction: Database, condition: SQL | undefined): Promise<number> {
    if (!condition) throw new Error("deleteAnalysesWhere requires a condition");
    const rows = await transaction.delete(faceAnalyses).where(condition).returning({ photoKey: faceAnalyses.photoKey });
    await deletePhotos(
        transaction,
        rows.map(({ photoKey }) => photoKey),
    );
    return rows.length;
}

export async function deleteAnalysis(database: Database, userId: string, analysisId: string): Promise<void> {
    const deletedCount = await runTransaction(database, (transaction) =>
        deleteAnalysesWhere(transaction, isOwnAnalysis(userId, analysisId)),
    );
    if (deletedCount === 0) throw new ApiError("not_found");
}

export async function purgeUnsavedAnalyses({ database, clock }: Dependencies): Promise<void> {
    const isExpired = lte(faceAnalyses.createdAt, addMilliseconds(clock.now(), -UNSAVED_LIFETIME_MS));
    await runTransaction(database, (transaction) =>
        deleteAnalysesWhere(transaction, and(not(faceAnalyses.saved), isExpired)),
    );
}

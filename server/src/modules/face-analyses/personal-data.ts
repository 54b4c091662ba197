import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getConsent, withdrawConsent } from "./consent";
import type { FaceConsent } from "./schemas";
import { faceAnalyses, type FaceAnalysisRow } from "./tables";

export async function exportFaceAnalysisData(
    database: Database,
    userId: string,
): Promise<{ faceConsent: FaceConsent; faceAnalyses: FaceAnalysisRow[] }> {
    return {
        faceConsent: await getConsent(database, userId),
        faceAnalyses: await database
            .select()
            .from(faceAnalyses)
            .where(eq(faceAnalyses.userId, userId))
            .orderBy(faceAnalyses.createdAt),
    };
}

export function deleteFaceAnalysisData(transaction: Database, userId: string): Promise<void> {
    return withdrawConsent(transaction, userId);
}

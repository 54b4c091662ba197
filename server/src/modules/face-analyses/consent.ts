import { eq, ne, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { deleteAnalysesWhere } from "./retention";
import { CONSENT_VERSION, type FaceConsent } from "./schemas";
import { faceAnalyses, faceConsents } from "./tables";

const getConsentQuery = prepareQuery((database) =>
    database
        .select()
        .from(faceConsents)
        .where(eq(faceConsents.userId, sql.placeholder("userId")))
        .prepare("get_face_consent"),
);

export async function getConsent(database: Database, userId: string): Promise<FaceConsent> {
    const [consent] = await getConsentQuery(database).execute({ userId });
    return { version: consent?.version ?? null, grantedAt: consent?.grantedAt.toISOString() ?? null };
}

/** Records consent to the current notice, keeping the time at which that version was first accepted. */
export async function recordConsent(database: Database, userId: string, now: Date): Promise<void> {
    const consent = { version: CONSENT_VERSION, grantedAt: now };
    await database
        .insert(faceConsents)
        .values({ userId, ...consent })
        .onConflictDoUpdate({
            target: faceConsents.userId,
            set: consent,
            setWhere: ne(faceConsents.version, CONSENT_VERSION),
        });
}

/** Locks the consent row until the transaction ends, which serializes a new analysis with a withdrawal. */
export async function lockConsent(transaction: Database, userId: string): Promise<boolean> {
    const rows = await transaction.select().from(faceConsents).where(eq(faceConsents.userId, userId)).for("update");
    return rows.length > 0;
}

/** Deletes the consent with every analysis and face photo that was processed under it. */
export async function withdrawConsent(transaction: Database, userId: string): Promise<void> {
    await lockConsent(transaction, userId);
    await deleteAnalysesWhere(transaction, eq(faceAnalyses.userId, userId));
    await transaction.delete(faceConsents).where(eq(faceConsents.userId, userId));
}

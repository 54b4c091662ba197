import { isDeepStrictEqual } from "node:util";
import { z } from "@hono/zod-openapi";
import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { createTextSchema, idSchema } from "@/http/schemas";
import { replacePhotos } from "@/modules/media/attachments";
import { indexTreatments, listTreatmentKeywords } from "../search-index";
import { ANAESTHESIA_TYPES, CATEGORIES, treatments, type TreatmentRow } from "../tables";
import { PUBLIC_ACCESS, toPhotoKeys } from "./photos";

export const treatmentInputSchema = z
    .object({
        category: z.enum(CATEGORIES),
        name: createTextSchema({ max: 40 }),
        nameEn: createTextSchema({ max: 80 }),
        summary: createTextSchema({ max: 200 }),
        summaryEn: createTextSchema({ max: 300 }),
        description: createTextSchema({ max: 4000 }),
        descriptionEn: createTextSchema({ max: 4000 }),
        risks: createTextSchema({ max: 4000 }),
        risksEn: createTextSchema({ max: 4000 }),
        aliases: z.array(createTextSchema({ max: 60 })).max(30),
        anaesthesia: z.enum(ANAESTHESIA_TYPES),
        recoveryDays: z.int().min(0).max(730),
        photoKey: idSchema.nullable(),
    })
    .openapi("TreatmentInput");

export type TreatmentInput = z.infer<typeof treatmentInputSchema>;

function replaceTreatmentPhoto(transaction: Database, treatment: TreatmentRow, uploaderId: string): Promise<void> {
    return replacePhotos(transaction, {
        photoKeys: toPhotoKeys(treatment.photoKey),
        uploaderId,
        owner: { type: "treatment", id: treatment.id },
        access: PUBLIC_ACCESS,
    });
}

export async function createTreatment(
    transaction: Database,
    input: TreatmentInput,
    uploaderId: string,
): Promise<TreatmentRow> {
    const treatment = getSingleRow(await transaction.insert(treatments).values(input).returning());
    await replaceTreatmentPhoto(transaction, treatment, uploaderId);
    await indexTreatments(transaction, [treatment.id]);
    return treatment;
}

export async function updateTreatment(
    transaction: Database,
    treatmentId: string,
    changes: Partial<TreatmentInput>,
    uploaderId: string,
): Promise<TreatmentRow> {
    const isTarget = eq(treatments.id, treatmentId);
    const previous = requireRow(await transaction.select().from(treatments).where(isTarget).for("no key update"));
    if (Object.keys(changes).length === 0) return previous;
    const treatment = getSingleRow(await transaction.update(treatments).set(changes).where(isTarget).returning());
    if (treatment.photoKey !== previous.photoKey) await replaceTreatmentPhoto(transaction, treatment, uploaderId);
    // Indexing also reads every listing of the treatment, so it runs only when a search term changed.
    if (!isDeepStrictEqual(listTreatmentKeywords(treatment), listTreatmentKeywords(previous))) {
        await indexTreatments(transaction, [treatmentId]);
    }
    return treatment;
}

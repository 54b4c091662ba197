import { isDeepStrictEqual } from "node:util";
import { z } from "@hono/zod-openapi";
import { asc, eq, gt } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { decodeIdCursor, mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { idSchema } from "@/http/schemas";
import {
    createTreatment,
    treatmentInputSchema,
    updateTreatment,
    type TreatmentInput,
} from "@/modules/catalog/management/treatments";
import { listTreatmentKeywords } from "@/modules/catalog/search-index";
import { treatments, type TreatmentRow } from "@/modules/catalog/tables";
import { enqueueDiaryIndexing } from "@/modules/diaries/search-index";
import { recordDecision } from "../decisions";

/** A treatment in both languages. */
export const editableTreatmentSchema = z
    .object({ id: idSchema, ...treatmentInputSchema.shape })
    .openapi("EditableTreatment");

type EditableTreatment = z.infer<typeof editableTreatmentSchema>;

function toEditableTreatment({ slug, searchVector, ...treatment }: TreatmentRow): EditableTreatment {
    return treatment;
}

export async function listEditableTreatments(
    database: Database,
    { cursor, limit }: PageQuery,
): Promise<Page<EditableTreatment>> {
    const cursorId = decodeIdCursor(cursor);
    const rows = await database
        .select()
        .from(treatments)
        .where(cursorId ? gt(treatments.id, cursorId) : undefined)
        .orderBy(asc(treatments.id))
        .limit(limit + 1);
    return mapPage(
        toPage(rows, limit, ({ id }) => [id]),
        toEditableTreatment,
    );
}

export async function getEditableTreatment(database: Database, treatmentId: string): Promise<EditableTreatment> {
    return toEditableTreatment(
        requireRow(await database.select().from(treatments).where(eq(treatments.id, treatmentId))),
    );
}

export function addTreatment(
    { database, clock }: Dependencies,
    reviewerId: string,
    input: TreatmentInput,
): Promise<EditableTreatment> {
    return runTransaction(database, async (transaction) => {
        const treatment = await createTreatment(transaction, input, reviewerId);
        const subject = { subjectType: "treatment", subjectId: treatment.id } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action: "create", createdAt: clock.now() });
        return toEditableTreatment(treatment);
    });
}

export function editTreatment(
    { database, clock }: Dependencies,
    { reviewerId, treatmentId }: { reviewerId: string; treatmentId: string },
    changes: Partial<TreatmentInput>,
): Promise<EditableTreatment> {
    return runTransaction(database, async (transaction) => {
        const previousKeywords = listTreatmentKeywords(await getEditableTreatment(transaction, treatmentId));
        const treatment = await updateTreatment(transaction, treatmentId, changes, reviewerId);
        if (!isDeepStrictEqual(listTreatmentKeywords(treatment), previousKeywords)) {
            await enqueueDiaryIndexing(transaction, "treatmentId", treatmentId);
        }
        const subject = { subjectType: "treatment", subjectId: treatment.id } as const;
        await recordDecision(transaction, { reviewerId, ...subject, action: "edit", createdAt: clock.now() });
        return toEditableTreatment(treatment);
    });
}

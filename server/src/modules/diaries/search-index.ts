import { and, eq, gt } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import { createSearchVector } from "@/database/search-vector";
import { enqueueJob, type Job } from "@/jobs/job";
import { listTreatmentKeywords } from "@/modules/catalog/search-index";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { listPublishedEntries } from "./entries";
import type { EntryContent } from "./entry-rules";
import { diaries } from "./tables";

/** A diary's reference to a record whose names are in its search vector and can change. */
type NamedReference = "treatmentId" | "doctorId";

/** A run stays well below the minute after which `unlock_abandoned_jobs` hands a job to another worker. */
export const INDEXING_BATCH_SIZE = 100;

/** A diary is found by its public `entries`, and by the names of its treatment, clinic and doctor. */
export async function buildSearchVector(database: Database, diaryId: string, entries: EntryContent[]): Promise<string> {
    if (entries.length === 0) return "";
    const { name, nameEn, aliases, category } = treatments;
    const { treatment, ...providerNames } = getSingleRow(
        await database
            .select({
                treatment: { name, nameEn, aliases, category },
                clinicName: clinics.name,
                clinicNameEn: clinics.nameEn,
                doctorName: doctors.name,
                doctorNameEn: doctors.nameEn,
            })
            .from(diaries)
            .innerJoin(treatments, eq(treatments.id, diaries.treatmentId))
            .leftJoin(clinics, eq(clinics.id, diaries.clinicId))
            .leftJoin(doctors, eq(doctors.id, diaries.doctorId))
            .where(eq(diaries.id, diaryId)),
    );
    return createSearchVector({
        keywords: [...listTreatmentKeywords(treatment), ...Object.values(providerNames)],
        texts: entries.flatMap(({ title, text }) => [title, text]),
    });
}

async function indexDiary(transaction: Database, diaryId: string): Promise<void> {
    const isTarget = eq(diaries.id, diaryId);
    // The lock precedes the read, so that an entry that is hidden concurrently is not indexed again.
    await transaction.select({ id: diaries.id }).from(diaries).where(isTarget).for("no key update");
    const entries = await listPublishedEntries(transaction, [diaryId]);
    await transaction
        .update(diaries)
        .set({ searchVector: await buildSearchVector(transaction, diaryId, entries) })
        .where(isTarget);
}

/** Indexes the batch of diaries that follows `afterDiaryId`, and enqueues the next one. */
export const indexDiariesJob: Job<{ reference: NamedReference; id: string; afterDiaryId?: string }> = {
    name: "index_diaries",
    async run({ database }, { reference, id, afterDiaryId }) {
        const rows = await database
            .select({ diaryId: diaries.id })
            .from(diaries)
            .where(and(eq(diaries[reference], id), afterDiaryId ? gt(diaries.id, afterDiaryId) : undefined))
            .orderBy(diaries.id)
            .limit(INDEXING_BATCH_SIZE);
        for (const { diaryId } of rows) {
            await runTransaction(database, (transaction) => indexDiary(transaction, diaryId));
        }

        const lastRow = rows[INDEXING_BATCH_SIZE - 1];
        if (lastRow) await enqueueJob(database, indexDiariesJob, { reference, id, afterDiaryId: lastRow.diaryId });
    },
};

/** Call it when the treatment or doctor `id` is renamed. A treatment can have too many diaries for one request. */
export function enqueueDiaryIndexing(transaction: Database, reference: NamedReference, id: string): Promise<void> {
    return enqueueJob(transaction, indexDiariesJob, { reference, id }, { jobKey: `index_diaries:${id}` });
}

import { eq, sql } from "drizzle-orm";
import type { Database, Transaction } from "@/database/client";
import { requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { listPublishedEntries, listSubmittedEntries } from "./entries";
import { getAspectRatio, refreshEntryPhotos } from "./entry-photos";
import { summarizeEntries } from "./entry-rules";
import { buildSearchVector } from "./search-index";
import { clinicDiaryTotals, diaries, type DiaryRow } from "./tables";

/** Every change to a diary's entries holds this lock and ends with `refreshDiary`. */
export async function lockDiary(transaction: Transaction, diaryId: string): Promise<DiaryRow> {
    return requireRow(await transaction.select().from(diaries).where(eq(diaries.id, diaryId)).for("no key update"));
}

export async function lockPublishedDiary(transaction: Transaction, diaryId: string): Promise<DiaryRow> {
    const diary = await lockDiary(transaction, diaryId);
    if (diary.status !== "published") throw new ApiError("not_found");
    return diary;
}

/** Updates the clinic's total for `diary` moving to `nextStatus`. */
export async function updateClinicTotal(
    database: Database,
    diary: DiaryRow,
    nextStatus: DiaryRow["status"] | "deleted",
): Promise<void> {
    const delta = Number(nextStatus === "published") - Number(diary.status === "published");
    if (delta === 0 || !diary.verified || !diary.clinicId) return;
    await database
        .insert(clinicDiaryTotals)
        .values({ clinicId: diary.clinicId, diaryCount: delta })
        .onConflictDoUpdate({
            target: clinicDiaryTotals.clinicId,
            set: { diaryCount: sql`${clinicDiaryTotals.diaryCount} + ${delta}` },
        });
}

/** Recomputes everything that follows from the entries of the locked `diary`, and increments its revision. */
export async function refreshDiary(transaction: Transaction, diary: DiaryRow, now: Date): Promise<void> {
    const submittedEntries = await listSubmittedEntries(transaction, [diary.id]);
    const publishedEntries = await listPublishedEntries(transaction, [diary.id]);
    const hasPendingEntry = submittedEntries.some((entry) => entry.status === "pending");
    const unpublishedStatus = hasPendingEntry ? "pending" : "hidden";
    const status = publishedEntries.length > 0 ? "published" : unpublishedStatus;
    const summary = summarizeEntries(publishedEntries);

    await transaction
        .update(diaries)
        .set({
            ...summary,
            status,
            revision: diary.revision + 1,
            submittedAt: hasPendingEntry ? (diary.submittedAt ?? now) : null,
            coverAspectRatio: await getAspectRatio(transaction, summary.coverPhotoKey),
            searchVector: await buildSearchVector(transaction, diary.id, publishedEntries),
        })
        .where(eq(diaries.id, diary.id));
    await updateClinicTotal(transaction, diary, status);
    await refreshEntryPhotos(transaction, submittedEntries, publishedEntries);
}

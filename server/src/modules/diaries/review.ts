import { and, eq, inArray } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { listSubmittedEntries } from "./entries";
import { refreshDiary } from "./publication";
import { diaries, diaryEntries, publishedDiaryEntries, type DiaryRow } from "./tables";

// Each function takes a diary that the caller has locked with `lockDiary`.

/** Publishes the pending entries. A new entry moves the diary to the top of the feed; an edit does not. */
export async function approvePendingEntries(transaction: Transaction, diary: DiaryRow, now: Date): Promise<void> {
    const submittedEntries = await listSubmittedEntries(transaction, [diary.id]);
    const pendingEntries = submittedEntries.filter(({ status }) => status === "pending");
    const entryIds = pendingEntries.map(({ id }) => id);
    const { treatmentId, verified } = diary;

    const { rowCount: replacedCount } = await transaction
        .delete(publishedDiaryEntries)
        .where(inArray(publishedDiaryEntries.id, entryIds));
    await transaction
        .insert(publishedDiaryEntries)
        .values(
            pendingEntries.map(({ status, rejectionReason, ...content }) => ({ ...content, treatmentId, verified })),
        );
    await transaction.update(diaryEntries).set({ status: "approved" }).where(inArray(diaryEntries.id, entryIds));
    if (replacedCount !== entryIds.length) {
        await transaction.update(diaries).set({ publishedAt: now }).where(eq(diaries.id, diary.id));
    }
    await refreshDiary(transaction, diary, now);
}

/** Rejects the pending entries. Content that was approved earlier stays public. */
export async function rejectPendingEntries(
    transaction: Transaction,
    diary: DiaryRow,
    rejectionReason: string,
    now: Date,
): Promise<void> {
    await transaction
        .update(diaryEntries)
        .set({ status: "rejected", rejectionReason })
        .where(and(eq(diaryEntries.diaryId, diary.id), eq(diaryEntries.status, "pending")));
    await refreshDiary(transaction, diary, now);
}

/** Withdraws all public content and rejects every entry, which the author may edit and resubmit. */
export async function hideDiary(
    transaction: Transaction,
    diary: DiaryRow,
    rejectionReason: string,
    now: Date,
): Promise<void> {
    await transaction.delete(publishedDiaryEntries).where(eq(publishedDiaryEntries.diaryId, diary.id));
    await transaction
        .update(diaryEntries)
        .set({ status: "rejected", rejectionReason })
        .where(eq(diaryEntries.diaryId, diary.id));
    await refreshDiary(transaction, diary, now);
}

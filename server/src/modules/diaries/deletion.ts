import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { deleteEntryPhotos } from "./entry-photos";
import { updateClinicTotal } from "./publication";
import { diaries, diaryEntries, type DiaryRow } from "./tables";

/** Deletes `diary` with its entries, photos, likes and comments. The caller holds the diary's row lock. */
export async function deleteLockedDiary(transaction: Database, diary: DiaryRow): Promise<void> {
    const entries = await transaction
        .select({ id: diaryEntries.id })
        .from(diaryEntries)
        .where(eq(diaryEntries.diaryId, diary.id));
    await deleteEntryPhotos(transaction, entries);
    await transaction.delete(diaries).where(eq(diaries.id, diary.id));
    await updateClinicTotal(transaction, diary, "deleted");
}

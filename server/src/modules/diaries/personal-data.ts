import { eq, inArray, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { deleteLockedDiary } from "./deletion";
import { listPublishedEntries, listSubmittedEntries } from "./entries";
import { diaries, diaryComments, diaryLikes } from "./tables";

export async function exportDiaryData(
    database: Database,
    userId: string,
): Promise<{ diaries: object[]; comments: object[]; likedDiaryIds: string[] }> {
    const { id, orderId, treatmentId, clinicId, doctorId, verified, status, createdAt } = diaries;
    const ownDiaries = await database
        .select({ id, orderId, treatmentId, clinicId, doctorId, verified, status, createdAt })
        .from(diaries)
        .where(eq(diaries.authorId, userId));
    const diaryIds = ownDiaries.map((diary) => diary.id);
    const submittedEntries = await listSubmittedEntries(database, diaryIds);
    const publishedEntries = await listPublishedEntries(database, diaryIds);
    const likes = await database.select().from(diaryLikes).where(eq(diaryLikes.userId, userId));
    return {
        diaries: ownDiaries.map((diary) => ({
            ...diary,
            entries: submittedEntries.filter(({ diaryId }) => diaryId === diary.id),
            publishedEntries: publishedEntries.filter(({ diaryId }) => diaryId === diary.id),
        })),
        comments: await database.select().from(diaryComments).where(eq(diaryComments.authorId, userId)),
        likedDiaryIds: likes.map(({ diaryId }) => diaryId),
    };
}

/** Deletes the user's diaries, comments and likes, and corrects the totals that counted them. */
export async function deleteDiaryData(transaction: Database, userId: string): Promise<void> {
    const affectedDiaryIds = union(
        transaction.select({ id: diaries.id }).from(diaries).where(eq(diaries.authorId, userId)),
        transaction.select({ id: diaryLikes.diaryId }).from(diaryLikes).where(eq(diaryLikes.userId, userId)),
        transaction.select({ id: diaryComments.diaryId }).from(diaryComments).where(eq(diaryComments.authorId, userId)),
    );
    // Locking in id order prevents a deadlock between two account deletions.
    const affectedDiaries = await transaction
        .select()
        .from(diaries)
        .where(inArray(diaries.id, affectedDiaryIds))
        .orderBy(diaries.id)
        .for("no key update");

    await transaction.execute(sql`
        with deleted as (delete from ${diaryLikes} where user_id = ${userId} returning diary_id)
        update ${diaries} set like_count = like_count - 1 where id in (select diary_id from deleted)`);
    await transaction.execute(sql`
        with deleted as (delete from ${diaryComments} where author_id = ${userId} returning diary_id)
        update ${diaries} set comment_count = comment_count - totals.deleted_count
        from (select diary_id, count(*) as deleted_count from deleted group by diary_id) totals
        where id = totals.diary_id`);
    for (const diary of affectedDiaries) {
        if (diary.authorId === userId) await deleteLockedDiary(transaction, diary);
    }
}

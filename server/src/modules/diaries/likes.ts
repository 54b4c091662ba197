import { and, eq } from "drizzle-orm";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { lockPublishedDiary } from "./publication";
import type { LikeState } from "./schemas";
import { diaries, diaryLikes } from "./tables";

/** Sets whether `userId` likes the diary. Repeating the call changes nothing. */
export function setLike(
    { database }: Dependencies,
    like: { diaryId: string; userId: string },
    isLiked: boolean,
): Promise<LikeState> {
    return runTransaction(database, async (transaction) => {
        const diary = await lockPublishedDiary(transaction, like.diaryId);
        const isSameLike = and(eq(diaryLikes.diaryId, like.diaryId), eq(diaryLikes.userId, like.userId));
        const { rowCount } = isLiked
            ? await transaction.insert(diaryLikes).values(like).onConflictDoNothing()
            : await transaction.delete(diaryLikes).where(isSameLike);
        if (!rowCount) return { isLiked, likeCount: diary.likeCount };

        const likeCount = diary.likeCount + (isLiked ? 1 : -1);
        await transaction.update(diaries).set({ likeCount }).where(eq(diaries.id, diary.id));
        return { isLiked, likeCount };
    });
}

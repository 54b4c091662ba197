import { eq } from "drizzle-orm";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import type { UserRow } from "@/modules/accounts/tables";
import { createComment } from "@/modules/diaries/comments";
import { diaries, diaryLikes } from "@/modules/diaries/tables";
import { createReport } from "@/modules/moderation/content/report-submission";
import { addMilliseconds, MINUTE_MS } from "@/utils/time";
import { freezeClock } from "../freeze-clock";
import { isChinese, type DiaryPlan } from "./plan";

export type SeededDiary = DiaryPlan & { diaryId: string };

export async function seedReactions(
    dependencies: Dependencies,
    { diaryId, authorId, story, submittedAt }: SeededDiary,
    consumers: UserRow[],
    diaryIndex: number,
): Promise<void> {
    const { database } = dependencies;
    const readers = consumers.filter(({ id }) => id !== authorId);
    const likers = readers.slice(0, 2 + ((diaryIndex * 17 + 49) % (story.comments ? 55 : 23)));
    await database.insert(diaryLikes).values(likers.map(({ id }) => ({ diaryId, userId: id })));
    await database.update(diaries).set({ likeCount: likers.length }).where(eq(diaries.id, diaryId));

    const commenters = readers.filter(({ nickname }) => isChinese(nickname) === isChinese(story.title));
    const comments = (story.comments ?? []).flatMap(([question, reply], threadIndex) => {
        const commenter = getSingleRow(commenters.slice((diaryIndex + threadIndex * 5) % commenters.length));
        return [{ userId: commenter.id, text: question }, ...(reply ? [{ userId: authorId, text: reply }] : [])];
    });
    for (const [commentIndex, { userId, text }] of comments.entries()) {
        const createdAt = addMilliseconds(submittedAt, (commentIndex + 1) * 25 * MINUTE_MS);
        await createComment(freezeClock(dependencies, createdAt), { diaryId, authorId: userId }, { text });
    }
}

/** Files one report that deserves removal and one that deserves dismissal. */
export async function seedReports(
    dependencies: Dependencies,
    publishedDiaries: SeededDiary[],
    consumers: UserRow[],
): Promise<void> {
    const complaint = getSingleRow(publishedDiaries.filter(({ story }) => story.isComplaint));
    const lastDiary = getSingleRow(publishedDiaries.slice(-1));
    const spammer = getSingleRow(consumers.slice(-1));
    const reporter = getSingleRow(consumers.filter(({ id }) => id !== complaint.authorId));
    const advertisement = await createComment(
        dependencies,
        { diaryId: lastDiary.diaryId, authorId: spammer.id },
        { text: "同款项目工作室半价，不用去医院，想了解的私信我。" },
    );
    await createReport(dependencies, reporter.id, {
        targetType: "comment",
        targetId: advertisement.id,
        reason: "advertising",
        description: "在评论区推销无证工作室。",
    });
    await createReport(dependencies, reporter.id, {
        targetType: "diary",
        targetId: complaint.diaryId,
        reason: "misleading",
        description: "This is too negative and unfair to the clinic.",
    });
}

import { eq, sql } from "drizzle-orm";
import type { Dependencies } from "@/dependencies";
import { createDiary } from "@/modules/diaries/authoring";
import { lockDiary } from "@/modules/diaries/publication";
import { approvePendingEntries, rejectPendingEntries } from "@/modules/diaries/review";
import { diaryEntries } from "@/modules/diaries/tables";
import { storeDemoUpload } from "../artwork-files";
import { freezeClock } from "../freeze-clock";
import { EYE_STORIES } from "./eye-stories";
import { NOSE_STORIES } from "./nose-stories";
import { OTHER_STORIES } from "./other-stories";
import { loadStoryImages } from "./photos";
import { listDemoConsumers, planDiaries, type DiaryPlan } from "./plan";
import { seedReactions, seedReports, type SeededDiary } from "./reactions";
import { SKIN_STORIES } from "./skin-stories";
import type { Story } from "./story";

/** Concurrent transactions, within the size of the connection pool. */
const BATCH_SIZE = 8;
const REJECTION_REASON = "Please remove the invitation to contact you outside Mingyan.";

/** Alternates between the groups, so that the feed mixes treatments. */
function interleaveStories(groups: Story[][]): Story[] {
    const maxLength = Math.max(...groups.map((group) => group.length));
    return Array.from({ length: maxLength }, (_value, index) => groups.flatMap((group) => group[index] ?? [])).flat();
}

async function seedDiary(dependencies: Dependencies, plan: DiaryPlan): Promise<SeededDiary> {
    const { story, authorId, orderId, treatmentId, treatedAt, submittedAt } = plan;
    const images = await loadStoryImages(story);
    const entries = await Promise.all(
        Object.entries(story.entries).map(async ([dayNumber, text], index) => ({
            dayNumber: Number(dayNumber),
            title: index === images.length - 1 ? story.title : "",
            text,
            photoKeys: images[index] ? [await storeDemoUpload(dependencies, authorId, images[index])] : [],
        })),
    );
    const diaryId = await createDiary(
        freezeClock(dependencies, submittedAt),
        { id: authorId, role: "consumer" },
        { idempotencyKey: crypto.randomUUID(), orderId, treatmentId, entries },
    );

    await dependencies.database.transaction(async (transaction) => {
        const diary = await lockDiary(transaction, diaryId);
        await transaction
            .update(diaryEntries)
            .set({ createdAt: sql`${treatedAt}::timestamptz + make_interval(days => ${diaryEntries.dayNumber})` })
            .where(eq(diaryEntries.diaryId, diaryId));
        if (story.reviewState === "rejected")
            await rejectPendingEntries(transaction, diary, REJECTION_REASON, submittedAt);
        else if (story.reviewState !== "pending") await approvePendingEntries(transaction, diary, submittedAt);
    });
    return { ...plan, diaryId };
}

/** Creates the demo diaries with their photos, likes, comments and reports. Requires the demo orders. */
export async function seedDiaries(dependencies: Dependencies): Promise<void> {
    const stories = interleaveStories([EYE_STORIES, NOSE_STORIES, SKIN_STORIES, OTHER_STORIES]);
    const plans = await planDiaries(dependencies, stories);
    const seededDiaries: SeededDiary[] = [];
    for (let offset = 0; offset < plans.length; offset += BATCH_SIZE) {
        const batch = plans.slice(offset, offset + BATCH_SIZE);
        seededDiaries.push(...(await Promise.all(batch.map((plan) => seedDiary(dependencies, plan)))));
    }

    const consumers = await listDemoConsumers(dependencies);
    const publishedDiaries = seededDiaries.filter(({ story }) => !story.reviewState);
    await Promise.all(publishedDiaries.map((diary, index) => seedReactions(dependencies, diary, consumers, index)));
    await seedReports(dependencies, publishedDiaries, consumers);
}

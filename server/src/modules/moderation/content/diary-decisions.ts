import type { Transaction } from "@/database/client";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { lockDiary } from "@/modules/diaries/publication";
import { approvePendingEntries, hideDiary, rejectPendingEntries } from "@/modules/diaries/review";
import type { DiaryRow } from "@/modules/diaries/tables";
import { createNotification } from "@/modules/notifications/create-notification";
import { recordDecision } from "../decisions";
import type { DiaryDecision } from "./schemas";

/** Applies the decision and returns the kind of notification that describes it. */
async function applyDecision(
    transaction: Transaction,
    diary: DiaryRow,
    { decision, reason = "" }: DiaryDecision,
    now: Date,
): Promise<"diary_approved" | "diary_rejected" | "diary_hidden"> {
    const hasPendingEntry = diary.submittedAt !== null;
    if (hasPendingEntry && decision === "approve") {
        await approvePendingEntries(transaction, diary, now);
        return "diary_approved";
    }
    if (hasPendingEntry) {
        await rejectPendingEntries(transaction, diary, reason, now);
        return "diary_rejected";
    }
    if (diary.status !== "published" || decision === "approve") throw new ApiError("already_decided");
    await hideDiary(transaction, diary, reason, now);
    return "diary_hidden";
}

/** Decides all pending entries of a diary. Rejecting a published diary that has none hides it. */
export function decideDiary(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    reviewerId: string,
    diaryId: string,
    input: DiaryDecision,
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const now = clock.now();
        const diary = await lockDiary(transaction, diaryId);
        if (diary.authorId === reviewerId) throw new ApiError("own_case");
        if (input.revision !== undefined && input.revision !== diary.revision) {
            throw new ApiError(diary.submittedAt ? "diary_changed" : "already_decided");
        }
        const kind = await applyDecision(transaction, diary, input, now);
        await recordDecision(transaction, {
            reviewerId,
            subjectType: "diary",
            subjectId: diaryId,
            action: kind === "diary_hidden" ? "remove" : input.decision,
            createdAt: now,
        });
        const parameters = { reason: input.reason ?? "" };
        await createNotification(
            transaction,
            { userId: diary.authorId, kind, parameters, link: { type: "diary", id: diaryId } },
            now,
        );
    });
}

import type { Tone } from "@/components/feedback/tones";
import type { Diary } from "@/types/diary";

type ReviewState = Diary["status"] | "updatePending" | "rejected";

export const REVIEW_STATE_TONES: Record<ReviewState, Tone> = {
    pending: "warning",
    updatePending: "warning",
    published: "success",
    hidden: "danger",
    rejected: "danger",
};

export function findRejectionReason({ entries }: Diary): string | undefined {
    return entries.find(({ status }) => status === "rejected")?.rejectionReason ?? undefined;
}

/** Refines the status of a published diary by what became of its later entries. */
export function getReviewState(diary: Diary): ReviewState {
    if (diary.status !== "published") return diary.status;
    if (diary.entries.some(({ status }) => status === "rejected")) return "rejected";
    return diary.entries.some(({ status }) => status === "pending") ? "updatePending" : "published";
}

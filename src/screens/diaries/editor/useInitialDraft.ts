import { useState } from "react";
import { useDiary, useEligibleOrders, useOwnDiaries } from "@/hooks/useDiaries";
import { useDrafts, useIsSubmittingDraft } from "@/hooks/useDiaryDrafts";
import type { DiaryParams } from "@/navigation/params/diaries";
import type { Diary } from "@/types/diary";
import type { DiaryDraft } from "@/types/diaryDraft";
import { createNewDiaryDraft, createUpdateDraft } from "@/utils/diaryDraft";

type EditorParams = NonNullable<DiaryParams["DiaryEditor"]>;

function listEditedEntries(diary: Diary | undefined, { entryId, isResubmission }: EditorParams): Diary["entries"] {
    return diary?.entries.filter(({ id, status }) => (isResubmission ? status === "rejected" : id === entryId)) ?? [];
}

/** Finds the stored draft that `params` names, or else one that was started for the same order or the same entries. */
function findStoredDraft(drafts: DiaryDraft[], params: EditorParams, diary: Diary | undefined): DiaryDraft | undefined {
    if (params.draftId) return drafts.find(({ id }) => id === params.draftId);
    if (!diary) return drafts.find(({ values }) => values.subject.orderId === params.orderId);

    const editedIds = listEditedEntries(diary, params).map(({ id }) => id);
    return drafts.find(({ diaryId, values }) => {
        const existingIds = values.entries
            .map(({ id }) => id)
            .filter((id) => diary.entries.some((entry) => entry.id === id));
        return diaryId === diary.id && existingIds.sort().join() === editedIds.sort().join();
    });
}

/** Resolves the editor's parameters to a stored or new draft, once. `draft` is undefined until then. */
export function useInitialDraft(params: EditorParams): {
    draft: DiaryDraft | undefined;
    diaryQuery: ReturnType<typeof useDiary>;
} {
    const [draft, setDraft] = useState<DiaryDraft>();
    const drafts = useDrafts();
    const diaryQuery = useDiary(params.diaryId);
    const ownDiaries = useOwnDiaries();
    const eligibleOrders = useEligibleOrders();

    const diary =
        diaryQuery.data ??
        ownDiaries.data?.find(({ id, orderId }) => id === params.diaryId || orderId === params.orderId);
    const storedDraft = findStoredDraft(drafts.data ?? [], params, diary);
    const isSubmitting = useIsSubmittingDraft(storedDraft?.id);
    const isAwaitingOrder = params.orderId !== undefined && (ownDiaries.isFetching || eligibleOrders.isFetching);
    const isAwaitingDiary = params.diaryId !== undefined && diary === undefined;

    if (!draft && !drafts.isFetching && !isSubmitting && !isAwaitingOrder && !isAwaitingDiary) {
        const order = eligibleOrders.data?.find(({ id }) => id === params.orderId);
        const newDraft = diary
            ? createUpdateDraft(diary, listEditedEntries(diary, params), params.dayNumber)
            : createNewDiaryDraft(order, params.dayNumber);
        setDraft(storedDraft ?? newDraft);
    }
    return { draft, diaryQuery };
}

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { UseFormSubscribe } from "react-hook-form";
import { draftKeys, useDraftStorage } from "@/hooks/useDiaryDrafts";
import type { DiaryDraft, DraftValues } from "@/types/diaryDraft";
import { hasDraftContent } from "@/utils/diaryDraft";

type SaveState = "unsaved" | "saved" | "failed";

/** Writes the draft to SQLite on every change, without a delay, so that killing the app loses nothing. */
export function useDraftAutosave(draft: DiaryDraft, subscribe: UseFormSubscribe<DraftValues>): SaveState {
    const draftStorage = useDraftStorage();
    const queryClient = useQueryClient();
    const [saveState, setSaveState] = useState<SaveState>("updatedAt" in draft ? "saved" : "unsaved");

    useEffect(() => {
        async function storeValues(values: DraftValues): Promise<SaveState> {
            if (!hasDraftContent(values)) {
                await draftStorage.deleteDraft(draft.id);
                return "unsaved";
            }
            await draftStorage.saveDraft({ ...draft, isQueued: undefined, errorMessage: undefined, values });
            return "saved";
        }

        // A draft that is being edited must not be submitted in the background.
        void draftStorage.patchDraft(draft.id, { isQueued: null, errorMessage: null });
        let previousJson = JSON.stringify(draft.values);
        const unsubscribe = subscribe({
            formState: { values: true },
            callback({ values }) {
                // A notification without a change must not store a draft again after its submission deleted it.
                const json = JSON.stringify(values);
                if (json === previousJson) return;
                previousJson = json;
                storeValues(values).then(setSaveState, () => setSaveState("failed"));
            },
        });
        return () => {
            unsubscribe();
            void queryClient.invalidateQueries({ queryKey: draftKeys.all });
        };
    }, [draft, draftStorage, queryClient, subscribe]);

    return saveState;
}

import {
    useIsMutating,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { submitDraft, type SubmissionContext } from "@/services/draftSubmission";
import { createDraftStorage, type DraftStorage } from "@/storage/diaryDrafts";
import type { Diary } from "@/types/diary";
import type { StoredDraft } from "@/types/diaryDraft";
import { ApiError, isPermanentError } from "@/utils/apiError";
import { toast } from "@/utils/toast";
import { useUser } from "./useAccount";
import { useConfirm } from "./useConfirm";
import { diaryKeys } from "./useDiaries";
import { useUploadPhoto } from "./usePhotoUpload";
import { useServices } from "./useServices";

export const draftKeys = {
    all: ["diaryDrafts"] as const,
    list: (userId: string | undefined) => ["diaryDrafts", userId] as const,
    submission: ["diaryDraftSubmission"] as const,
};

/** For screens that require an account. */
export function useDraftStorage(): DraftStorage {
    const { database, adapters } = useServices();
    const userId = useUser()?.id ?? "";
    return useMemo(() => createDraftStorage(database, adapters.files, userId), [database, adapters, userId]);
}

export function useDrafts(): UseQueryResult<StoredDraft[]> {
    const draftStorage = useDraftStorage();
    return useQuery({
        queryKey: draftKeys.list(useUser()?.id),
        queryFn: draftStorage.listDrafts,
        networkMode: "always",
        staleTime: 0,
        meta: { isPersisted: false },
    });
}

/** Returns a function that asks for confirmation, deletes the draft, and resolves to whether it did. */
export function useConfirmDeleteDraft(): (draftId: string) => Promise<boolean> {
    const { t } = useTranslation(["diaries", "common"]);
    const confirm = useConfirm();
    const draftStorage = useDraftStorage();
    const queryClient = useQueryClient();

    return async (draftId) => {
        const isConfirmed = await confirm({
            title: t("editor.deleteDraftTitle"),
            message: t("editor.deleteDraftText"),
            confirmLabel: t("common:actions.delete"),
            isDestructive: true,
        });
        if (!isConfirmed) return false;
        await draftStorage.deleteDraft(draftId);
        await queryClient.invalidateQueries({ queryKey: draftKeys.all });
        return true;
    };
}

/** False for a failure that a later attempt can resolve: a 401 after the next sign-in, a 429 or a 5xx in time. */
export function isRefusal(error: unknown): error is ApiError {
    return error instanceof ApiError && isPermanentError(error) && error.status !== 401;
}

/**
 * Submits the stored draft with the given id. A failure is stored with the draft, because the editor may have been
 * closed by then. A queued draft stays queued unless the server refuses it.
 */
export function useSubmitDraft(
    onPhotoState: SubmissionContext["onPhotoState"] = () => undefined,
): UseMutationResult<Diary, Error, string> {
    const { t } = useTranslation(["diaries", "common"]);
    const { api, adapters } = useServices();
    const draftStorage = useDraftStorage();
    const uploadPhoto = useUploadPhoto();
    const queryClient = useQueryClient();

    return useMutation({
        mutationKey: draftKeys.submission,
        mutationFn: (draftId) =>
            submitDraft({ api, files: adapters.files, draftStorage, uploadPhoto, onPhotoState }, draftId),
        onSuccess(diary) {
            queryClient.setQueryData(diaryKeys.detail(diary.id), diary);
            void queryClient.invalidateQueries();
            toast.success(t("editor.submitted"));
        },
        async onError(error, draftId) {
            if (!isRefusal(error) && (await draftStorage.findDraft(draftId))?.isQueued) return;
            const errorMessage = error instanceof ApiError ? error.message : t("common:errors.unexpected");
            await draftStorage.patchDraft(draftId, { isQueued: null, errorMessage });
            await queryClient.invalidateQueries({ queryKey: draftKeys.all });
        },
        meta: { showsOwnError: true },
    });
}

export function useIsSubmittingDraft(draftId: string | undefined): boolean {
    return (
        useIsMutating({ mutationKey: draftKeys.submission, predicate: ({ state }) => state.variables === draftId }) > 0
    );
}

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { ApiError, isClientError } from "@/utils/apiError";
import { toast } from "@/utils/toast";
import { useEligibleOrders } from "./useDiaries";
import { draftKeys, useDrafts, useDraftStorage, useSubmitDraft } from "./useDiaryDrafts";
import { useIsOnline } from "./useIsOnline";
import { useTreatmentOptions } from "./useTreatments";

const RETRY_INTERVAL_MS = 30_000;

/** A 401 keeps the draft queued for the next sign-in, and a 429 for the next attempt. */
function isRefusal(error: unknown): error is ApiError {
    return error instanceof ApiError && isClientError(error) && error.status !== 401 && error.status !== 429;
}

/** Submits queued drafts while online, whichever screen is open. A refused draft leaves the queue with the reason. */
export function useDraftQueue(): void {
    const isOnline = useIsOnline();
    const queryClient = useQueryClient();
    const draftStorage = useDraftStorage();
    const submitDraft = useSubmitDraft();
    const hasQueuedDraft = useDrafts().data?.some(({ isQueued }) => isQueued) ?? false;
    const isProcessing = useRef(false);

    // Cached in advance, so that the editor can offer orders and treatments offline.
    useEligibleOrders();
    useTreatmentOptions();

    async function submitIfQueued(draftId: string): Promise<void> {
        if (!(await draftStorage.findDraft(draftId))?.isQueued) return;
        try {
            await submitDraft.mutateAsync(draftId);
        } catch (error) {
            if (!isRefusal(error)) return;
            await draftStorage.patchDraft(draftId, { isQueued: null, errorMessage: error.message });
            await queryClient.invalidateQueries({ queryKey: draftKeys.all });
            toast.error(error.message);
        }
    }

    const processQueue = useEffectEvent(async () => {
        if (isProcessing.current) return;
        isProcessing.current = true;
        try {
            for (const { id } of await draftStorage.listDrafts()) await submitIfQueued(id);
        } finally {
            isProcessing.current = false;
        }
    });

    useEffect(() => {
        if (!isOnline || !hasQueuedDraft) return;
        void processQueue();
        const timer = setInterval(() => void processQueue(), RETRY_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isOnline, hasQueuedDraft]);
}

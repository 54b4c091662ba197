import { useEffect, useEffectEvent, useRef } from "react";
import { toast } from "@/utils/toast";
import { useEligibleOrders } from "./useDiaries";
import { isRefusal, useDrafts, useDraftStorage, useSubmitDraft } from "./useDiaryDrafts";
import { useIsOnline } from "./useIsOnline";
import { useTreatmentOptions } from "./useTreatments";

const RETRY_INTERVAL_MS = 30_000;

/** Submits queued drafts while online, whichever screen is open. A refused draft leaves the queue with the reason. */
export function useDraftQueue(): void {
    const isOnline = useIsOnline();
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
            if (isRefusal(error)) toast.error(error.message);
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

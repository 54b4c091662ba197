import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { markConversationRead } from "@/services/conversations";
import { consultationKeys } from "./consultationKeys";
import { useIsScreenLive } from "./useIsScreenLive";
import { useServices } from "./useServices";

/** Marks the conversation as read up to `latestSentAt` while its screen is visible. */
export function useReadMark(conversationId: string, latestSentAt: string | undefined): void {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const canMark = useIsScreenLive();

    const { mutate } = useMutation({
        mutationFn: (sentAt: string) => markConversationRead(api, conversationId, sentAt),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: consultationKeys.all }),
        meta: { showsOwnError: true },
    });

    useEffect(() => {
        if (canMark && latestSentAt) mutate(latestSentAt);
    }, [canMark, latestSentAt, mutate]);
}

import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { markConversationRead } from "@/services/conversations";
import { consultationKeys } from "./consultationKeys";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

const getIsForeground = (): boolean => focusManager.isFocused();

/** Marks the conversation as read up to `latestSentAt` while its screen is visible. */
export function useReadMark(conversationId: string, latestSentAt: string | undefined): void {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const isScreenFocused = useIsFocused();
    const isForeground = useSyncExternalStore(focusManager.subscribe, getIsForeground);
    const canMark = useIsOnline() && isScreenFocused && isForeground;

    const { mutate } = useMutation({
        mutationFn: (sentAt: string) => markConversationRead(api, conversationId, sentAt),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: consultationKeys.all }),
        meta: { showsOwnError: true },
    });

    useEffect(() => {
        if (canMark && latestSentAt) mutate(latestSentAt);
    }, [canMark, latestSentAt, mutate]);
}

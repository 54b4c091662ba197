import { focusManager, useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { listMessageHistory, listMessagesSince } from "@/services/conversations";
import type { Message } from "@/types/consultations";
import {
    addMessages,
    addMissedMessages,
    addOlderPage,
    createHistory,
    type MessageHistory,
} from "@/utils/messageHistory";
import { chatKeys } from "./consultationKeys";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

export interface MessageHistoryState {
    query: UseQueryResult<MessageHistory>;
    olderPageStatus: "idle" | "pending" | "error" | "success";
    loadOlderPage(): void;
}

/** Loads the newest messages, adds live ones, and catches up after a reconnection or a return to the foreground. */
export function useMessageHistory(conversationId: string): MessageHistoryState {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const queryKey = chatKeys.history(conversationId);
    const getHistory = (): MessageHistory | undefined => queryClient.getQueryData(queryKey);

    const query = useQuery({
        queryKey,
        // The page replaces the cached messages, some of which may have been removed or deleted since.
        async queryFn() {
            const cachedIds = new Set(getHistory()?.messages.map(({ id }) => id));
            const newestPage = await listMessageHistory(api, conversationId);
            return createHistory(newestPage, getHistory()?.messages.filter(({ id }) => !cachedIds.has(id)) ?? []);
        },
        refetchOnMount: "always",
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
    });

    function updateHistory(applyChange: (history: MessageHistory) => MessageHistory): void {
        queryClient.setQueryData<MessageHistory>(queryKey, (history) => history && applyChange(history));
    }

    async function reloadHistory(): Promise<void> {
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
    }

    async function catchUp(): Promise<void> {
        const history = getHistory();
        if (!history) return reloadHistory();
        try {
            const missedMessages = await listMessagesSince(api, conversationId, history.syncedUntil ?? undefined);
            updateHistory((latestHistory) => addMissedMessages(latestHistory, missedMessages));
        } catch {
            // The query retries, waits for connectivity and reports its error.
            await reloadHistory();
        }
    }

    const olderPageMutation = useMutation({
        mutationFn: (cursor: string) => listMessageHistory(api, conversationId, cursor),
        // A reload in the meantime changes the cursor; adding the page would then leave a gap.
        onSuccess: (page, cursor) =>
            updateHistory((history) => (history.olderCursor === cursor ? addOlderPage(history, page) : history)),
        meta: { showsOwnError: true },
    });

    useSocketEvent("message:new", (message: Message) => {
        if (message.conversationId !== conversationId) return;
        if (getHistory()) updateHistory((history) => addMessages(history, [message]));
        else void reloadHistory();
    });
    useSocketEvent("connect", catchUp);

    const handleFocusChange = useEffectEvent((isForeground: boolean) => isForeground && catchUp());
    useEffect(() => focusManager.subscribe((isForeground) => void handleFocusChange(isForeground)), []);

    return {
        query,
        olderPageStatus: olderPageMutation.status,
        loadOlderPage() {
            const cursor = query.data?.olderCursor;
            if (cursor && !olderPageMutation.isPending) olderPageMutation.mutate(cursor);
        },
    };
}

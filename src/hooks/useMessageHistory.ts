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
import { useIsScreenLive } from "./useIsScreenLive";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

/** A server process can fail between storing a message and emitting it, while this socket stays connected to another. */
const POLL_INTERVAL_MS = 20_000;

export interface MessageHistoryState {
    query: UseQueryResult<MessageHistory>;
    olderPageStatus: "idle" | "pending" | "error" | "success";
    loadOlderPage(): void;
}

/** Loads the newest messages, adds live ones, and fetches missed ones on reconnection, on foregrounding and by polling. */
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

    async function fetchMissedMessages({ syncedUntil }: MessageHistory): Promise<void> {
        const missedMessages = await listMessagesSince(api, conversationId, syncedUntil ?? undefined);
        if (missedMessages.length > 0) updateHistory((history) => addMissedMessages(history, missedMessages));
    }

    /** Falls back to the query, which retries, waits for connectivity and reports its error. */
    function catchUp(): Promise<void> {
        const history = getHistory();
        return history ? fetchMissedMessages(history).catch(reloadHistory) : reloadHistory();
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

    const isLive = useIsScreenLive();
    const pollMessages = useEffectEvent(() => {
        const history = getHistory();
        // The next poll repeats a failed one.
        if (history) fetchMissedMessages(history).catch(() => undefined);
    });
    useEffect(() => {
        if (!isLive) return;
        const timer = setInterval(() => pollMessages(), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isLive]);

    return {
        query,
        olderPageStatus: olderPageMutation.status,
        loadOlderPage() {
            const cursor = query.data?.olderCursor;
            if (cursor && !olderPageMutation.isPending) olderPageMutation.mutate(cursor);
        },
    };
}

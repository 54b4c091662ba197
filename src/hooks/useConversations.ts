import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import {
    countUnreadMessages,
    getConversation,
    listConversations,
    listDoctorConversations,
    markConversationAnswered,
    openConversation,
} from "@/services/conversations";
import type { Conversation, InboxFilter } from "@/types/consultations";
import { MINUTE_MS } from "@/utils/time";
import { chatKeys, consultationKeys } from "./consultationKeys";
import { useUser } from "./useAccount";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

export function useConversations(): PagedQuery<Conversation> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consultationKeys.conversations,
        fetchPage: (cursor) => listConversations(api, cursor),
    });
}

/** Polls, because a doctor leaves the inbox open and a `message:new` event can be lost. */
export function useDoctorInbox(filter: InboxFilter): PagedQuery<Conversation> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: consultationKeys.inbox(filter),
        fetchPage: (cursor) => listDoctorConversations(api, filter, cursor),
        refetchInterval: MINUTE_MS,
    });
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
    const { api } = useServices();
    return useQuery({
        queryKey: consultationKeys.conversation(conversationId),
        queryFn: () => getConversation(api, conversationId),
        staleTime: 0,
    });
}

/** Resolves to the id of the conversation with a doctor, which the server creates on first use. */
export function useDoctorConversationId(doctorId: string): UseQueryResult<string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useQuery({
        queryKey: chatKeys.conversationId(doctorId),
        staleTime: "static",
        async queryFn() {
            const conversation = await openConversation(api, doctorId);
            queryClient.setQueryData(consultationKeys.conversation(conversation.id), conversation);
            return conversation.id;
        },
    });
}

export function useUnreadMessageCount(): number {
    const { api } = useServices();
    const isSignedIn = useUser() !== undefined;
    return (
        useQuery({
            queryKey: consultationKeys.unreadCount,
            queryFn: () => countUnreadMessages(api),
            enabled: isSignedIn,
        }).data ?? 0
    );
}

/** The variable is the `sentAt` of the newest message that the doctor has seen. */
export function useMarkAnswered(conversationId: string): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (lastMessageAt) => markConversationAnswered(api, conversationId, lastMessageAt),
        onSettled: () => void queryClient.invalidateQueries({ queryKey: consultationKeys.all }),
    });
}

/** Keeps conversation lists, unread counts and design requests current on every screen. */
export function useConsultationSync(): void {
    const queryClient = useQueryClient();

    async function refetchConsultations(): Promise<void> {
        // Invalidation alone would keep a first load that started before the event.
        await queryClient.cancelQueries({ queryKey: consultationKeys.all });
        await queryClient.invalidateQueries({ queryKey: consultationKeys.all });
    }

    useSocketEvent("connect", refetchConsultations);
    useSocketEvent("message:new", refetchConsultations);
    useSocketEvent("conversation:read", refetchConsultations);
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { useUser } from "@/hooks/useAccount";
import { useConversation, useDoctorConversationId } from "@/hooks/useConversations";
import type { ScreenProps } from "@/navigation/types";
import { getAvailableData } from "@/utils/apiError";
import { ChatSkeleton } from "./components/chat/ChatSkeleton";
import { ChatView } from "./components/chat/ChatView";
import { PatientsOnlyState } from "./components/PatientsOnlyState";

/** The frame for every state in which the counterpart is not known. */
function PlainChatScreen({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation("consultations");
    return (
        <Screen title={t("chat.title")} background="plain">
            {children}
        </Screen>
    );
}

function ChatByConversationId({ conversationId }: { conversationId: string }): ReactNode {
    const query = useConversation(conversationId);
    const conversation = getAvailableData(query);
    if (conversation) return <ChatView key={conversationId} conversation={conversation} />;
    return (
        <PlainChatScreen>
            <QueryFallback query={query} skeleton={<ChatSkeleton />} />
        </PlainChatScreen>
    );
}

function ChatByDoctorId({ doctorId }: { doctorId: string }): ReactNode {
    const query = useDoctorConversationId(doctorId);
    if (query.data) return <ChatByConversationId conversationId={query.data} />;
    return (
        <PlainChatScreen>
            <QueryFallback query={query} skeleton={<ChatSkeleton />} />
        </PlainChatScreen>
    );
}

export function ChatScreen({ route }: ScreenProps<"Chat">): ReactNode {
    const { conversationId, doctorId = "" } = route.params ?? {};
    const isPatient = useUser()?.role === "consumer";
    if (conversationId) return <ChatByConversationId conversationId={conversationId} />;
    if (isPatient) return <ChatByDoctorId doctorId={doctorId} />;
    return (
        <PlainChatScreen>
            <PatientsOnlyState />
        </PlainChatScreen>
    );
}

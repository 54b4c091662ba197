import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ReportSheet } from "@/components/feedback/ReportSheet";
import { Screen } from "@/components/layout/Screen";
import { Separator } from "@/components/layout/Separator";
import { PhotoViewer } from "@/components/photo/PhotoViewer";
import { useUser } from "@/hooks/useAccount";
import { useMessageHistory } from "@/hooks/useMessageHistory";
import { useOutbox } from "@/hooks/useOutbox";
import { useReadMark } from "@/hooks/useReadMark";
import type { Conversation, Message } from "@/types/consultations";
import { useCounterpart } from "../useCounterpart";
import { ChatHeader } from "./ChatHeader";
import { ChatSkeleton } from "./ChatSkeleton";
import { ClosedNotice } from "./ClosedNotice";
import { Composer } from "./Composer";
import { ConversationOptionsSheet } from "./ConversationOptionsSheet";
import { MessageList } from "./MessageList";
import { MessageOptionsSheet } from "./MessageOptionsSheet";

export function ChatView({ conversation }: { conversation: Conversation }): ReactNode {
    const userId = useUser()?.id;
    const insets = useSafeAreaInsets();
    const counterpart = useCounterpart(conversation);
    const history = useMessageHistory(conversation.id);
    const messages = history.query.data?.messages ?? [];
    const outbox = useOutbox(conversation.id, messages);
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);
    const [selectedMessage, setSelectedMessage] = useState<Message>();
    const [reportedMessage, setReportedMessage] = useState<Message>();
    const [openPhotoKey, setOpenPhotoKey] = useState<string>();

    const receivedMessages = messages.filter((message) => message.senderId !== userId);
    const photoKeys = messages.flatMap((message) => message.photoKey ?? []);
    const openPhotoIndex = photoKeys.findIndex((photoKey) => photoKey === openPhotoKey);
    useReadMark(conversation.id, receivedMessages.at(-1)?.sentAt);

    return (
        <Screen
            background="plain"
            header={<ChatHeader conversation={conversation} onOpenOptions={() => setAreOptionsOpen(true)} />}
        >
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
                <View className="flex-1">
                    <QueryBoundary query={history.query} skeleton={<ChatSkeleton />}>
                        {() => (
                            <MessageList
                                conversation={conversation}
                                history={history}
                                outbox={outbox}
                                onSelectMessage={setSelectedMessage}
                                onOpenPhoto={setOpenPhotoKey}
                            />
                        )}
                    </QueryBoundary>
                </View>
                <Separator />
                <View style={{ paddingBottom: insets.bottom }}>
                    {conversation.status === "open" ? (
                        <Composer
                            conversationId={conversation.id}
                            canShareTreatments={!counterpart.isDoctor}
                            onSend={outbox.send}
                        />
                    ) : (
                        <ClosedNotice status={conversation.status} counterpartId={counterpart.userId} />
                    )}
                </View>
            </KeyboardAvoidingView>
            <ConversationOptionsSheet
                conversation={conversation}
                reportableMessage={receivedMessages.filter((message) => !message.removed).at(-1)}
                isOpen={areOptionsOpen}
                onClose={() => setAreOptionsOpen(false)}
                onReport={setReportedMessage}
            />
            <MessageOptionsSheet
                message={selectedMessage}
                onClose={() => setSelectedMessage(undefined)}
                onReport={setReportedMessage}
            />
            <ReportSheet
                target={reportedMessage && { type: "message", id: reportedMessage.id }}
                onClose={() => setReportedMessage(undefined)}
            />
            <PhotoViewer
                photos={photoKeys.map((photoKey) => ({ photoKey }))}
                index={openPhotoIndex === -1 ? undefined : openPhotoIndex}
                onClose={() => setOpenPhotoKey(undefined)}
            />
        </Screen>
    );
}

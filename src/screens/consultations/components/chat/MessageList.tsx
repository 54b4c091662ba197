import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { useUser } from "@/hooks/useAccount";
import type { MessageHistoryState } from "@/hooks/useMessageHistory";
import type { Outbox } from "@/hooks/useOutbox";
import { GUTTER } from "@/theme/tokens";
import type { Conversation, Message } from "@/types/consultations";
import { MINUTE_MS } from "@/utils/time";
import { useCounterpart } from "../useCounterpart";
import { OutgoingMessageRow } from "./OutgoingMessageRow";
import { StoredMessageRow } from "./StoredMessageRow";
import { TypingIndicator } from "./TypingIndicator";

/** A longer interval between two messages is marked with the time. */
const TIME_LABEL_INTERVAL_MS = 15 * MINUTE_MS;

/** Within this distance of the newest message, the list scrolls to a new one. Further up, the reading position is kept. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
    conversation: Conversation;
    history: MessageHistoryState;
    outbox: Outbox;
    onSelectMessage(message: Message): void;
    onOpenPhoto(photoKey: string): void;
}

function OlderPageControl({ history }: { history: MessageHistoryState }): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    if (!history.query.data?.olderCursor) return null;
    if (history.olderPageStatus === "pending")
        return <ActivityIndicator accessibilityLabel={t("common:loading")} className="py-4" />;
    return <Button variant="plain" label={t("chat.loadOlder")} onPress={history.loadOlderPage} />;
}

function EmptyChat({ counterpartName }: { counterpartName: string }): ReactNode {
    const { t } = useTranslation("consultations");
    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            <EmptyState
                artworkName="consultation"
                title={t("chat.emptyTitle", { name: counterpartName })}
                text={t("chat.emptyText")}
            />
            <Notice tone="neutral" icon="lock-closed" isCompact text={t("chat.privacyNote")} className="mx-10" />
        </ScrollView>
    );
}

export function MessageList({
    conversation,
    history,
    outbox,
    onSelectMessage,
    onOpenPhoto,
}: MessageListProps): ReactNode {
    const user = useUser();
    const counterpart = useCounterpart(conversation);
    const listRef = useRef<FlatList<Message>>(null);
    const newestFirstMessages = [...(history.query.data?.messages ?? [])].reverse();

    const newestOutgoingId = outbox.messages.at(-1)?.clientMessageId;
    useEffect(() => {
        if (newestOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
    }, [newestOutgoingId]);

    if (newestFirstMessages.length === 0 && !newestOutgoingId) return <EmptyChat counterpartName={counterpart.name} />;

    function renderMessage({ item: message, index }: { item: Message; index: number }): ReactElement {
        const previousMessage = newestFirstMessages[index + 1];
        const isOwn = message.senderId === user?.id;
        const deliveryStatus = message.sentAt <= conversation.counterpartReadAt ? "read" : "sent";
        return (
            <StoredMessageRow
                message={message}
                senderName={isOwn ? user.nickname : counterpart.name}
                isOwn={isOwn}
                showsTime={
                    !previousMessage ||
                    Date.parse(message.sentAt) - Date.parse(previousMessage.sentAt) > TIME_LABEL_INTERVAL_MS
                }
                deliveryStatus={isOwn && index === 0 ? deliveryStatus : undefined}
                onSelect={onSelectMessage}
                onOpenPhoto={onOpenPhoto}
            />
        );
    }

    // The list is inverted: its header is drawn at the bottom, and its end is the oldest message.
    return (
        <FlatList
            ref={listRef}
            inverted
            data={newestFirstMessages}
            renderItem={renderMessage}
            initialNumToRender={15}
            onEndReached={() => history.olderPageStatus !== "error" && history.loadOlderPage()}
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <View>
                    {outbox.messages.map((message) => (
                        <OutgoingMessageRow key={message.clientMessageId} message={message} outbox={outbox} />
                    ))}
                    <TypingIndicator conversationId={conversation.id} />
                </View>
            }
            ListFooterComponent={<OlderPageControl history={history} />}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: "flex-end", paddingHorizontal: GUTTER, paddingTop: 8 },
});

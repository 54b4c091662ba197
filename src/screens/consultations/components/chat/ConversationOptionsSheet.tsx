import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useSetBlocked } from "@/hooks/useBlocks";
import { useConfirm } from "@/hooks/useConfirm";
import { useMarkAnswered } from "@/hooks/useConversations";
import type { Conversation, Message } from "@/types/consultations";
import { useCounterpart } from "../useCounterpart";

interface ConversationOptionsSheetProps {
    conversation: Conversation;
    reportableMessage: Message | undefined;
    isOpen: boolean;
    onClose(): void;
    onReport(message: Message): void;
}

export function ConversationOptionsSheet({
    conversation,
    reportableMessage,
    isOpen,
    onClose,
    onReport,
}: ConversationOptionsSheetProps): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    const confirm = useConfirm();
    const setBlocked = useSetBlocked();
    const markAnswered = useMarkAnswered(conversation.id);
    const { name, userId, isDoctor, isVerifiedDoctor } = useCounterpart(conversation);
    const { doctorId, status, unansweredSince, lastMessageAt } = conversation;
    const isBlocked = status === "blocked_by_viewer";

    function createRowHandler(action: () => unknown): () => void {
        return () => {
            onClose();
            action();
        };
    }

    async function toggleBlock(counterpartId: string): Promise<void> {
        const question = {
            title: t("chat.blockTitle", { name }),
            message: t("chat.blockText"),
            confirmLabel: t("chat.block"),
            isDestructive: true,
        };
        if (isBlocked || (await confirm(question))) setBlocked.mutate({ userId: counterpartId, isBlocked: !isBlocked });
    }

    return (
        <Sheet title={name} isOpen={isOpen} onClose={onClose}>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {isVerifiedDoctor && (
                    <ListRow
                        icon="person"
                        label={t("chat.viewDoctor")}
                        onPress={createRowHandler(() => navigation.navigate("DoctorDetail", { doctorId }))}
                    />
                )}
                {isVerifiedDoctor && status === "open" && (
                    <ListRow
                        icon="sparkles"
                        iconColor="violet"
                        label={t("request.start")}
                        onPress={createRowHandler(() => navigation.navigate("DesignRequestForm", { doctorId }))}
                    />
                )}
                {!isDoctor && unansweredSince && lastMessageAt && (
                    <ListRow
                        icon="checkmark-done"
                        iconColor="green"
                        label={t("chat.markAnswered")}
                        detail={t("chat.markAnsweredDetail")}
                        hasChevron={false}
                        onPress={createRowHandler(() => markAnswered.mutate(lastMessageAt))}
                    />
                )}
                {reportableMessage && (
                    <ListRow
                        icon="flag"
                        iconColor="coral"
                        label={t("chat.reportLatest")}
                        detail={t("chat.reportHint")}
                        onPress={createRowHandler(() => onReport(reportableMessage))}
                    />
                )}
                {userId && (
                    <ListRow
                        icon="ban"
                        iconColor="gray"
                        label={t(isBlocked ? "chat.unblock" : "chat.block")}
                        labelColor={isBlocked ? "label" : "danger"}
                        hasChevron={false}
                        onPress={createRowHandler(() => toggleBlock(userId))}
                    />
                )}
            </ListGroup>
        </Sheet>
    );
}

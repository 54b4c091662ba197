import { setStringAsync as copyText } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useUser } from "@/hooks/useAccount";
import type { Message } from "@/types/consultations";
import { toast } from "@/utils/toast";

interface MessageOptionsSheetProps {
    /** The sheet is closed while undefined. */
    message: Message | undefined;
    onClose(): void;
    onReport(message: Message): void;
}

export function MessageOptionsSheet({ message, onClose, onReport }: MessageOptionsSheetProps): ReactNode {
    const { t } = useTranslation("consultations");
    const userId = useUser()?.id;

    async function handleCopy(text: string): Promise<void> {
        onClose();
        await copyText(text);
        toast.success(t("chat.copied"));
    }

    function handleReport(reportedMessage: Message): void {
        onClose();
        onReport(reportedMessage);
    }

    return (
        <Sheet title={t("chat.messageOptions")} isOpen={message !== undefined} onClose={onClose}>
            <ListGroup separatorInset={ICON_ROW_INSET}>
                {message?.text ? (
                    <ListRow
                        icon="copy"
                        label={t("chat.copy")}
                        hasChevron={false}
                        onPress={() => handleCopy(message.text)}
                    />
                ) : null}
                {message && message.senderId !== userId && (
                    <ListRow
                        icon="flag"
                        iconColor="coral"
                        label={t("chat.report")}
                        onPress={() => handleReport(message)}
                    />
                )}
            </ListGroup>
        </Sheet>
    );
}

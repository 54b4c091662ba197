import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { CountBadge } from "@/components/feedback/CountBadge";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useUser } from "@/hooks/useAccount";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Conversation, Message } from "@/types/consultations";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { CounterpartName } from "./CounterpartName";
import { useCounterpart } from "./useCounterpart";
import { getDayName, useDayName } from "./useDayName";

const LONG_WAIT_MS = 12 * HOUR_MS;

function describeMessage(message: Message, t: TFunction<"consultations">): string {
    if (message.removed) return t("chat.removed");
    if (message.designRequestId) return t("preview.designRequest", { text: message.text });
    return message.text || t(message.photoKey ? "preview.photo" : "preview.treatment");
}

function WaitBadge({ since }: { since: string }): ReactNode {
    const { t } = useTranslation("consultations");
    const duration = useDateFormat().formatElapsed(since);
    const waitMs = useCurrentTime(MINUTE_MS) - Date.parse(since);
    const label = waitMs >= MINUTE_MS ? t("inbox.waiting", { duration }) : duration;
    return <Badge label={label} tone={waitMs >= LONG_WAIT_MS ? "warning" : "neutral"} />;
}

function MessageTime({ sentAt }: { sentAt: string }): ReactNode {
    const { formatDate } = useDateFormat();
    const formatDayName = useDayName();
    return (
        <AppText variant="caption1" color="labelSecondary">
            {getDayName(sentAt) === "today"
                ? formatDate(sentAt, "time")
                : (formatDayName(sentAt) ?? formatDate(sentAt, "day"))}
        </AppText>
    );
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    const userId = useUser()?.id;
    const counterpart = useCounterpart(conversation);
    const { lastMessage, lastMessageAt, unreadCount } = conversation;
    const waitingSince = !counterpart.isDoctor && conversation.status === "open" ? conversation.unansweredSince : null;
    const preview = lastMessage && describeMessage(lastMessage, t);
    const isOwnReply = lastMessage?.senderId === userId && !lastMessage?.designRequestId;

    return (
        <Touchable
            feedback="fade"
            onPress={() => navigation.navigate("Chat", { conversationId: conversation.id })}
            className="flex-row gap-3 px-3.5 py-3"
        >
            <Avatar name={counterpart.plainName} photoKey={counterpart.photoKey} size={52} />
            <View className="flex-1 justify-center gap-0.5">
                <View className="flex-row items-center justify-between gap-2">
                    <CounterpartName counterpart={counterpart} />
                    {waitingSince ? (
                        <WaitBadge since={waitingSince} />
                    ) : (
                        lastMessageAt && <MessageTime sentAt={lastMessageAt} />
                    )}
                </View>
                <View className="flex-row items-center gap-2">
                    <AppText
                        variant="subhead"
                        color={unreadCount > 0 ? "label" : "labelSecondary"}
                        numberOfLines={2}
                        className="flex-1"
                    >
                        {isOwnReply ? t("preview.own", { text: preview }) : preview}
                    </AppText>
                    <CountBadge count={unreadCount} />
                </View>
            </View>
        </Touchable>
    );
}

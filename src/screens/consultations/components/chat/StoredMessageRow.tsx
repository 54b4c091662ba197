import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable, type TouchableProps } from "@/components/button/Touchable";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Message } from "@/types/consultations";
import { useDayName } from "../useDayName";
import { BubbleColumn, DeliveryStatus, PHOTO_SIZE, TextBubble } from "./Bubble";
import { DesignRequestMessageCard, TreatmentMessageCard } from "./MessageCards";

interface StoredMessageRowProps {
    message: Message;
    senderName: string;
    isOwn: boolean;
    showsTime: boolean;
    deliveryStatus?: "sent" | "read";
    onSelect(message: Message): void;
    onOpenPhoto(photoKey: string): void;
}

function TimeLabel({ sentAt }: { sentAt: string }): ReactNode {
    const { formatDate } = useDateFormat();
    const dayName = useDayName()(sentAt);
    return (
        <AppText variant="caption1" color="labelSecondary" className="pb-1 pt-2.5 text-center">
            {dayName ? `${dayName} ${formatDate(sentAt, "time")}` : formatDate(sentAt, "dateTime")}
        </AppText>
    );
}

export const StoredMessageRow = memo(function StoredMessageRow({
    message,
    senderName,
    isOwn,
    showsTime,
    deliveryStatus,
    onSelect,
    onOpenPhoto,
}: StoredMessageRowProps): ReactNode {
    const { t } = useTranslation("consultations");
    const { formatDate } = useDateFormat();
    const { text, photoKey, treatmentId, designRequestId } = message;
    const optionsProps: TouchableProps = {
        onLongPress: () => onSelect(message),
        accessibilityActions: [{ name: "longpress", label: t("chat.messageOptions") }],
        onAccessibilityAction: () => onSelect(message),
    };
    const hasPhotoOptions = !isOwn || text !== "";

    return (
        <View>
            {showsTime && <TimeLabel sentAt={message.sentAt} />}
            <BubbleColumn isOwn={isOwn}>
                {message.removed && (
                    <View className="rounded-card border border-separator px-3.5 py-2.5">
                        <AppText variant="subhead" color="labelSecondary">
                            {t("chat.removed")}
                        </AppText>
                    </View>
                )}
                {designRequestId && <DesignRequestMessageCard requestId={designRequestId} />}
                {treatmentId && <TreatmentMessageCard treatmentId={treatmentId} />}
                {photoKey && (
                    <Touchable
                        {...(hasPhotoOptions && optionsProps)}
                        accessibilityLabel={t("chat.openPhoto")}
                        onPress={() => onOpenPhoto(photoKey)}
                    >
                        <RemotePhoto
                            photoKey={photoKey}
                            displayWidth={PHOTO_SIZE}
                            isPrivate
                            className="rounded-card"
                            style={{ width: PHOTO_SIZE, height: PHOTO_SIZE }}
                        />
                    </Touchable>
                )}
                {text ? (
                    <Touchable
                        {...optionsProps}
                        feedback="fade"
                        accessibilityLabel={`${senderName}: ${text}`}
                        className="max-w-full"
                    >
                        <TextBubble text={text} isOwn={isOwn} />
                    </Touchable>
                ) : null}
                {deliveryStatus && (
                    <DeliveryStatus>
                        {t(`chat.${deliveryStatus}`, { time: formatDate(message.sentAt, "time") })}
                    </DeliveryStatus>
                )}
            </BubbleColumn>
        </View>
    );
});

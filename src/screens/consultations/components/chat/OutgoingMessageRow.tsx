import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Outbox, OutgoingMessage } from "@/hooks/useOutbox";
import { radii } from "@/theme/tokens";
import { BubbleColumn, DeliveryStatus, PHOTO_SIZE, TextBubble } from "./Bubble";
import { TreatmentMessageCard } from "./MessageCards";

export function OutgoingMessageRow({ message, outbox }: { message: OutgoingMessage; outbox: Outbox }): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const isOnline = useIsOnline();
    const { text, photo, treatmentId } = message;
    return (
        <BubbleColumn isOwn>
            {treatmentId && <TreatmentMessageCard treatmentId={treatmentId} />}
            {photo && (
                <Image
                    source={{ uri: photo.uri }}
                    accessible
                    accessibilityLabel={t("preview.photo")}
                    style={{ width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card }}
                />
            )}
            {text ? (
                <View className="max-w-full">
                    <TextBubble text={text} isOwn />
                </View>
            ) : null}
            {message.status === "sending" ? (
                <DeliveryStatus>{t("chat.sending")}</DeliveryStatus>
            ) : (
                <View className="flex-row flex-wrap items-center justify-end gap-2 py-1">
                    <View className="flex-row items-center gap-1">
                        <Icon name="alert-circle" size={16} color="danger" />
                        <AppText variant="caption1" weight={500} color="danger" role="alert">
                            {t("chat.failed")}
                        </AppText>
                    </View>
                    <Button
                        variant="gray"
                        size="small"
                        label={t("common:actions.delete")}
                        onPress={() => outbox.discard(message.clientMessageId)}
                    />
                    <Button
                        variant="tinted"
                        size="small"
                        label={t("common:actions.retry")}
                        disabled={!isOnline}
                        onPress={() => outbox.retry(message)}
                    />
                </View>
            )}
        </BubbleColumn>
    );
}

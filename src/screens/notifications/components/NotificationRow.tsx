import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import type { IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMarkNotificationsRead } from "@/hooks/useNotifications";
import type { ScreenProps } from "@/navigation/types";
import type { ColorName } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import { openLink } from "../openLink";

type Notification = Schemas["Notification"];

const CATEGORY_TILES: Record<Notification["category"], { name: IconName; color: ColorName }> = {
    booking: { name: "calendar", color: "tintFill" },
    order: { name: "receipt", color: "teal" },
    claim: { name: "shield-checkmark", color: "green" },
    moderation: { name: "book", color: "coral" },
    verification: { name: "ribbon", color: "tintFill" },
    consultation: { name: "chatbubble", color: "violet" },
    aftercare: { name: "heart", color: "coral" },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
    const { t } = useTranslation("notifications");
    const { formatTimeAgo } = useDateFormat();
    const navigation = useNavigation<ScreenProps<"Notifications">["navigation"]>();
    const isOnline = useIsOnline();
    const markRead = useMarkNotificationsRead();

    function openNotification(): void {
        if (!notification.isRead && isOnline) markRead.mutate({ id: notification.id });
        if (notification.link) openLink(navigation, notification.link);
    }

    return (
        <Touchable feedback="fade" onPress={openNotification} className="flex-row gap-3 p-3.5">
            <IconTile {...CATEGORY_TILES[notification.category]} size={36} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row items-start gap-2">
                    <AppText variant="subhead" weight={notification.isRead ? 500 : 700} className="flex-1">
                        {notification.title}
                    </AppText>
                    <AppText variant="caption1" color="labelSecondary" className="mt-0.5">
                        {formatTimeAgo(notification.createdAt)}
                    </AppText>
                    {!notification.isRead && (
                        <View
                            role="img"
                            accessibilityLabel={t("unread")}
                            className="mt-1.5 h-2 w-2 rounded-full bg-tint"
                        />
                    )}
                </View>
                <AppText variant="footnote" color="labelSecondary">
                    {notification.body}
                </AppText>
            </View>
        </Touchable>
    );
}

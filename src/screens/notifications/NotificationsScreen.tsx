import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useMarkNotificationsRead, useNotifications, useUnreadNotificationCount } from "@/hooks/useNotifications";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { NotificationRow } from "./components/NotificationRow";
import { openLink } from "./openLink";

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">): ReactNode {
    const { t } = useTranslation("notifications");
    const notifications = useNotifications();
    const unreadCount = useUnreadNotificationCount();
    const markRead = useMarkNotificationsRead();

    function openNotification({ id, isRead, link }: Schemas["Notification"]): void {
        if (!isRead) markRead.mutate({ id });
        if (link) openLink(navigation, link);
    }

    return (
        <Screen
            title={t("title")}
            headerRight={
                unreadCount > 0 && (
                    <IconButton
                        icon="checkmark-done"
                        color="tint"
                        label={t("markAllRead")}
                        onPress={() => markRead.mutate({})}
                    />
                )
            }
        >
            <PagedList
                query={notifications}
                layout="grouped"
                renderItem={(notification) => (
                    <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
                )}
                empty={<EmptyState title={t("emptyTitle")} text={t("emptyText")} />}
            />
        </Screen>
    );
}

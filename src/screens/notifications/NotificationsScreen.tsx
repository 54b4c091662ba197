import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useMarkNotificationsRead, useNotifications, useUnreadNotificationCount } from "@/hooks/useNotifications";
import type { Schemas } from "@/types/api";
import { NotificationRow } from "./components/NotificationRow";
import { NotificationsSkeleton } from "./components/NotificationsSkeleton";

function renderNotification(notification: Schemas["Notification"]): ReactElement {
    return <NotificationRow notification={notification} />;
}

export function NotificationsScreen(): ReactNode {
    const { t } = useTranslation("notifications");
    const notifications = useNotifications();
    const unreadCount = useUnreadNotificationCount();
    const markRead = useMarkNotificationsRead();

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
                skeleton={<NotificationsSkeleton />}
                renderItem={renderNotification}
                empty={<EmptyState title={t("emptyTitle")} text={t("emptyText")} />}
            />
        </Screen>
    );
}

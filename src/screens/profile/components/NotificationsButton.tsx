import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { CountBadge } from "@/components/feedback/CountBadge";
import { useUnreadNotificationCount } from "@/hooks/useNotifications";

export function NotificationsButton(): ReactNode {
    const { t } = useTranslation("notifications");
    const navigation = useNavigation();
    const unreadCount = useUnreadNotificationCount();
    return (
        <View>
            <IconButton
                icon="notifications-outline"
                label={t("title")}
                onPress={() => navigation.navigate("Notifications")}
            />
            <View className="absolute right-0 top-0" style={{ pointerEvents: "none" }}>
                <CountBadge count={unreadCount} />
            </View>
        </View>
    );
}

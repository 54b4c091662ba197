import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge } from "@/components/feedback/CountBadge";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SignedOutState } from "@/components/feedback/SignedOutState";
import { IconTile } from "@/components/icon/IconTile";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useUser } from "@/hooks/useAccount";
import { useConversations } from "@/hooks/useConversations";
import { useUnreadNotificationCount } from "@/hooks/useNotifications";
import { ConversationList } from "./components/ConversationList";

function ListHeader(): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    const unreadCount = useUnreadNotificationCount();
    return (
        <View className="gap-2.5 pb-2.5">
            <ListGroup>
                <ListRow
                    label={t("messages.notifications")}
                    detail={t("messages.notificationsDetail")}
                    leading={
                        <View className="py-1">
                            <IconTile name="notifications" color="coral" size={52} />
                        </View>
                    }
                    trailing={<CountBadge count={unreadCount} />}
                    onPress={() => navigation.navigate("Notifications")}
                />
            </ListGroup>
            <SectionHeader
                title={t("messages.consultations")}
                action={{ label: t("request.myRequests"), onPress: () => navigation.navigate("DesignRequests") }}
            />
        </View>
    );
}

function Consultations(): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    return (
        <ConversationList
            query={useConversations()}
            header={<ListHeader />}
            empty={
                <EmptyState
                    artworkName="consultation"
                    title={t("messages.emptyTitle")}
                    text={t("messages.emptyText")}
                    action={{ label: t("request.start"), onPress: () => navigation.navigate("DesignRequestForm") }}
                />
            }
        />
    );
}

export function MessagesScreen(): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const isSignedIn = useUser() !== undefined;
    return (
        <Screen title={t("common:tabs.Messages")}>
            {isSignedIn ? (
                <Consultations />
            ) : (
                <ScrollContent>
                    <SignedOutState text={t("messages.signedOut")} />
                </ScrollContent>
            )}
        </Screen>
    );
}

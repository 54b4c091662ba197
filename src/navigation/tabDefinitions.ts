import type { ComponentType } from "react";
import { ClinicListingsScreen } from "@/screens/clinic/ClinicListingsScreen";
import { ClinicRedeemScreen } from "@/screens/clinic/ClinicRedeemScreen";
import { ClinicTodayScreen } from "@/screens/clinic/ClinicTodayScreen";
import { InboxTabBadge, MessagesTabBadge } from "@/screens/consultations/components/TabBadges";
import { DoctorInboxScreen } from "@/screens/consultations/DoctorInboxScreen";
import { DoctorScheduleScreen } from "@/screens/consultations/DoctorScheduleScreen";
import { MessagesScreen } from "@/screens/consultations/MessagesScreen";
import { DiaryFeedScreen } from "@/screens/diaries/DiaryFeedScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { OrdersScreen } from "@/screens/orders/OrdersScreen";
import { ProfileTabBadge } from "@/screens/profile/components/ProfileTabBadge";
import { ProfileScreen } from "@/screens/profile/ProfileScreen";
import { FailedTransferBadge } from "@/screens/review/components/FailedTransferBadge";
import { DecisionLogScreen } from "@/screens/review/DecisionLogScreen";
import { ManageScreen } from "@/screens/review/ManageScreen";
import { QueuesScreen } from "@/screens/review/QueuesScreen";
import type { TabName } from "./types";

interface TabDefinition {
    component: ComponentType;
    /** Drawn over the tab's icon. */
    Badge?: ComponentType;
}

export const tabDefinitions: Record<TabName, TabDefinition> = {
    Profile: { component: ProfileScreen, Badge: ProfileTabBadge },
    Home: { component: HomeScreen },
    ClinicToday: { component: ClinicTodayScreen },
    ClinicListings: { component: ClinicListingsScreen },
    ClinicRedeem: { component: ClinicRedeemScreen },
    Messages: { component: MessagesScreen, Badge: MessagesTabBadge },
    DoctorInbox: { component: DoctorInboxScreen, Badge: InboxTabBadge },
    DoctorSchedule: { component: DoctorScheduleScreen },
    Diaries: { component: DiaryFeedScreen },
    Orders: { component: OrdersScreen },
    ReviewQueues: { component: QueuesScreen },
    ReviewManage: { component: ManageScreen, Badge: FailedTransferBadge },
    ReviewDecided: { component: DecisionLogScreen },
};

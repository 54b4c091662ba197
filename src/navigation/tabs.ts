import type { IconName } from "@/components/icon/Icon";
import type { User } from "@/types/api";
import type { TabName } from "./types";

export const TABS: Record<TabName, { path: string; icon: IconName; selectedIcon: IconName }> = {
    Home: { path: "home", icon: "home-outline", selectedIcon: "home" },
    Diaries: { path: "diaries", icon: "book-outline", selectedIcon: "book" },
    Messages: { path: "messages", icon: "chatbubble-outline", selectedIcon: "chatbubble" },
    Orders: { path: "orders", icon: "receipt-outline", selectedIcon: "receipt" },
    Profile: { path: "profile", icon: "person-outline", selectedIcon: "person" },
    ClinicToday: { path: "clinic/today", icon: "calendar-outline", selectedIcon: "calendar" },
    ClinicListings: { path: "clinic/listings", icon: "pricetags-outline", selectedIcon: "pricetags" },
    ClinicRedeem: { path: "clinic/redeem", icon: "qr-code-outline", selectedIcon: "qr-code" },
    DoctorInbox: { path: "doctor/inbox", icon: "chatbubbles-outline", selectedIcon: "chatbubbles" },
    DoctorSchedule: { path: "doctor/schedule", icon: "calendar-outline", selectedIcon: "calendar" },
    ReviewQueues: { path: "review/queues", icon: "file-tray-full-outline", selectedIcon: "file-tray-full" },
    ReviewManage: { path: "review/manage", icon: "albums-outline", selectedIcon: "albums" },
    ReviewDecided: { path: "review/decided", icon: "checkmark-done-outline", selectedIcon: "checkmark-done" },
};

export const TABS_BY_ROLE: Record<User["role"], TabName[]> = {
    consumer: ["Home", "Diaries", "Messages", "Orders", "Profile"],
    doctor: ["DoctorInbox", "DoctorSchedule", "Profile"],
    clinic: ["ClinicToday", "ClinicListings", "ClinicRedeem", "Profile"],
    reviewer: ["ReviewQueues", "ReviewManage", "ReviewDecided", "Profile"],
};

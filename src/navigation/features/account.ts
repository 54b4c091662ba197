import { useLiveNotifications } from "@/hooks/useNotifications";
import { useAccountLocaleSync } from "@/hooks/useProfile";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { NotificationsScreen } from "@/screens/notifications/NotificationsScreen";
import { AboutScreen } from "@/screens/profile/AboutScreen";
import { BlockedUsersScreen } from "@/screens/profile/BlockedUsersScreen";
import { DeleteAccountScreen } from "@/screens/profile/DeleteAccountScreen";
import { EditAccountScreen } from "@/screens/profile/EditAccountScreen";
import { LanguageScreen } from "@/screens/profile/LanguageScreen";
import { PrivacyScreen } from "@/screens/profile/PrivacyScreen";
import type { Feature } from "../feature";

export const accountFeature: Feature = {
    screens: {
        SignIn: { component: SignInScreen, path: "sign-in", isModal: true },
        Notifications: { component: NotificationsScreen, path: "notifications", requiresAccount: true },
        EditAccount: { component: EditAccountScreen, path: "account", requiresAccount: true, isModal: true },
        DeleteAccount: { component: DeleteAccountScreen, path: "account/deletion", requiresAccount: true },
        BlockedUsers: { component: BlockedUsersScreen, path: "blocked-users", requiresAccount: true },
        Language: { component: LanguageScreen, path: "language" },
        Privacy: { component: PrivacyScreen, path: "privacy" },
        About: { component: AboutScreen, path: "about" },
    },
    useBackgroundTask() {
        useLiveNotifications();
        useAccountLocaleSync();
    },
};

import type { ReactNode } from "react";
import { CountBadge } from "@/components/feedback/CountBadge";
import { useUnreadNotificationCount } from "@/hooks/useNotifications";
import { useIsPatientView } from "../useIsPatientView";

/** The consoles have no Messages tab, so their Profile tab carries the unread count. */
export function ProfileTabBadge(): ReactNode {
    const unreadCount = useUnreadNotificationCount();
    return useIsPatientView() ? null : <CountBadge count={unreadCount} />;
}

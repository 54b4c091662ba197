import type { ReactNode } from "react";
import { CountBadge } from "@/components/feedback/CountBadge";
import { useUser } from "@/hooks/useAccount";
import { useUnreadMessageCount } from "@/hooks/useConversations";
import { useUnreadNotificationCount } from "@/hooks/useNotifications";

export function InboxTabBadge(): ReactNode {
    return <CountBadge count={useUnreadMessageCount()} />;
}

/** A doctor's unread messages are in their inbox, which this tab does not list. */
export function MessagesTabBadge(): ReactNode {
    const isDoctor = useUser()?.role === "doctor";
    const messageCount = useUnreadMessageCount();
    return <CountBadge count={useUnreadNotificationCount() + (isDoctor ? 0 : messageCount)} />;
}

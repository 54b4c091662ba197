import { useMutation, useQuery, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
import { countUnreadNotifications, listNotifications, markNotificationsRead } from "@/services/notifications";
import type { Schemas } from "@/types/api";
import { useUser } from "./useAccount";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

const notificationKeys = {
    all: ["notifications"] as const,
    list: ["notifications", "list"] as const,
    unreadCount: ["notifications", "unread-count"] as const,
};

export function useNotifications(): PagedQuery<Schemas["Notification"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: notificationKeys.list, fetchPage: (cursor) => listNotifications(api, cursor) });
}

export function useUnreadNotificationCount(): number {
    const { api } = useServices();
    const enabled = useUser() !== undefined;
    return (
        useQuery({ queryKey: notificationKeys.unreadCount, queryFn: () => countUnreadNotifications(api), enabled })
            .data ?? 0
    );
}

/** Marks one notification as read, or all of them when `id` is omitted. */
export function useMarkNotificationsRead(): UseMutationResult<void, Error, { id?: string }> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (selection) => markNotificationsRead(api, selection),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
    });
}

/** A notification means that one of the user's records changed on the server, so every open screen refetches. */
export function useLiveNotifications(): void {
    const queryClient = useQueryClient();
    const hasConnected = useRef(false);
    useSocketEvent("notification:new", () => void queryClient.invalidateQueries());
    useSocketEvent("connect", () => {
        // Events are not replayed after a disconnection.
        if (hasConnected.current) void queryClient.invalidateQueries({ queryKey: notificationKeys.all });
        hasConnected.current = true;
    });
}

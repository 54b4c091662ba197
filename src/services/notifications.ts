import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export function listNotifications(api: Api, cursor: string | undefined): Promise<Page<Schemas["Notification"]>> {
    return api.get("/notifications", { query: { cursor } });
}

export async function countUnreadNotifications(api: Api): Promise<number> {
    return (await api.get("/notifications/unread-count")).count;
}

export function markNotificationsRead(api: Api, selection: { id?: string }): Promise<void> {
    return api.post("/notifications/read-marks", { body: selection });
}

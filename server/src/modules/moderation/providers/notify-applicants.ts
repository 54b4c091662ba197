import type { Database } from "@/database/client";
import type { NotificationKind } from "@/locales";
import { createNotification } from "@/modules/notifications/create-notification";

export async function notifyApplicants(
    transaction: Database,
    userIds: string[],
    kind: NotificationKind,
    now: Date,
): Promise<void> {
    for (const userId of userIds) {
        await createNotification(transaction, { userId, kind, link: { type: "application" } }, now);
    }
}

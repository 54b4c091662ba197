import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Locale } from "@/locales/locale";
import { toNotification, type Notification } from "./inbox";
import { notifications } from "./tables";

/** Notifications are deleted with the user row, by their foreign key. */
export async function exportNotificationData(
    database: Database,
    userId: string,
    locale: Locale,
): Promise<{ notifications: Notification[] }> {
    const rows = await database
        .select()
        .from(notifications)
        .where(eq(notifications.userId, userId))
        .orderBy(notifications.createdAt);
    return { notifications: rows.map((row) => toNotification(row, locale)) };
}

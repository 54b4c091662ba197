import { eq } from "drizzle-orm";
import { notifications } from "@/modules/notifications/tables";
import { database } from "../support/test-server";

export async function listNotificationKinds(userId: string) {
    const rows = await database.select().from(notifications).where(eq(notifications.userId, userId));
    return rows.map(({ kind }) => kind);
}

import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { enqueueJob } from "@/jobs/job";
import type { NotificationKind } from "@/locales";
import type { TextParameters } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { deliverNotificationJob } from "./deliver-notification";
import { notifications, type LinkType } from "./tables";

export interface NotificationInput {
    userId: string;
    kind: NotificationKind;
    /** Values for the kind's templates. They hold no other user's nickname or text, which would outlive that account. */
    parameters?: TextParameters;
    link?: { type: LinkType; id?: string };
    /** A second notification with the same key is not created. */
    deduplicationKey?: string;
}

/** Adds a notification to the user's inbox and enqueues its delivery by socket and, where the kind has one, SMS. */
export async function createNotification(database: Database, input: NotificationInput, now: Date): Promise<void> {
    // The lock waits for a deletion of the account in progress, after which there is no recipient.
    const [recipient] = await database
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, input.userId))
        .for("key share");
    if (!recipient) return;

    const { link, parameters = {}, ...columns } = input;
    const [notification] = await database
        .insert(notifications)
        .values({ ...columns, parameters, linkType: link?.type, linkId: link?.id, createdAt: now })
        .onConflictDoNothing({ target: notifications.deduplicationKey })
        .returning({ id: notifications.id });
    if (notification) await enqueueJob(database, deliverNotificationJob, { notificationId: notification.id });
}

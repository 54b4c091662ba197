import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getUserRoom } from "@/http/socket-server";
import { enqueueJob, type Job } from "@/jobs/job";
import { notificationDefinitions, type NotificationKind } from "@/locales";
import { renderText, type TextParameters } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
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

export const deliverNotificationJob: Job<{ notificationId: string }> = {
    name: "deliver_notification",
    async run({ database, socketServer, smsSender }, { notificationId }) {
        const [row] = await database
            .select({ notification: notifications, phone: users.phone, locale: users.locale })
            .from(notifications)
            .innerJoin(users, eq(users.id, notifications.userId))
            .where(eq(notifications.id, notificationId));
        if (!row) return;
        const { notification, phone, locale } = row;
        socketServer.to(getUserRoom(notification.userId)).emit("notification:new", { id: notification.id });

        const { sms } = notificationDefinitions[notification.kind];
        if (!sms) return;
        // Only the parameters that the SMS template names leave the server.
        const usedNames = Object.keys(notification.parameters).filter((name) => sms[locale].includes(`{${name}}`));
        const renderParameter = (name: string): string =>
            renderText(locale, { en: `{${name}}`, zh: `{${name}}` }, notification.parameters);
        await smsSender.send({
            id: notification.id,
            phone,
            template: notification.kind,
            parameters: Object.fromEntries(usedNames.map((name) => [name, renderParameter(name)])),
            text: renderText(locale, sms, notification.parameters),
        });
    },
};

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

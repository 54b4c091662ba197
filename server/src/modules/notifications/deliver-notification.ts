import { eq } from "drizzle-orm";
import { getUserRoom } from "@/http/socket-server";
import type { Job } from "@/jobs/job";
import { notificationDefinitions } from "@/locales";
import { renderText } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { notifications } from "./tables";

/** Announces a stored notification by socket and, where its kind has one, by SMS. */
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

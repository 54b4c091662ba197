import { z } from "@hono/zod-openapi";
import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Dependencies } from "@/dependencies";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { idSchema, instantSchema } from "@/http/schemas";
import { createTimeKeyset } from "@/http/time-keyset";
import { notificationDefinitions } from "@/locales";
import { NOTIFICATION_CATEGORIES } from "@/locales/definitions";
import { renderText, type Locale } from "@/locales/locale";
import { LINK_TYPES, notifications } from "./tables";

export const notificationSchema = z
    .object({
        id: idSchema,
        kind: z.string(),
        category: z.enum(NOTIFICATION_CATEGORIES),
        title: z.string(),
        body: z.string(),
        link: z.object({ type: z.enum(LINK_TYPES), id: idSchema.nullable() }).nullable(),
        isRead: z.boolean(),
        createdAt: instantSchema,
    })
    .openapi("Notification");

export type Notification = z.infer<typeof notificationSchema>;

export function toNotification(row: typeof notifications.$inferSelect, locale: Locale): Notification {
    const { category, title, body } = notificationDefinitions[row.kind];
    return {
        id: row.id,
        kind: row.kind,
        category,
        title: renderText(locale, title, row.parameters),
        body: renderText(locale, body, row.parameters),
        link: row.linkType && { type: row.linkType, id: row.linkId },
        isRead: row.readAt !== null,
        createdAt: row.createdAt.toISOString(),
    };
}

export async function listNotifications(
    database: Database,
    userId: string,
    query: PageQuery,
    locale: Locale,
): Promise<Page<Notification>> {
    const keyset = createTimeKeyset([notifications.createdAt, notifications.id], "newest_first", query.cursor);
    const rows = await database
        .select()
        .from(notifications)
        .where(and(eq(notifications.userId, userId), keyset.condition))
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1);
    const page = toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
    return mapPage(page, (row) => toNotification(row, locale));
}

export function countUnreadNotifications(database: Database, userId: string): Promise<number> {
    return database.$count(notifications, and(eq(notifications.userId, userId), isNull(notifications.readAt)));
}

/** Marks the notification `notificationId` as read, or all of the user's when it is omitted. */
export async function markNotificationsRead(
    { database, clock }: Dependencies,
    userId: string,
    notificationId?: string,
): Promise<void> {
    await database
        .update(notifications)
        .set({ readAt: clock.now() })
        .where(
            and(
                eq(notifications.userId, userId),
                isNull(notifications.readAt),
                notificationId ? eq(notifications.id, notificationId) : undefined,
            ),
        );
}

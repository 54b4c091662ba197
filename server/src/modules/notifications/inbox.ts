import { z } from "@hono/zod-openapi";
import { and, count, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { idSchema, instantSchema } from "@/http/schemas";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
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

const keyset = createPreparedKeyset([notifications.createdAt, notifications.id], "newest_first");
const isOfUser = eq(notifications.userId, sql.placeholder("userId"));

const getListQuery = preparePageQuery("list_notifications", (database) =>
    database
        .select()
        .from(notifications)
        .where(and(isOfUser, keyset.condition))
        .orderBy(...keyset.orderBy),
);

const getUnreadCountQuery = prepareQuery((database) =>
    database
        .select({ count: count() })
        .from(notifications)
        .where(and(isOfUser, isNull(notifications.readAt)))
        .prepare("count_unread_notifications"),
);

export async function listNotifications(
    database: Database,
    userId: string,
    query: PageQuery,
    locale: Locale,
): Promise<Page<Notification>> {
    const parameters = { userId, ...getKeysetParameters("newest_first", query) };
    const rows = await getListQuery(database, undefined, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
    return mapPage(page, (row) => toNotification(row, locale));
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
    return getSingleRow(await getUnreadCountQuery(database).execute({ userId })).count;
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

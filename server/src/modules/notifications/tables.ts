import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant } from "@/database/columns";
import type { NotificationKind } from "@/locales";
import type { TextParameters } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";

/** The screens that a notification can open. `linkId` is the id of the record where the screen shows one. */
export const LINK_TYPES = [
    "order",
    "claim",
    "diary",
    "my_diaries",
    "conversation",
    "application",
    "invitations",
    "clinic_bookings",
    "clinic_doctors",
    "aftercare",
] as const;

export type LinkType = (typeof LINK_TYPES)[number];

export const notifications = pgTable(
    "notifications",
    {
        id: defineId(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        kind: text().$type<NotificationKind>().notNull(),
        parameters: jsonb().$type<TextParameters>().notNull(),
        linkType: text({ enum: LINK_TYPES }),
        linkId: uuid(),
        deduplicationKey: text().unique(),
        readAt: defineInstant(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        index().on(table.userId, table.createdAt, table.id),
        index("notifications_unread")
            .on(table.userId)
            .where(sql`${table.readAt} is null`),
    ],
);

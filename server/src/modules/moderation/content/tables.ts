import { sql } from "drizzle-orm";
import { check, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, isOneOf } from "@/database/columns";
import { users } from "@/modules/accounts/tables";

export const REPORT_TARGET_TYPES = ["diary", "comment", "message"] as const;
export const REPORT_REASONS = ["advertising", "misleading", "privacy", "harassment", "explicit", "other"] as const;
export const REPORT_STATES = ["open", "removed", "dismissed"] as const;

/** A report holds no copy of its target, so deleted content does not live on here. */
export const reports = pgTable(
    "reports",
    {
        id: defineId(),
        reporterId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
        targetId: uuid().notNull(),
        targetAuthorId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        reason: text({ enum: REPORT_REASONS }).notNull(),
        description: text().notNull().default(""),
        state: text({ enum: REPORT_STATES }).notNull().default("open"),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("reports_state", isOneOf(table.state, REPORT_STATES)),
        uniqueIndex("reports_one_open_per_reporter")
            .on(table.targetId, table.targetType, table.reporterId)
            .where(sql`${table.state} = 'open'`),
        index("reports_queue")
            .on(table.createdAt, table.id)
            .where(sql`${table.state} = 'open'`),
        index().on(table.reporterId),
        index().on(table.targetAuthorId),
    ],
);

export type ReportRow = typeof reports.$inferSelect;

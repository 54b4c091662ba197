import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, isOneOf } from "@/database/columns";
import { users } from "@/modules/accounts/tables";
import { CATEGORIES, doctors, treatments } from "@/modules/catalog/tables";
import { faceAnalyses } from "@/modules/face-analyses/tables";

export const CHANNELS = ["consultation", "design"] as const;
export const DESIGN_REQUEST_STATES = ["open", "answered", "closed"] as const;

export const CLIENT_MESSAGE_ID_INDEX = "messages_client_message_id";

export const conversations = pgTable(
    "conversations",
    {
        id: defineId(),
        /** The patient. */
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        doctorId: uuid()
            .notNull()
            .references(() => doctors.id),
        /** The feature that opened the conversation. */
        channel: text({ enum: CHANNELS }).notNull(),
        /** Null until the first message. */
        lastMessageAt: defineInstant(),
        /** `sentAt` of the oldest patient message after the doctor's last reply. */
        unansweredSince: defineInstant(),
        /** Messages up to and including these `sentAt` values are read. */
        patientReadAt: defineInstant().notNull(),
        doctorReadAt: defineInstant().notNull(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        uniqueIndex().on(table.userId, table.doctorId),
        index().on(table.doctorId, table.lastMessageAt, table.id),
        index("conversations_unanswered")
            .on(table.doctorId, table.unansweredSince, table.id)
            .where(sql`${table.unansweredSince} is not null`),
        index("conversations_unread_by_doctor")
            .on(table.doctorId)
            .where(sql`${table.lastMessageAt} > ${table.doctorReadAt}`),
    ],
);

export const designRequests = pgTable(
    "design_requests",
    {
        id: defineId(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        doctorId: uuid()
            .notNull()
            .references(() => doctors.id),
        conversationId: uuid()
            .notNull()
            .references(() => conversations.id, { onDelete: "cascade" }),
        goals: text().notNull(),
        /** Fen. */
        budget: integer().notNull(),
        areas: text({ enum: CATEGORIES }).array().notNull(),
        /** The analysis that is currently shared with the doctor. */
        faceAnalysisId: uuid().references(() => faceAnalyses.id, { onDelete: "set null" }),
        state: text({ enum: DESIGN_REQUEST_STATES }).notNull().default("open"),
        idempotencyKey: text(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("design_requests_state", isOneOf(table.state, DESIGN_REQUEST_STATES)),
        uniqueIndex().on(table.userId, table.idempotencyKey),
        index().on(table.doctorId, table.state, table.createdAt, table.id),
        index().on(table.conversationId),
        index().on(table.faceAnalysisId),
    ],
);

export const messages = pgTable(
    "messages",
    {
        id: defineId(),
        conversationId: uuid()
            .notNull()
            .references(() => conversations.id, { onDelete: "cascade" }),
        senderId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        clientMessageId: text(),
        text: text().notNull(),
        photoKey: uuid(),
        /** A catalogue entry that the sender refers the recipient to. */
        treatmentId: uuid().references(() => treatments.id),
        /** Set on the message that a design request posts. */
        designRequestId: uuid().references(() => designRequests.id, { onDelete: "cascade" }),
        /** Strictly increasing within a conversation, in commit order. */
        sentAt: defineInstant().notNull(),
        /** Set when a reviewer removed the message, which erases its content. */
        removedAt: defineInstant(),
    },
    (table) => [
        uniqueIndex().on(table.conversationId, table.sentAt),
        uniqueIndex(CLIENT_MESSAGE_ID_INDEX).on(table.senderId, table.conversationId, table.clientMessageId),
        index("messages_design_request")
            .on(table.designRequestId)
            .where(sql`${table.designRequestId} is not null`),
    ],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type DesignRequestRow = typeof designRequests.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;

import { boolean, check, date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, isOneOf } from "@/database/columns";
import { ROLES } from "@/http/router";
import { LOCALES } from "@/locales/locale";

export const users = pgTable(
    "users",
    {
        id: defineId(),
        /** E.164. */
        phone: text().notNull().unique(),
        role: text({ enum: ROLES }).notNull().default("consumer"),
        nickname: text().notNull(),
        avatarKey: uuid(),
        cityCode: text().notNull().default("310000"),
        birthDate: date(),
        /** Language of SMS messages. */
        locale: text({ enum: LOCALES }).notNull().default("zh"),
        aftercareRemindersEnabled: boolean().notNull().default(true),
        createdAt: defineInstant().notNull(),
    },
    (table) => [check("users_role", isOneOf(table.role, ROLES))],
);

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
    "sessions",
    {
        id: defineId(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        tokenHash: text().notNull().unique(),
        expiresAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Session tokens of deleted accounts, so that a phone that still holds one learns to delete its drafts. */
export const deletedAccountTokens = pgTable("deleted_account_tokens", {
    tokenHash: text().primaryKey(),
    expiresAt: defineInstant().notNull(),
});

export const signInCodes = pgTable(
    "sign_in_codes",
    {
        id: defineId(),
        phone: text().notNull(),
        codeHash: text().notNull(),
        attemptCount: integer().notNull().default(0),
        usedAt: defineInstant(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.phone, table.createdAt)],
);

export const userBlocks = pgTable(
    "user_blocks",
    {
        blockerId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        blockedId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        createdAt: defineInstant().notNull(),
    },
    (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { defineInstant } from "@/database/columns";
import { users } from "@/modules/accounts/tables";

export type PhotoOwnerType =
    | "avatar"
    | "treatment"
    | "clinic"
    | "clinic_licence"
    | "doctor"
    | "doctor_licence"
    | "claim"
    | "diary_entry"
    | "face_analysis"
    | "article"
    | "message";

export const photos = pgTable(
    "photos",
    {
        key: uuid().primaryKey(),
        /** Null for platform artwork, and for a clinic's photo whose uploader deleted their account. */
        uploaderId: uuid().references(() => users.id, { onDelete: "set null" }),
        fileName: text().notNull(),
        width: integer().notNull(),
        height: integer().notNull(),
        ownerType: text().$type<PhotoOwnerType>(),
        ownerId: uuid(),
        isPublic: boolean().notNull().default(false),
        isReviewerReadable: boolean().notNull().default(false),
        /** Users who may read the photo in addition to its uploader. */
        readerIds: uuid()
            .array()
            .notNull()
            .default(sql`'{}'`),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        index().on(table.ownerId),
        index().on(table.uploaderId),
        index("photos_unattached")
            .on(table.createdAt)
            .where(sql`${table.ownerId} is null`),
    ],
);

export type PhotoRow = typeof photos.$inferSelect;

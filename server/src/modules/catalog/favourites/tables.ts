import { check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { defineInstant, isOneOf } from "@/database/columns";
import { users } from "@/modules/accounts/tables";

export const FAVOURITE_TYPES = ["treatment", "clinic", "doctor"] as const;

export type FavouriteType = (typeof FAVOURITE_TYPES)[number];

export const favourites = pgTable(
    "favourites",
    {
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        type: text({ enum: FAVOURITE_TYPES }).notNull(),
        targetId: uuid().notNull(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.type, table.targetId] }),
        check("favourites_type", isOneOf(table.type, FAVOURITE_TYPES)),
        index().on(table.userId, table.type, table.createdAt, table.targetId),
    ],
);

export type FavouriteRow = typeof favourites.$inferSelect;

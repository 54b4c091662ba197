import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant } from "@/database/columns";
import { users } from "@/modules/accounts/tables";

export const searchHistory = pgTable(
    "search_history",
    {
        id: defineId(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        query: text().notNull(),
        at: defineInstant().notNull(),
    },
    (table) => [unique("search_history_query").on(table.userId, table.query)],
);

export type SearchHistoryRow = typeof searchHistory.$inferSelect;

import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant } from "@/database/columns";

export const articles = pgTable(
    "articles",
    {
        id: defineId(),
        title: text().notNull(),
        titleEn: text(),
        summary: text().notNull(),
        summaryEn: text(),
        /** Markdown without links, images or HTML. */
        body: text().notNull(),
        bodyEn: text(),
        photoKey: uuid(),
        /** Null for a draft. */
        publishedAt: defineInstant(),
        updatedAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.publishedAt, table.id)],
);

export type ArticleRow = typeof articles.$inferSelect;

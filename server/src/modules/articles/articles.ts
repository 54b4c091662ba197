import { and, eq, isNotNull } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { createTimeKeyset, mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { selectText, type Locale } from "@/locales/locale";
import type { Article, ArticleSummary } from "./schemas";
import { articles, type ArticleRow } from "./tables";

const isPublished = isNotNull(articles.publishedAt);

const summaryColumns = {
    id: articles.id,
    title: articles.title,
    titleEn: articles.titleEn,
    summary: articles.summary,
    summaryEn: articles.summaryEn,
    photoKey: articles.photoKey,
    publishedAt: articles.publishedAt,
    updatedAt: articles.updatedAt,
};

function toArticleSummary(row: Pick<ArticleRow, keyof typeof summaryColumns>, locale: Locale): ArticleSummary {
    return {
        id: row.id,
        title: selectText(locale, row.title, row.titleEn),
        summary: selectText(locale, row.summary, row.summaryEn),
        photoKey: row.photoKey,
        publishedAt: row.publishedAt?.toISOString() ?? null,
    };
}

/** Lists published articles by publication time, or with `includeDrafts` all articles by the latest edit. */
export async function listArticles(
    database: Database,
    { locale, includeDrafts }: { locale: Locale; includeDrafts: boolean },
    query: PageQuery,
): Promise<Page<ArticleSummary>> {
    const timeColumnName = includeDrafts ? "updatedAt" : "publishedAt";
    const keyset = createTimeKeyset([articles[timeColumnName], articles.id], "newest_first", query.cursor);
    const rows = await database
        .select(summaryColumns)
        .from(articles)
        .where(and(includeDrafts ? undefined : isPublished, keyset.condition))
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1);
    const page = toPage(rows, query.limit, (row) => [row[timeColumnName], row.id]);
    return mapPage(page, (row) => toArticleSummary(row, locale));
}

export async function getPublishedArticle(database: Database, articleId: string, locale: Locale): Promise<Article> {
    const row = requireRow(
        await database
            .select()
            .from(articles)
            .where(and(eq(articles.id, articleId), isPublished)),
    );
    return { ...toArticleSummary(row, locale), body: selectText(locale, row.body, row.bodyEn) };
}

import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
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

const getTimeColumnName = (includeDrafts: boolean): "updatedAt" | "publishedAt" =>
    includeDrafts ? "updatedAt" : "publishedAt";

const getListQuery = preparePageQuery("list_articles", (database, includeDrafts: boolean) => {
    const keyset = createPreparedKeyset([articles[getTimeColumnName(includeDrafts)], articles.id], "newest_first");
    return database
        .select(summaryColumns)
        .from(articles)
        .where(and(includeDrafts ? undefined : isPublished, keyset.condition))
        .orderBy(...keyset.orderBy);
});

/** Lists published articles by publication time, or with `includeDrafts` all articles by the latest edit. */
export async function listArticles(
    database: Database,
    { locale, includeDrafts }: { locale: Locale; includeDrafts: boolean },
    query: PageQuery,
): Promise<Page<ArticleSummary>> {
    const rows = await getListQuery(database, includeDrafts, query.limit).execute(
        getKeysetParameters("newest_first", query),
    );
    const page = toPage(rows, query.limit, (row) => [row[getTimeColumnName(includeDrafts)], row.id]);
    return mapPage(page, (row) => toArticleSummary(row, locale));
}

const getDetailQuery = prepareQuery((database) =>
    database
        .select()
        .from(articles)
        .where(and(eq(articles.id, sql.placeholder("articleId")), isPublished))
        .prepare("get_article"),
);

export async function getPublishedArticle(database: Database, articleId: string, locale: Locale): Promise<Article> {
    const row = requireRow(await getDetailQuery(database).execute({ articleId }));
    return { ...toArticleSummary(row, locale), body: selectText(locale, row.body, row.bodyEn) };
}

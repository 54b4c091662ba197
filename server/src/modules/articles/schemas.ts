import { z } from "@hono/zod-openapi";
import { createTextSchema, idSchema, instantSchema } from "@/http/schemas";

const IMAGE_PATTERN = /!\[/;
const HTML_PATTERN = /<[a-z!?/]/i;
/** Inline links, link reference definitions and web addresses. */
const LINK_PATTERN = /\][(:]|:\/\/|\bwww\.|[a-z0-9]\.(?:com|cn|net|org)\b/i;

/** Articles inform and never sell, so they hold no link of any kind. */
function createArticleTextSchema(limits: { min?: number; max: number }): z.ZodString {
    return createTextSchema(limits)
        .refine((text) => !IMAGE_PATTERN.test(text), "article_contains_image")
        .refine((text) => !HTML_PATTERN.test(text), "article_contains_html")
        .refine((text) => !LINK_PATTERN.test(text), "article_contains_link");
}

export const articleSummarySchema = z
    .object({
        id: idSchema,
        title: z.string(),
        summary: z.string(),
        photoKey: idSchema.nullable(),
        publishedAt: instantSchema.nullable(),
    })
    .openapi("ArticleSummary");

export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = z
    .object({ ...articleSummarySchema.shape, body: z.string().openapi({ description: "Markdown" }) })
    .openapi("Article");

export type Article = z.infer<typeof articleSchema>;

export const articleInputSchema = z
    .object({
        title: createArticleTextSchema({ max: 80 }),
        titleEn: createArticleTextSchema({ min: 0, max: 120 }).default(""),
        summary: createArticleTextSchema({ max: 200 }),
        summaryEn: createArticleTextSchema({ min: 0, max: 300 }).default(""),
        body: createArticleTextSchema({ max: 20_000 }),
        bodyEn: createArticleTextSchema({ min: 0, max: 40_000 }).default(""),
        photoKey: idSchema.nullable().default(null),
        published: z.boolean(),
    })
    .openapi("ArticleInput");

export type ArticleInput = z.infer<typeof articleInputSchema>;

export const editableArticleSchema = z
    .object({
        id: idSchema,
        title: z.string(),
        titleEn: z.string(),
        summary: z.string(),
        summaryEn: z.string(),
        body: z.string(),
        bodyEn: z.string(),
        photoKey: idSchema.nullable(),
        published: z.boolean(),
    })
    .openapi("EditableArticle");

export type EditableArticle = z.infer<typeof editableArticleSchema>;

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { listArticles } from "@/modules/articles/articles";
import { getEditableArticle } from "@/modules/articles/editing";
import { articleInputSchema, articleSummarySchema, editableArticleSchema } from "@/modules/articles/schemas";
import { saveArticle } from "./save-article";

export const articleEditingRoutes = createRouter();

articleEditingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/articles",
        summary: "List articles and drafts, most recently edited first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(articleSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const options = { locale, includeDrafts: true };
        return context.json(await listArticles(dependencies.database, options, context.req.valid("query")), 200);
    },
);

articleEditingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/articles/{id}",
        summary: "Get an article in both languages",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(editableArticleSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await getEditableArticle(database, context.req.valid("param").id), 200);
    },
);

articleEditingRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/articles",
        summary: "Create an article",
        ...declareAccess("reviewer"),
        request: { body: describeJsonBody(articleInputSchema) },
        responses: describeJsonResponse(editableArticleSchema),
    }),
    async (context) => {
        const edit = { reviewerId: getViewer(context).id, input: context.req.valid("json") };
        return context.json(await saveArticle(context.var.dependencies, edit), 200);
    },
);

articleEditingRoutes.openapi(
    createRoute({
        method: "put",
        path: "/review/articles/{id}",
        summary: "Edit, publish or unpublish an article",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(articleInputSchema) },
        responses: describeJsonResponse(editableArticleSchema),
    }),
    async (context) => {
        const articleId = context.req.valid("param").id;
        const edit = { reviewerId: getViewer(context).id, articleId, input: context.req.valid("json") };
        return context.json(await saveArticle(context.var.dependencies, edit), 200);
    },
);

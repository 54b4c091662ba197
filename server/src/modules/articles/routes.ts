import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getPublishedArticle, listArticles } from "./articles";
import { articleSchema, articleSummarySchema } from "./schemas";

export const articleRoutes = createRouter();

articleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/articles",
        summary: "List published trend articles, newest first",
        ...declareAccess("public"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(articleSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const options = { locale, includeDrafts: false };
        return context.json(await listArticles(dependencies.database, options, context.req.valid("query")), 200);
    },
);

articleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/articles/{id}",
        summary: "Get a published trend article",
        ...declareAccess("public"),
        request: { params: idParameters },
        responses: describeJsonResponse(articleSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(
            await getPublishedArticle(dependencies.database, context.req.valid("param").id, locale),
            200,
        );
    },
);

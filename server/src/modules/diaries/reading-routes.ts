import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getDiary } from "./details";
import { listDiaries } from "./feed";
import { diaryFeedQuerySchema, diarySchema, diarySummarySchema } from "./schemas";

export const diaryReadingRoutes = createRouter();

diaryReadingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/diaries",
        summary: "List published diaries, most recently updated first",
        ...declareAccess("optional"),
        request: { query: diaryFeedQuerySchema },
        responses: describeJsonResponse(createPageSchema(diarySummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale, viewer } = context.var;
        const query = context.req.valid("query");
        return context.json(await listDiaries(dependencies.database, query, { locale, viewerId: viewer?.id }), 200);
    },
);

diaryReadingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/diaries/{id}",
        summary: "Get a diary with its entries",
        ...declareAccess("optional"),
        request: { params: idParameters },
        responses: describeJsonResponse(diarySchema),
    }),
    async (context) => {
        const { dependencies, locale, viewer } = context.var;
        return context.json(
            await getDiary(dependencies.database, context.req.valid("param").id, { locale, viewer }),
            200,
        );
    },
);

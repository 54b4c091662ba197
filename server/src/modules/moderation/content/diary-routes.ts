import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getDiaryReview, listDiariesAwaitingReview } from "@/modules/diaries/details";
import { diaryReviewSchema } from "@/modules/diaries/schemas";
import { decideDiary } from "./diary-decisions";
import { diaryDecisionSchema } from "./schemas";

export const diaryReviewRoutes = createRouter();

diaryReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/diaries",
        summary: "List diaries with pending entries, longest waiting first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(diaryReviewSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listDiariesAwaitingReview(dependencies.database, query, locale), 200);
    },
);

diaryReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/diaries/{id}",
        summary: "Get a diary with its submitted and its public entries",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(diaryReviewSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await getDiaryReview(dependencies.database, context.req.valid("param").id, locale), 200);
    },
);

diaryReviewRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/diaries/{id}/decision",
        summary: "Approve or reject the pending entries; without any, `reject` hides a published diary",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(diaryDecisionSchema) },
        responses: describeJsonResponse(diaryReviewSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const { id } = context.req.valid("param");
        await decideDiary(dependencies, getViewer(context).id, id, context.req.valid("json"));
        return context.json(await getDiaryReview(dependencies.database, id, locale), 200);
    },
);

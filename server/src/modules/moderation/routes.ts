import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { declareAccess } from "@/modules/accounts/access";
import { decisionLogEntrySchema, decisionLogQuerySchema, listDecisions } from "./decision-log";
import { getQueueSummary, queueSummarySchema } from "./queue-summary";

export const reviewOverviewRoutes = createRouter();

reviewOverviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/queues",
        summary: "Count each review queue",
        ...declareAccess("reviewer"),
        responses: describeJsonResponse(queueSummarySchema),
    }),
    async (context) => context.json(await getQueueSummary(context.var.dependencies.database), 200),
);

reviewOverviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/decisions",
        summary: "List the decision log, newest first",
        ...declareAccess("reviewer"),
        request: { query: decisionLogQuerySchema },
        responses: describeJsonResponse(createPageSchema(decisionLogEntrySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listDecisions(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

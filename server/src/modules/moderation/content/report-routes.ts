import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { decideReport } from "./report-decisions";
import { getReport, listOpenReports } from "./report-queue";
import { createReport } from "./report-submission";
import { reportDecisionSchema, reportInputSchema, reportSchema } from "./schemas";

const REPORT_RATE_LIMIT: RateLimitPolicy = { name: "report", maxCount: 60, windowSeconds: 3600 };

export const reportRoutes = createRouter();

reportRoutes.openapi(
    createRoute({
        method: "post",
        path: "/reports",
        summary: "Report a diary, a comment or a chat message",
        ...declareAccess("user"),
        request: { body: describeJsonBody(reportInputSchema) },
        responses: emptyResponse,
    }),
    async (context) => {
        const { dependencies } = context.var;
        const reporterId = getViewer(context).id;
        await consumeRateLimit(dependencies.database, REPORT_RATE_LIMIT, reporterId);
        await createReport(dependencies, reporterId, context.req.valid("json"));
        return context.body(null, 204);
    },
);

reportRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/reports",
        summary: "List open reports, oldest first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(reportSchema)),
    }),
    async (context) => {
        return context.json(await listOpenReports(context.var.dependencies.database, context.req.valid("query")), 200);
    },
);

reportRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/reports/{id}",
        summary: "Get a report with the reported content",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(reportSchema),
    }),
    async (context) => {
        return context.json(await getReport(context.var.dependencies.database, context.req.valid("param").id), 200);
    },
);

reportRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/reports/{id}/decision",
        summary: "Remove the reported content or dismiss the report",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(reportDecisionSchema) },
        responses: describeJsonResponse(reportSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const { id } = context.req.valid("param");
        await decideReport(dependencies, getViewer(context).id, id, context.req.valid("json"));
        return context.json(await getReport(dependencies.database, id), 200);
    },
);

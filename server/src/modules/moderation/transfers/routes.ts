import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { createTextSchema, idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import {
    failedTransferSchema,
    listFailedTransfers,
    recordManualTransfer,
    retryFailedTransfer,
} from "./failed-transfers";

const manualTransferSchema = z.object({
    reference: createTextSchema({ max: 100 }).describe("The bank's or gateway's reference of the manual payment"),
});

export const failedTransferRoutes = createRouter();

failedTransferRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/transfers",
        summary: "List permanently failed transfers, oldest first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(failedTransferSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listFailedTransfers(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

failedTransferRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/transfers/{id}/retry",
        summary: "Send a failed transfer to the gateway again",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        const review = { reviewerId: getViewer(context).id, transferId: context.req.valid("param").id };
        await retryFailedTransfer(context.var.dependencies, review);
        return context.body(null, 204);
    },
);

failedTransferRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/transfers/{id}/manual-payment",
        summary: "Record that a failed transfer was paid manually",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(manualTransferSchema) },
        responses: emptyResponse,
    }),
    async (context) => {
        const review = { reviewerId: getViewer(context).id, transferId: context.req.valid("param").id };
        await recordManualTransfer(context.var.dependencies, review, context.req.valid("json").reference);
        return context.body(null, 204);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idempotencyHeaders, idParameters, idSchema } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { createDiary, deleteDiary, deleteEntry, updateEntries } from "./authoring";
import { getDiary, listOwnDiaries } from "./details";
import { listEligibleOrders } from "./eligible-orders";
import { diaryInputSchema, diarySchema, eligibleOrderSchema, entryChangesSchema } from "./schemas";

export const diaryAuthoringRoutes = createRouter();

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "post",
        path: "/diaries",
        summary: "Submit a new diary for review",
        ...declareAccess("user"),
        request: { headers: idempotencyHeaders, body: describeJsonBody(diaryInputSchema) },
        responses: describeJsonResponse(diarySchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const viewer = getViewer(context);
        const idempotencyKey = context.req.valid("header")["idempotency-key"];
        const diaryId = await createDiary(dependencies, viewer, { ...context.req.valid("json"), idempotencyKey });
        return context.json(await getDiary(dependencies.database, diaryId, { locale, viewer }), 200);
    },
);

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/diaries/{id}",
        summary: "Add, edit or resubmit entries; entries that are not listed stay unchanged",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(entryChangesSchema) },
        responses: describeJsonResponse(diarySchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const viewer = getViewer(context);
        const { id } = context.req.valid("param");
        await updateEntries(dependencies, viewer, id, context.req.valid("json").entries);
        return context.json(await getDiary(dependencies.database, id, { locale, viewer }), 200);
    },
);

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/diaries/{id}",
        summary: "Delete an own diary with its photos",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await deleteDiary(context.var.dependencies, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/diaries/{id}/entries/{entryId}",
        summary: "Delete an entry of an own diary",
        ...declareAccess("user"),
        request: { params: idParameters.extend({ entryId: idSchema }) },
        responses: emptyResponse,
    }),
    async (context) => {
        const { id, entryId } = context.req.valid("param");
        await deleteEntry(context.var.dependencies, getViewer(context).id, { diaryId: id, entryId });
        return context.body(null, 204);
    },
);

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/diaries",
        summary: "List own diaries of every status",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(diarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listOwnDiaries(dependencies.database, getViewer(context).id, query, locale), 200);
    },
);

diaryAuthoringRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/diary-orders",
        summary: "List own redeemed orders that have no diary",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(eligibleOrderSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listEligibleOrders(dependencies.database, getViewer(context).id, query, locale), 200);
    },
);

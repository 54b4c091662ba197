import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idempotencyHeaders, idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getOwnDoctorId } from "@/modules/catalog/staff";
import { getReader } from "../reader";
import { designRequestInputSchema, designRequestSchema } from "../schemas";
import { DESIGN_REQUEST_STATES } from "../tables";
import { closeDesignRequest, createDesignRequest } from "./commands";
import { getDesignRequest, listDesignRequests } from "./queries";

export const designRequestRoutes = createRouter();

designRequestRoutes.openapi(
    createRoute({
        method: "post",
        path: "/design-requests",
        summary: "Send a design request to a doctor and post it in their conversation",
        ...declareAccess("consumer"),
        request: { headers: idempotencyHeaders.partial(), body: describeJsonBody(designRequestInputSchema) },
        responses: describeJsonResponse(designRequestSchema),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const reader = getReader(context);
        const requestId = await createDesignRequest(dependencies, reader.viewerId, {
            ...context.req.valid("json"),
            idempotencyKey: context.req.valid("header")["idempotency-key"],
        });
        return context.json(await getDesignRequest(dependencies.database, requestId, reader), 200);
    },
);

designRequestRoutes.openapi(
    createRoute({
        method: "get",
        path: "/design-requests",
        summary: "List the viewer's design requests, newest first",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(designRequestSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const { viewerId, locale } = getReader(context);
        return context.json(
            await listDesignRequests(database, { userId: viewerId }, locale, context.req.valid("query")),
            200,
        );
    },
);

designRequestRoutes.openapi(
    createRoute({
        method: "get",
        path: "/design-requests/{id}",
        summary: "Get a design request, as its author or its doctor",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(designRequestSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await getDesignRequest(database, context.req.valid("param").id, getReader(context)), 200);
    },
);

designRequestRoutes.openapi(
    createRoute({
        method: "post",
        path: "/design-requests/{id}/close",
        summary: "Close one's own design request and stop sharing its face analysis",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(designRequestSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const reader = getReader(context);
        const { id } = context.req.valid("param");
        await closeDesignRequest(database, id, reader.viewerId);
        return context.json(await getDesignRequest(database, id, reader), 200);
    },
);

designRequestRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctor/design-requests",
        summary: "List the design requests routed to the doctor",
        ...declareAccess("doctor"),
        request: { query: pageQuerySchema.extend({ state: z.enum(DESIGN_REQUEST_STATES).default("open") }) },
        responses: describeJsonResponse(createPageSchema(designRequestSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const { viewerId, locale } = getReader(context);
        const doctorId = await getOwnDoctorId(database, viewerId);
        const query = context.req.valid("query");
        return context.json(await listDesignRequests(database, { doctorId, state: query.state }, locale, query), 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "./access";
import { blockUser, listBlockedUsers, unblockUser } from "./blocks";
import { publicUserSchema } from "./schemas";

export const blockRoutes = createRouter();

blockRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/blocks",
        summary: "List blocked users",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(publicUserSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await listBlockedUsers(database, getViewer(context).id, context.req.valid("query")), 200);
    },
);

blockRoutes.openapi(
    createRoute({
        method: "put",
        path: "/me/blocks/{id}",
        summary: "Block a user",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await blockUser(context.var.dependencies, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);

blockRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/me/blocks/{id}",
        summary: "Unblock a user",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await unblockUser(context.var.dependencies.database, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);

import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idSchema } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { countUnreadNotifications, listNotifications, markNotificationsRead, notificationSchema } from "./inbox";

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/notifications",
        summary: "List the inbox, newest first",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(notificationSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(
            await listNotifications(dependencies.database, getViewer(context).id, context.req.valid("query"), locale),
            200,
        );
    },
);

notificationRoutes.openapi(
    createRoute({
        method: "get",
        path: "/notifications/unread-count",
        summary: "Count unread notifications",
        ...declareAccess("user"),
        responses: describeJsonResponse(z.object({ count: z.int() })),
    }),
    async (context) => {
        return context.json(
            { count: await countUnreadNotifications(context.var.dependencies.database, getViewer(context).id) },
            200,
        );
    },
);

notificationRoutes.openapi(
    createRoute({
        method: "post",
        path: "/notifications/read-marks",
        summary: "Mark one notification as read, or all of them when id is omitted",
        ...declareAccess("user"),
        request: { body: describeJsonBody(z.object({ id: idSchema.optional() })) },
        responses: emptyResponse,
    }),
    async (context) => {
        await markNotificationsRead(context.var.dependencies, getViewer(context).id, context.req.valid("json").id);
        return context.body(null, 204);
    },
);

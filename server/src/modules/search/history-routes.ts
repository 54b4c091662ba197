import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { clearSearchHistory, listSearchHistory, recordSearch } from "./history";
import { queryTextSchema, searchHistoryEntrySchema } from "./schemas";

export const historyRoutes = createRouter();

historyRoutes.openapi(
    createRoute({
        method: "get",
        path: "/search/history",
        summary: "List the latest 20 searches, newest first",
        ...declareAccess("user"),
        responses: describeJsonResponse(createPageSchema(searchHistoryEntrySchema)),
    }),
    async (context) => {
        const items = await listSearchHistory(context.var.dependencies.database, getViewer(context).id);
        return context.json({ items, nextCursor: null }, 200);
    },
);

historyRoutes.openapi(
    createRoute({
        method: "post",
        path: "/search/history",
        summary: "Save a submitted search",
        ...declareAccess("user"),
        request: { body: describeJsonBody(z.object({ query: queryTextSchema })) },
        responses: emptyResponse,
    }),
    async (context) => {
        await recordSearch(context.var.dependencies, getViewer(context).id, context.req.valid("json").query);
        return context.body(null, 204);
    },
);

historyRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/search/history",
        summary: "Clear the search history",
        ...declareAccess("user"),
        responses: emptyResponse,
    }),
    async (context) => {
        await clearSearchHistory(context.var.dependencies.database, getViewer(context).id);
        return context.body(null, 204);
    },
);

import { createRoute, z } from "@hono/zod-openapi";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { deleteAccount } from "@/use-cases/delete-account";
import { exportAccount } from "@/use-cases/export-account";
import { getProfileSummary, profileSummarySchema } from "./summary";

export const profileRoutes = createRouter();

profileRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/summary",
        summary: "Get the account's totals and next visit",
        ...declareAccess("user"),
        responses: describeJsonResponse(profileSummarySchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await getProfileSummary(dependencies, getViewer(context).id, locale), 200);
    },
);

profileRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/export",
        summary: "Export everything that is stored about the account",
        ...declareAccess("user"),
        responses: describeJsonResponse(z.record(z.string(), z.unknown())),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await exportAccount(dependencies, getViewer(context).id, locale), 200);
    },
);

profileRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/me",
        summary: "Delete the account and its personal data",
        ...declareAccess("user"),
        responses: emptyResponse,
    }),
    async (context) => {
        await deleteAccount(context.var.dependencies, getViewer(context).id);
        return context.body(null, 204);
    },
);

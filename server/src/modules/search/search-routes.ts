import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { declareAccess } from "@/modules/accounts/access";
import { searchRequestSchema, searchResultSchema } from "./schemas";
import { searchMarketplace } from "./search";

export const searchRoutes = createRouter();

searchRoutes.openapi(
    createRoute({
        method: "get",
        path: "/search",
        summary: "Search treatments, clinics, doctors, diaries and listings",
        ...declareAccess("optional"),
        request: { query: searchRequestSchema },
        responses: describeJsonResponse(createPageSchema(searchResultSchema)),
    }),
    async (context) => {
        const { dependencies, locale, viewer } = context.var;
        const request = context.req.valid("query");
        const page = await searchMarketplace(dependencies.database, request, { locale, viewerId: viewer?.id ?? null });
        return context.json(page, 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getListing, listListings } from "./listings";
import { listingDetailSchema, listingQuerySchema, listingSchema } from "./schemas";

export const listingRoutes = createRouter();

listingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/listings",
        summary: "List active listings, the cheapest first",
        ...declareAccess("public"),
        request: { query: listingQuerySchema },
        responses: describeJsonResponse(createPageSchema(listingSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listListings(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

listingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/listings/{id}",
        summary: "Get an active listing",
        ...declareAccess("public"),
        request: { params: idParameters },
        responses: describeJsonResponse(listingDetailSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const listing = await getListing(dependencies, locale, context.req.valid("param").id);
        return context.json(listing, 200);
    },
);

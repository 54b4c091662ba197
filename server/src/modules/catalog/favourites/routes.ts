import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { addFavourite, hasFavourite, listFavourites, removeFavourite } from "./favourites";
import { favouriteQuerySchema, favouriteSchema, favouriteStateSchema, favouriteTargetSchema } from "./schemas";

export const favouriteRoutes = createRouter();

favouriteRoutes.openapi(
    createRoute({
        method: "get",
        path: "/favourites",
        summary: "List the favourites of one type",
        ...declareAccess("user"),
        request: { query: favouriteQuerySchema },
        responses: describeJsonResponse(createPageSchema(favouriteSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listFavourites(dependencies.database, locale, getViewer(context).id, query), 200);
    },
);

favouriteRoutes.openapi(
    createRoute({
        method: "get",
        path: "/favourites/{type}/{id}",
        summary: "Check whether a record is a favourite",
        ...declareAccess("user"),
        request: { params: favouriteTargetSchema },
        responses: describeJsonResponse(favouriteStateSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const isFavourite = await hasFavourite(database, getViewer(context).id, context.req.valid("param"));
        return context.json({ isFavourite }, 200);
    },
);

favouriteRoutes.openapi(
    createRoute({
        method: "put",
        path: "/favourites/{type}/{id}",
        summary: "Add a favourite",
        ...declareAccess("user"),
        request: { params: favouriteTargetSchema },
        responses: emptyResponse,
    }),
    async (context) => {
        await addFavourite(context.var.dependencies, getViewer(context).id, context.req.valid("param"));
        return context.body(null, 204);
    },
);

favouriteRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/favourites/{type}/{id}",
        summary: "Remove a favourite",
        ...declareAccess("user"),
        request: { params: favouriteTargetSchema },
        responses: emptyResponse,
    }),
    async (context) => {
        await removeFavourite(context.var.dependencies.database, getViewer(context).id, context.req.valid("param"));
        return context.body(null, 204);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonResponse } from "@/http/router";
import { declareAccess } from "@/modules/accounts/access";
import { getHome } from "./home";
import { homeQuerySchema, homeSchema } from "./schemas";

export const homeRoutes = createRouter();

homeRoutes.openapi(
    createRoute({
        method: "get",
        path: "/home",
        summary: "Get every section of the Home screen",
        ...declareAccess("optional"),
        request: { query: homeQuerySchema },
        responses: describeJsonResponse(homeSchema),
    }),
    async (context) => {
        const { dependencies, locale, viewer } = context.var;
        const { cityCode } = context.req.valid("query");
        return context.json(await getHome(dependencies.database, cityCode, { locale, viewerId: viewer?.id }), 200);
    },
);

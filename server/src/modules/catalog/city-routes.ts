import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { cityCodeSchema } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { listCities, listClinicLocations } from "./cities";
import { citySchema, clinicLocationSchema } from "./schemas";

export const cityRoutes = createRouter();

cityRoutes.openapi(
    createRoute({
        method: "get",
        path: "/cities",
        summary: "List every city, in one page",
        ...declareAccess("public"),
        responses: describeJsonResponse(createPageSchema(citySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json({ items: await listCities(dependencies.database, locale), nextCursor: null }, 200);
    },
);

cityRoutes.openapi(
    createRoute({
        method: "get",
        path: "/cities/{code}/clinic-locations",
        summary: "List the coordinates of a city's clinics in one page, so that the phone can sort by distance",
        ...declareAccess("public"),
        request: { params: z.object({ code: cityCodeSchema }) },
        responses: describeJsonResponse(createPageSchema(clinicLocationSchema)),
    }),
    async (context) => {
        const items = await listClinicLocations(context.var.dependencies.database, context.req.valid("param").code);
        return context.json({ items, nextCursor: null }, 200);
    },
);

import { createRoute, z } from "@hono/zod-openapi";
import type { TypedResponse } from "hono";
import { createPageSchema, type Page } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { cityCodeSchema } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { listCities } from "./cities";
import { getClinicLocationsJson } from "./clinic-locations";
import { citySchema, clinicLocationSchema, type ClinicLocation } from "./schemas";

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
        const page = await getClinicLocationsJson(context.var.dependencies.database, context.req.valid("param").code);
        const response: Response = context.body(page, 200, { "content-type": "application/json" });
        return response as Response & TypedResponse<Page<ClinicLocation>, 200, "json">;
    },
);

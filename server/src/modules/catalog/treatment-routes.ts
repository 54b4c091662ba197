import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getTreatment, listTreatments } from "./treatments";
import { cityQuerySchema, treatmentQuerySchema, treatmentSchema, treatmentSummarySchema } from "./schemas";

export const treatmentRoutes = createRouter();

treatmentRoutes.openapi(
    createRoute({
        method: "get",
        path: "/treatments",
        summary: "List treatments, the most popular in the city first",
        ...declareAccess("public"),
        request: { query: treatmentQuerySchema },
        responses: describeJsonResponse(createPageSchema(treatmentSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listTreatments(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

treatmentRoutes.openapi(
    createRoute({
        method: "get",
        path: "/treatments/{id}",
        summary: "Get a treatment with its price range in the city",
        ...declareAccess("public"),
        request: { params: idParameters, query: cityQuerySchema },
        responses: describeJsonResponse(treatmentSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const treatment = await getTreatment(dependencies.database, locale, {
            ...context.req.valid("param"),
            ...context.req.valid("query"),
        });
        return context.json(treatment, 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getClinic, listClinics } from "./clinics";
import { clinicQuerySchema, clinicSchema, clinicSummarySchema } from "./schemas";

export const clinicRoutes = createRouter();

clinicRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinics",
        summary: "List verified clinics, the highest rated first",
        ...declareAccess("public"),
        request: { query: clinicQuerySchema },
        responses: describeJsonResponse(createPageSchema(clinicSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listClinics(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

clinicRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinics/{id}",
        summary: "Get a verified clinic",
        ...declareAccess("public"),
        request: { params: idParameters },
        responses: describeJsonResponse(clinicSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const clinic = await getClinic(dependencies.database, locale, context.req.valid("param").id);
        return context.json(clinic, 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getDoctor, listDoctors } from "./doctors";
import { doctorQuerySchema, doctorSchema, doctorSummarySchema } from "./schemas";

export const doctorRoutes = createRouter();

doctorRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctors",
        summary: "List verified doctors",
        ...declareAccess("public"),
        request: { query: doctorQuerySchema },
        responses: describeJsonResponse(createPageSchema(doctorSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listDoctors(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

doctorRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctors/{id}",
        summary: "Get a verified doctor",
        ...declareAccess("public"),
        request: { params: idParameters },
        responses: describeJsonResponse(doctorSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const doctor = await getDoctor(dependencies.database, locale, context.req.valid("param").id);
        return context.json(doctor, 200);
    },
);

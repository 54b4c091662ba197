import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { treatmentInputSchema } from "@/modules/catalog/management/treatments";
import {
    addTreatment,
    editableTreatmentSchema,
    editTreatment,
    getEditableTreatment,
    listEditableTreatments,
} from "./treatment-editing";

export const treatmentEditingRoutes = createRouter();

treatmentEditingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/treatments",
        summary: "List treatments in both languages",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(editableTreatmentSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await listEditableTreatments(database, context.req.valid("query")), 200);
    },
);

treatmentEditingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/treatments/{id}",
        summary: "Get a treatment in both languages",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(editableTreatmentSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        return context.json(await getEditableTreatment(database, context.req.valid("param").id), 200);
    },
);

treatmentEditingRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/treatments",
        summary: "Add a treatment to the catalogue",
        ...declareAccess("reviewer"),
        request: { body: describeJsonBody(treatmentInputSchema) },
        responses: describeJsonResponse(editableTreatmentSchema),
    }),
    async (context) => {
        const input = context.req.valid("json");
        return context.json(await addTreatment(context.var.dependencies, getViewer(context).id, input), 200);
    },
);

treatmentEditingRoutes.openapi(
    createRoute({
        method: "patch",
        path: "/review/treatments/{id}",
        summary: "Edit a treatment",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(treatmentInputSchema.partial()) },
        responses: describeJsonResponse(editableTreatmentSchema),
    }),
    async (context) => {
        const target = { reviewerId: getViewer(context).id, treatmentId: context.req.valid("param").id };
        return context.json(await editTreatment(context.var.dependencies, target, context.req.valid("json")), 200);
    },
);

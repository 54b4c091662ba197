import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse, emptyResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { createAnalysis } from "./create-analysis";
import { describeAnalysis, getReadableAnalysis, listSavedAnalyses } from "./queries";
import { deleteAnalysis, saveAnalysis } from "./retention";
import { faceAnalysisInputSchema, faceAnalysisSchema } from "./schemas";

export const analysisRoutes = createRouter();

analysisRoutes.openapi(
    createRoute({
        method: "post",
        path: "/face-analyses",
        summary: "Record consent and analyse an uploaded photo",
        ...declareAccess("user"),
        request: { body: describeJsonBody(faceAnalysisInputSchema) },
        responses: describeJsonResponse(faceAnalysisSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const row = await createAnalysis(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(await describeAnalysis(dependencies.database, row, locale), 200);
    },
);

analysisRoutes.openapi(
    createRoute({
        method: "get",
        path: "/face-analyses",
        summary: "List saved analyses",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(faceAnalysisSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listSavedAnalyses(dependencies.database, getViewer(context).id, query, locale), 200);
    },
);

analysisRoutes.openapi(
    createRoute({
        method: "get",
        path: "/face-analyses/{id}",
        summary: "Get an analysis as its owner or as a doctor it is shared with",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(faceAnalysisSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const row = await getReadableAnalysis(database, getViewer(context).id, context.req.valid("param").id);
        return context.json(await describeAnalysis(database, row, context.var.locale), 200);
    },
);

analysisRoutes.openapi(
    createRoute({
        method: "post",
        path: "/face-analyses/{id}/save",
        summary: "Save an analysis",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(faceAnalysisSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const row = await saveAnalysis(database, getViewer(context).id, context.req.valid("param").id);
        return context.json(await describeAnalysis(database, row, context.var.locale), 200);
    },
);

analysisRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/face-analyses/{id}",
        summary: "Delete an analysis and its photo",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: emptyResponse,
    }),
    async (context) => {
        await deleteAnalysis(context.var.dependencies.database, getViewer(context).id, context.req.valid("param").id);
        return context.body(null, 204);
    },
);

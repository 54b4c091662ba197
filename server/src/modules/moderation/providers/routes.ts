import { createRoute, z } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { previewWithdrawal } from "@/use-cases/withdraw-provider";
import { curateClinic } from "./curate-clinic";
import { decideIdentityChange } from "./decide-identity-change";
import { decideClinic, decideDoctor } from "./decide-provider";
import { searchProviders } from "./lookup";
import { getReviewProvider } from "./provider-records";
import {
    PROVIDER_TYPES,
    providerDecisionSchema,
    providerLookupQuerySchema,
    reviewProviderSchema,
    withdrawalPreviewSchema,
} from "./schemas";
import { listVerificationQueue } from "./verification-queue";

const DECISION_ROUTES = [
    {
        path: "/review/clinics/{id}/decision",
        summary: "Verify, reject, revoke or reinstate a clinic",
        type: "clinic",
        applyDecision: decideClinic,
    },
    {
        path: "/review/doctors/{id}/decision",
        summary: "Verify, reject, revoke or reinstate a doctor",
        type: "doctor",
        applyDecision: decideDoctor,
    },
    {
        path: "/review/doctors/{id}/identity-change/decision",
        summary: "Decide a verified doctor's change of name or licence",
        type: "doctor",
        applyDecision: decideIdentityChange,
    },
] as const;

export const providerReviewRoutes = createRouter();

providerReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/verifications",
        summary: "List pending applications and identity changes, oldest first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(reviewProviderSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const page = await listVerificationQueue(dependencies.database, locale, context.req.valid("query"));
        return context.json(page, 200);
    },
);

providerReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/providers",
        summary: "Look up clinics and doctors by name or licence number",
        ...declareAccess("reviewer"),
        request: { query: providerLookupQuerySchema },
        responses: describeJsonResponse(createPageSchema(reviewProviderSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await searchProviders(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

for (const type of PROVIDER_TYPES) {
    providerReviewRoutes.openapi(
        createRoute({
            method: "get",
            path: `/review/${type}s/{id}`,
            summary: `Get a ${type} with its licence documents`,
            ...declareAccess("reviewer"),
            request: { params: idParameters },
            responses: describeJsonResponse(reviewProviderSchema),
        }),
        async (context) => {
            const { dependencies, locale } = context.var;
            const { id } = context.req.valid("param");
            return context.json(await getReviewProvider(dependencies.database, locale, { type, id }), 200);
        },
    );

    providerReviewRoutes.openapi(
        createRoute({
            method: "get",
            path: `/review/${type}s/{id}/revocation-preview`,
            summary: `Count the listings, orders and money that revoking a ${type} affects`,
            ...declareAccess("reviewer"),
            request: { params: idParameters },
            responses: describeJsonResponse(withdrawalPreviewSchema),
        }),
        async (context) => {
            const { dependencies, locale } = context.var;
            const { id } = await getReviewProvider(dependencies.database, locale, {
                type,
                id: context.req.valid("param").id,
            });
            const scope = type === "clinic" ? { clinicId: id } : { doctorId: id };
            return context.json(await previewWithdrawal(dependencies.database, scope), 200);
        },
    );
}

for (const { path, summary, type, applyDecision } of DECISION_ROUTES) {
    providerReviewRoutes.openapi(
        createRoute({
            method: "post",
            path,
            summary,
            ...declareAccess("reviewer"),
            request: { params: idParameters, body: describeJsonBody(providerDecisionSchema) },
            responses: describeJsonResponse(reviewProviderSchema),
        }),
        async (context) => {
            const { dependencies, locale } = context.var;
            const { id } = context.req.valid("param");
            const input = context.req.valid("json");
            await applyDecision(dependencies, { reviewerId: getViewer(context).id, providerId: id, input });
            return context.json(await getReviewProvider(dependencies.database, locale, { type, id }), 200);
        },
    );
}

providerReviewRoutes.openapi(
    createRoute({
        method: "put",
        path: "/review/clinics/{id}/curation",
        summary: "Add a verified clinic to the curated list, or remove it",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(z.object({ curated: z.boolean() })) },
        responses: describeJsonResponse(reviewProviderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const { id } = context.req.valid("param");
        const { curated } = context.req.valid("json");
        await curateClinic(dependencies, { reviewerId: getViewer(context).id, clinicId: id, curated });
        return context.json(await getReviewProvider(dependencies.database, locale, { type: "clinic", id }), 200);
    },
);

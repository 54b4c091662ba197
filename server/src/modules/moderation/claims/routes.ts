import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { claimDetailSchema } from "@/modules/orders/claims/schemas";
import { decisionSchema } from "../decisions";
import { claimEvidenceSchema, getClaimEvidence, listClaimQueue } from "./claim-evidence";
import { decideClaim, openClaim } from "./review-claim";

export const claimReviewRoutes = createRouter();

claimReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/claims",
        summary: "List open refund and compensation claims, oldest first",
        ...declareAccess("reviewer"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(claimDetailSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await listClaimQueue(dependencies.database, locale, context.req.valid("query")), 200);
    },
);

claimReviewRoutes.openapi(
    createRoute({
        method: "get",
        path: "/review/claims/{id}",
        summary: "Get a claim with its evidence",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(claimEvidenceSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        return context.json(await getClaimEvidence(dependencies.database, locale, context.req.valid("param").id), 200);
    },
);

claimReviewRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/claims/{id}/open",
        summary: "Move a submitted claim to reviewing",
        ...declareAccess("reviewer"),
        request: { params: idParameters },
        responses: describeJsonResponse(claimEvidenceSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const claimId = context.req.valid("param").id;
        await openClaim(dependencies, { reviewerId: getViewer(context).id, claimId });
        return context.json(await getClaimEvidence(dependencies.database, locale, claimId), 200);
    },
);

claimReviewRoutes.openapi(
    createRoute({
        method: "post",
        path: "/review/claims/{id}/decision",
        summary: "Approve or reject a claim",
        description: "`amount` lowers an approved compensation. An approved refund returns all that remains.",
        ...declareAccess("reviewer"),
        request: { params: idParameters, body: describeJsonBody(decisionSchema) },
        responses: describeJsonResponse(claimEvidenceSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const claimId = context.req.valid("param").id;
        await decideClaim(dependencies, { reviewerId: getViewer(context).id, claimId }, context.req.valid("json"));
        return context.json(await getClaimEvidence(dependencies.database, locale, claimId), 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getClaim, listOwnClaims } from "./claim-queries";
import { claimDetailSchema, claimInputSchema } from "./schemas";
import { submitCompensationClaim } from "./submit-claim";

export const claimRoutes = createRouter();

claimRoutes.openapi(
    createRoute({
        method: "post",
        path: "/claims",
        summary: "Claim compensation for a redeemed order",
        ...declareAccess("user"),
        request: { body: describeJsonBody(claimInputSchema) },
        responses: describeJsonResponse(claimDetailSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const claimId = await submitCompensationClaim(dependencies, getViewer(context).id, context.req.valid("json"));
        return context.json(await getClaim(dependencies.database, locale, { claimId }), 200);
    },
);

claimRoutes.openapi(
    createRoute({
        method: "get",
        path: "/claims",
        summary: "List own refund and compensation claims, newest first",
        ...declareAccess("user"),
        request: { query: pageQuerySchema },
        responses: describeJsonResponse(createPageSchema(claimDetailSchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = { ...context.req.valid("query"), userId: getViewer(context).id };
        return context.json(await listOwnClaims(dependencies.database, locale, query), 200);
    },
);

claimRoutes.openapi(
    createRoute({
        method: "get",
        path: "/claims/{id}",
        summary: "Get an own claim with its timeline",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(claimDetailSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const target = { claimId: context.req.valid("param").id, userId: getViewer(context).id };
        return context.json(await getClaim(dependencies.database, locale, target), 200);
    },
);

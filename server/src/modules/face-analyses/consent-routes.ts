import { createRoute } from "@hono/zod-openapi";
import { runTransaction } from "@/database/run-transaction";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getConsent, withdrawConsent } from "./consent";
import { faceConsentSchema } from "./schemas";

export const consentRoutes = createRouter();

consentRoutes.openapi(
    createRoute({
        method: "get",
        path: "/me/face-consent",
        summary: "Get the consent to face analysis",
        ...declareAccess("user"),
        responses: describeJsonResponse(faceConsentSchema),
    }),
    async (context) => context.json(await getConsent(context.var.dependencies.database, getViewer(context).id), 200),
);

consentRoutes.openapi(
    createRoute({
        method: "delete",
        path: "/me/face-consent",
        summary: "Withdraw the consent and delete every analysis and face photo",
        ...declareAccess("user"),
        responses: emptyResponse,
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        await runTransaction(database, (transaction) => withdrawConsent(transaction, getViewer(context).id));
        return context.body(null, 204);
    },
);

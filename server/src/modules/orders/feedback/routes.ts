import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { cityQuerySchema } from "@/modules/catalog/schemas";
import { getOrder } from "../order-queries";
import { getOwnOrder } from "../own-order";
import { orderSchema } from "../schemas";
import { getPaidPrices } from "./paid-prices";
import { saveFeedback } from "./save-feedback";
import { feedbackInputSchema, paidPricesSchema } from "./schemas";

export const feedbackRoutes = createRouter();

feedbackRoutes.openapi(
    createRoute({
        method: "post",
        path: "/orders/{id}/feedback",
        summary: "Rate a redeemed order, replacing any earlier answer",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(feedbackInputSchema) },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        await saveFeedback(dependencies, ownOrder, context.req.valid("json"));
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

feedbackRoutes.openapi(
    createRoute({
        method: "get",
        path: "/treatments/{id}/paid-prices",
        summary: "Get the distribution of the totals that patients reported paying",
        ...declareAccess("public"),
        request: { params: idParameters, query: cityQuerySchema },
        responses: describeJsonResponse(paidPricesSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const { cityCode } = context.req.valid("query");
        return context.json(await getPaidPrices(database, context.req.valid("param").id, cityCode), 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getOrder } from "../order-queries";
import { getOwnOrder } from "../own-order";
import { orderSchema } from "../schemas";
import { payOrder } from "./pay-order";
import { reconcileOwnOrder } from "./reconciliation";

export const paymentRoutes = createRouter();

paymentRoutes.openapi(
    createRoute({
        method: "post",
        path: "/orders/{id}/payments",
        summary: "Pay for an order",
        description:
            "Answers 402 when the charge is declined. An order that is still `pending_payment` in a 200 response " +
            "has a pending `payment`. Repeating the request charges at most once.",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        await payOrder(dependencies, ownOrder);
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

paymentRoutes.openapi(
    createRoute({
        method: "post",
        path: "/orders/{id}/reconciliation",
        summary: "Ask the gateway for the result of a pending payment",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        await reconcileOwnOrder(dependencies, ownOrder);
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

import { createRoute } from "@hono/zod-openapi";
import { createPageSchema } from "@/http/pagination";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idempotencyHeaders, idParameters } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { cancelOwnOrder } from "./cancellation";
import { placeOrder } from "./checkout";
import { getOrder, listOrders } from "./order-queries";
import { getOwnOrder } from "./own-order";
import { payOrder } from "./payments/pay-order";
import { reconcileOwnOrder } from "./payments/reconciliation";
import { requestRefund } from "./refunds/refunds";
import { orderInputSchema, orderListQuerySchema, orderSchema, orderSummarySchema, refundInputSchema } from "./schemas";

/** The commands that take no body and answer with the updated order. */
const COMMAND_ROUTES = [
    { path: "/orders/{id}/cancellation", summary: "Cancel an unpaid order", runCommand: cancelOwnOrder },
    {
        path: "/orders/{id}/payments",
        summary: "Pay for an order",
        description:
            "Answers 402 when the charge is declined. An order that is still `pending_payment` in a 200 response " +
            "has a pending `payment`. Repeating the request charges at most once.",
        runCommand: payOrder,
    },
    {
        path: "/orders/{id}/reconciliation",
        summary: "Ask the gateway for the result of a pending payment",
        runCommand: reconcileOwnOrder,
    },
];

export const orderRoutes = createRouter();

orderRoutes.openapi(
    createRoute({
        method: "post",
        path: "/orders",
        summary: "Place an unpaid order",
        ...declareAccess("user"),
        request: { headers: idempotencyHeaders, body: describeJsonBody(orderInputSchema) },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const orderId = await placeOrder(dependencies, {
            ...context.req.valid("json"),
            userId: getViewer(context).id,
            idempotencyKey: context.req.valid("header")["idempotency-key"],
        });
        return context.json(await getOrder(dependencies, { orderId }, locale), 200);
    },
);

orderRoutes.openapi(
    createRoute({
        method: "get",
        path: "/orders",
        summary: "List the user's orders, newest first",
        ...declareAccess("user"),
        request: { query: orderListQuerySchema },
        responses: describeJsonResponse(createPageSchema(orderSummarySchema)),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const query = context.req.valid("query");
        return context.json(await listOrders(dependencies.database, getViewer(context).id, query, locale), 200);
    },
);

orderRoutes.openapi(
    createRoute({
        method: "get",
        path: "/orders/{id}",
        summary: "Get an order",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

for (const { runCommand, ...route } of COMMAND_ROUTES) {
    orderRoutes.openapi(
        createRoute({
            method: "post",
            ...route,
            ...declareAccess("user"),
            request: { params: idParameters },
            responses: describeJsonResponse(orderSchema),
        }),
        async (context) => {
            const { dependencies, locale } = context.var;
            const ownOrder = getOwnOrder(context);
            await runCommand(dependencies, ownOrder);
            return context.json(await getOrder(dependencies, ownOrder, locale), 200);
        },
    );
}

orderRoutes.openapi(
    createRoute({
        method: "post",
        path: "/orders/{id}/refund",
        summary: "Refund an order at once, or open a refund claim for review",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(refundInputSchema) },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        await requestRefund(dependencies, ownOrder, context.req.valid("json"));
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

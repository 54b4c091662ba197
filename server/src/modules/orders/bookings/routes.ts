import { createRoute } from "@hono/zod-openapi";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { declareAccess } from "@/modules/accounts/access";
import { getOrder } from "../order-queries";
import { getOwnOrder } from "../own-order";
import { orderSchema } from "../schemas";
import { bookOrder } from "./book-order";
import { bookingInputSchema, bookingSlotsSchema } from "./schemas";
import { listBookingDays } from "./slots";

/** Each booking sends the clinic an SMS. */
const BOOKING_RATE_LIMIT: RateLimitPolicy = { name: "booking", maxCount: 20, windowSeconds: 3600 };

export const bookingRoutes = createRouter();

bookingRoutes.openapi(
    createRoute({
        method: "get",
        path: "/orders/{id}/booking-slots",
        summary: "Suggest appointment times for the next four weeks",
        ...declareAccess("user"),
        request: { params: idParameters },
        responses: describeJsonResponse(bookingSlotsSchema),
    }),
    async (context) => {
        const ownOrder = getOwnOrder(context);
        return context.json({ days: await listBookingDays(context.var.dependencies, ownOrder) }, 200);
    },
);

bookingRoutes.openapi(
    createRoute({
        method: "put",
        path: "/orders/{id}/booking",
        summary: "Book or reschedule the appointment",
        ...declareAccess("user"),
        request: { params: idParameters, body: describeJsonBody(bookingInputSchema) },
        responses: describeJsonResponse(orderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const ownOrder = getOwnOrder(context);
        await consumeRateLimit(dependencies.database, BOOKING_RATE_LIMIT, `${ownOrder.userId}:${ownOrder.orderId}`);
        await bookOrder(dependencies, ownOrder, context.req.valid("json").bookingAt);
        return context.json(await getOrder(dependencies, ownOrder, locale), 200);
    },
);

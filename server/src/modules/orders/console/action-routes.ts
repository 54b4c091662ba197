import { createRoute } from "@hono/zod-openapi";
import { createRouter, describeJsonBody, describeJsonResponse } from "@/http/router";
import { idParameters } from "@/http/schemas";
import { selectText } from "@/locales/locale";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId } from "@/modules/catalog/staff";
import { confirmBooking, declineBooking, releaseBooking } from "../bookings/clinic-responses";
import { getRedeemableOrder, redeemOrder } from "../redemption";
import { getProviderOrder } from "./provider-orders";
import { bookingAnswerSchema, providerOrderSchema, redeemCodeInputSchema, redemptionSchema } from "./schemas";

const BOOKING_ANSWER_HANDLERS = { confirm: confirmBooking, decline: declineBooking, release: releaseBooking };

export const actionRoutes = createRouter();

actionRoutes.openapi(
    createRoute({
        method: "post",
        path: "/clinic/bookings/{id}/answer",
        summary: "Confirm, decline or release the booking of an order",
        ...declareAccess("clinic"),
        request: { params: idParameters, body: describeJsonBody(bookingAnswerSchema) },
        responses: describeJsonResponse(providerOrderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const { answer, bookingAt, reason } = context.req.valid("json");
        const order = await BOOKING_ANSWER_HANDLERS[answer](dependencies, {
            clinicId: await getOperatedClinicId(dependencies.database, getViewer(context).id),
            orderId: context.req.valid("param").id,
            expectedBookingAt: bookingAt,
            reason: reason || undefined,
        });
        return context.json(await getProviderOrder(dependencies.database, order.id, locale), 200);
    },
);

actionRoutes.openapi(
    createRoute({
        method: "post",
        path: "/clinic/redemptions/preview",
        summary: "Get the order that a code would redeem",
        description: "A POST, so that the code appears in no URL or access log. Failed lookups are rate limited.",
        ...declareAccess("clinic"),
        request: { body: describeJsonBody(redeemCodeInputSchema) },
        responses: describeJsonResponse(redemptionSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const clinicId = await getOperatedClinicId(dependencies.database, getViewer(context).id);
        const order = await getRedeemableOrder(dependencies, { clinicId, ...context.req.valid("json") });
        const inclusions = selectText(locale, order.inclusions, order.inclusionsEn);
        return context.json({ ...(await getProviderOrder(dependencies.database, order.id, locale)), inclusions }, 200);
    },
);

actionRoutes.openapi(
    createRoute({
        method: "post",
        path: "/clinic/redemptions",
        summary: "Redeem an order by its code",
        ...declareAccess("clinic"),
        request: { body: describeJsonBody(redeemCodeInputSchema) },
        responses: describeJsonResponse(providerOrderSchema),
    }),
    async (context) => {
        const { dependencies, locale } = context.var;
        const clinicId = await getOperatedClinicId(dependencies.database, getViewer(context).id);
        const order = await redeemOrder(dependencies, { clinicId, ...context.req.valid("json") });
        return context.json(await getProviderOrder(dependencies.database, order.id, locale), 200);
    },
);

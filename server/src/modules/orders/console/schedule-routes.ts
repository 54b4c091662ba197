import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId, getOwnDoctorId } from "@/modules/catalog/staff";
import { formatBeijingDate } from "@/utils/time";
import { getDayPeriod } from "./periods";
import { getClinicToday, listClinicBookings, listDoctorBookings, listUnconfirmedBookings } from "./schedule";
import { dayQuerySchema, providerOrderSchema, todaySchema } from "./schemas";

const bookingPageResponse = describeJsonResponse(createPageSchema(providerOrderSchema));

export const scheduleRoutes = createRouter();

scheduleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/today",
        summary: "Count today's bookings and redemptions, and all unconfirmed bookings",
        ...declareAccess("clinic"),
        responses: describeJsonResponse(todaySchema),
    }),
    async (context) => {
        const { database, clock } = context.var.dependencies;
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        return context.json(await getClinicToday(database, clinicId, clock.now()), 200);
    },
);

scheduleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/bookings",
        summary: "List the bookings of one day",
        ...declareAccess("clinic"),
        request: { query: dayQuerySchema },
        responses: bookingPageResponse,
    }),
    async (context) => {
        const { database, clock } = context.var.dependencies;
        const query = context.req.valid("query");
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        const values = { clinicId, ...getDayPeriod(query.date ?? formatBeijingDate(clock.now())) };
        return context.json(await listClinicBookings(database, values, query, context.var.locale), 200);
    },
);

scheduleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/unconfirmed-bookings",
        summary: "List the bookings that await an answer, soonest first",
        ...declareAccess("clinic"),
        request: { query: pageQuerySchema },
        responses: bookingPageResponse,
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const query = context.req.valid("query");
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        return context.json(await listUnconfirmedBookings(database, { clinicId }, query, context.var.locale), 200);
    },
);

scheduleRoutes.openapi(
    createRoute({
        method: "get",
        path: "/doctor/bookings",
        summary: "List the doctor's unredeemed bookings from today on, soonest first",
        ...declareAccess("doctor"),
        request: { query: pageQuerySchema },
        responses: bookingPageResponse,
    }),
    async (context) => {
        const { database, clock } = context.var.dependencies;
        const doctorId = await getOwnDoctorId(database, getViewer(context).id);
        const values = { doctorId, startAt: getDayPeriod(formatBeijingDate(clock.now())).startAt };
        const page = await listDoctorBookings(database, values, context.req.valid("query"), context.var.locale);
        return context.json(page, 200);
    },
);

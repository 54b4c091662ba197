import { createRoute } from "@hono/zod-openapi";
import { createPageSchema, pageQuerySchema } from "@/http/pagination";
import { createRouter, describeJsonResponse } from "@/http/router";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getOperatedClinicId } from "@/modules/catalog/staff";
import { getMonthPeriod } from "./periods";
import { monthQuerySchema, providerOrderSchema, statementSchema } from "./schemas";
import { getStatement, listStatementOrders } from "./statement";

export const statementRoutes = createRouter();

statementRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/statement",
        summary: "Get the collected, refunded and compensated totals of the orders paid in a month",
        ...declareAccess("clinic"),
        request: { query: monthQuerySchema },
        responses: describeJsonResponse(statementSchema),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        return context.json(await getStatement(database, clinicId, context.req.valid("query").month), 200);
    },
);

statementRoutes.openapi(
    createRoute({
        method: "get",
        path: "/clinic/statement/orders",
        summary: "List the orders paid in a month, newest first",
        ...declareAccess("clinic"),
        request: { query: pageQuerySchema.extend(monthQuerySchema.shape) },
        responses: describeJsonResponse(createPageSchema(providerOrderSchema)),
    }),
    async (context) => {
        const { database } = context.var.dependencies;
        const query = context.req.valid("query");
        const clinicId = await getOperatedClinicId(database, getViewer(context).id);
        const values = { clinicId, ...getMonthPeriod(query.month) };
        return context.json(await listStatementOrders(database, values, query, context.var.locale), 200);
    },
);

import { and, count, eq, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow } from "@/database/rows";
import { orders } from "../tables";
import { getMonthPeriod, isInPeriod, type Period } from "./periods";
import { defineProviderOrderList } from "./provider-orders";
import type { Statement } from "./schemas";

// A statement groups orders by the month of payment, so its totals always equal the sum of its rows.
const isStatementOrder = and(eq(orders.clinicId, sql.placeholder("clinicId")), isInPeriod(orders.paidAt));

function sumFen(column: AnyPgColumn): SQL<number> {
    return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

const getTotalsQuery = prepareQuery((database) =>
    database
        .select({
            orderCount: count(),
            collected: sumFen(orders.paid),
            refunded: sumFen(orders.refunded),
            compensated: sumFen(orders.compensated),
        })
        .from(orders)
        .where(isStatementOrder)
        .prepare("sum_clinic_statement"),
);

export const listStatementOrders = defineProviderOrderList<{ clinicId: string } & Period>({
    name: "list_statement_orders",
    condition: isStatementOrder,
    sortField: "paidAt",
    direction: "newest_first",
});

export async function getStatement(database: Database, clinicId: string, month: string): Promise<Statement> {
    const totals = getSingleRow(await getTotalsQuery(database).execute({ clinicId, ...getMonthPeriod(month) }));
    return { month, ...totals, net: totals.collected - totals.refunded - totals.compensated };
}

import { and, eq, sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareVariants } from "@/database/prepare-variants";
import { requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { mapPage, toPage, type Page } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { clinics, treatments } from "@/modules/catalog/tables";
import { orderFeedback } from "./feedback/tables";
import { createDetailSelection, createSummarySelection } from "./order-selection";
import {
    canChangeBooking,
    canClaimCompensation,
    getBookingChangeDeadline,
    getCompensationDeadline,
    getOnlineAmount,
    getPaymentDeadline,
    getRefundMode,
    getReturnableAmount,
    isClaimOpen,
} from "./rules";
import type { Order, OrderGroup, OrderListQuery, OrderSummary } from "./schemas";
import { ORDER_STATES, orders, type OrderState } from "./tables";

type SummaryRow = SelectResultFields<ReturnType<typeof createSummarySelection>>;

const GROUP_BY_STATE: Record<OrderState, OrderGroup> = {
    pending_payment: "unpaid",
    paid: "upcoming",
    booked: "upcoming",
    redeemed: "completed",
    refund_requested: "refunds",
    refunded: "refunds",
    cancelled: "cancelled",
};

function toOrderSummary(row: SummaryRow): OrderSummary {
    return {
        ...row,
        group: GROUP_BY_STATE[row.state],
        onlineAmount: getOnlineAmount(row),
        paymentDeadline: row.state === "pending_payment" ? getPaymentDeadline(row).toISOString() : null,
        bookingAt: row.bookingAt?.toISOString() ?? null,
        redeemedAt: row.redeemedAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
    };
}

const keyset = createPreparedKeyset([orders.createdAt, orders.id], "newest_first");

const getOrderListQuery = preparePageQuery("list_orders", (database, locale: Locale) =>
    database
        .select(createSummarySelection(locale))
        .from(orders)
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
        .where(
            and(
                eq(orders.userId, sql.placeholder("userId")),
                sql`${orders.state} = any(${sql.placeholder("states")})`,
                keyset.condition,
            ),
        )
        .orderBy(...keyset.orderBy),
);

export async function listOrders(
    database: Database,
    userId: string,
    { group, state, cursor, limit }: OrderListQuery,
    locale: Locale,
): Promise<Page<OrderSummary>> {
    const states = ORDER_STATES.filter(
        (candidate) => (!group || GROUP_BY_STATE[candidate] === group) && (!state || candidate === state),
    );
    const parameters = { userId, states, ...getKeysetParameters("newest_first", { cursor }) };
    const rows = await getOrderListQuery(database, locale, limit).execute(parameters);
    return mapPage(
        toPage(rows, limit, (row) => [row.createdAt, row.id]),
        toOrderSummary,
    );
}

const getOrderQuery = prepareVariants("get_order", (database, locale: Locale, statementName) =>
    database
        .select(createDetailSelection(locale))
        .from(orders)
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
        .leftJoin(orderFeedback, eq(orderFeedback.orderId, orders.id))
        .where(eq(orders.id, sql.placeholder("orderId")))
        .prepare(statementName),
);

/** Returns the buyer's view of an order, with its redemption code. With `userId`, another user's order is `not_found`. */
export async function getOrder(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    { orderId, userId }: { orderId: string; userId?: string },
    locale: Locale,
): Promise<Order> {
    const { payments, ...order } = requireRow(await getOrderQuery(database, locale).execute({ orderId }));
    if (userId && order.userId !== userId) throw new ApiError("not_found");
    const now = clock.now();
    const hasOpenClaim = order.claims.some(isClaimOpen);
    return {
        ...order,
        ...toOrderSummary(order),
        paidAt: order.paidAt?.toISOString() ?? null,
        payment: payments.at(-1) ?? null,
        canChangeBooking: canChangeBooking(order, now),
        bookingChangeDeadline: order.bookingAt && getBookingChangeDeadline(order.bookingAt).toISOString(),
        refundMode: getRefundMode(order, hasOpenClaim, now),
        returnableAmount: getReturnableAmount(order),
        canClaimCompensation: canClaimCompensation(order, hasOpenClaim, now),
        compensationDeadline: order.redeemedAt && getCompensationDeadline(order.redeemedAt).toISOString(),
    };
}

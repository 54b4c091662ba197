import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { localizeColumn } from "@/database/localized-column";
import { preparePageQuery } from "@/database/prepare-page-query";
import { requireRow } from "@/database/rows";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters, type SortDirection } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics, doctors } from "@/modules/catalog/tables";
import { orders } from "../tables";
import type { ProviderOrder } from "./schemas";

interface ListDefinition {
    name: string;
    /** May hold placeholders, whose values are passed with each call. */
    condition: SQL | undefined;
    sortField: "bookingAt" | "paidAt";
    direction: SortDirection;
}

type ListProviderOrders<Values> = (
    database: Database,
    values: Values,
    page: PageQuery,
    locale: Locale,
) => Promise<Page<ProviderOrder>>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from the inferred builder type.
function selectProviderOrders(database: Database, locale: Locale) {
    return database
        .select({
            id: orders.id,
            listingId: orders.listingId,
            state: orders.state,
            title: localizeColumn(locale, orders.title, orders.titleEn),
            clinicName: localizeColumn(locale, clinics.name, clinics.nameEn),
            doctorName: sql<string | null>`${localizeColumn(locale, doctors.name, doctors.nameEn)}`,
            buyerNickname: users.nickname,
            bookingAt: orders.bookingAt,
            bookingStatus: orders.bookingStatus,
            durationMinutes: orders.durationMinutes,
            insured: orders.insured,
            amount: orders.amount,
            paid: orders.paid,
            refunded: orders.refunded,
            compensated: orders.compensated,
            paidAt: orders.paidAt,
            redeemedAt: orders.redeemedAt,
        })
        .from(orders)
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .leftJoin(doctors, eq(doctors.id, orders.doctorId))
        .leftJoin(users, eq(users.id, orders.userId));
}

type ProviderOrderRow = Awaited<ReturnType<typeof selectProviderOrders>>[number];

function toProviderOrder(row: ProviderOrderRow): ProviderOrder {
    return {
        ...row,
        bookingAt: row.bookingAt?.toISOString() ?? null,
        paidAt: row.paidAt?.toISOString() ?? null,
        redeemedAt: row.redeemedAt?.toISOString() ?? null,
    };
}

export async function getProviderOrder(database: Database, orderId: string, locale: Locale): Promise<ProviderOrder> {
    return toProviderOrder(requireRow(await selectProviderOrders(database, locale).where(eq(orders.id, orderId))));
}

/** Returns a function that reads one keyset page of the defined list with a prepared statement. */
export function defineProviderOrderList<Values extends object>({
    name,
    condition,
    sortField,
    direction,
}: ListDefinition): ListProviderOrders<Values> {
    const keyset = createPreparedKeyset([orders[sortField], orders.id], direction);
    const getQuery = preparePageQuery(name, (database, locale: Locale) =>
        selectProviderOrders(database, locale)
            .where(and(condition, keyset.condition))
            .orderBy(...keyset.orderBy),
    );

    return async (database, values, page, locale) => {
        const rows = await getQuery(database, locale, page.limit).execute({
            ...values,
            ...getKeysetParameters(direction, page),
        });
        return mapPage(
            toPage(rows, page.limit, (row) => [row[sortField], row.id]),
            toProviderOrder,
        );
    };
}

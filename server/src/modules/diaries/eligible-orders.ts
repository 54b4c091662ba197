import { and, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { selectText, type Locale } from "@/locales/locale";
import { clinics, treatments } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";
import type { EligibleOrder } from "./schemas";
import { diaries } from "./tables";

const getListQuery = preparePageQuery("list_eligible_orders", (database) => {
    const keyset = createPreparedKeyset([orders.createdAt, orders.id], "newest_first");
    return database
        .select({
            order: {
                id: orders.id,
                title: orders.title,
                titleEn: orders.titleEn,
                treatmentId: orders.treatmentId,
                redeemedAt: orders.redeemedAt,
                createdAt: orders.createdAt,
            },
            treatmentPhotoKey: treatments.photoKey,
            clinic: { name: clinics.name, nameEn: clinics.nameEn },
        })
        .from(orders)
        .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .leftJoin(diaries, eq(diaries.orderId, orders.id))
        .where(
            and(
                eq(orders.userId, sql.placeholder("userId")),
                eq(orders.state, "redeemed"),
                isNull(diaries.id),
                keyset.condition,
            ),
        )
        .orderBy(...keyset.orderBy);
});

/** Lists the redeemed orders of `userId` that have no diary yet, newest first. */
export async function listEligibleOrders(
    database: Database,
    userId: string,
    { cursor, limit }: PageQuery,
    locale: Locale,
): Promise<Page<EligibleOrder>> {
    const parameters = { userId, ...getKeysetParameters("newest_first", { cursor }) };
    const rows = await getListQuery(database, undefined, limit).execute(parameters);
    const page = toPage(rows, limit, ({ order }) => [order.createdAt, order.id]);
    return mapPage(page, ({ order, treatmentPhotoKey, clinic }) => ({
        id: order.id,
        title: selectText(locale, order.title, order.titleEn),
        treatmentId: order.treatmentId,
        treatmentPhotoKey,
        clinicName: selectText(locale, clinic.name, clinic.nameEn),
        redeemedAt: (order.redeemedAt ?? order.createdAt).toISOString(),
    }));
}

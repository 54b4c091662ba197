import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "@/database/client";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createTimeKeyset } from "@/http/time-keyset";
import { selectText, type Locale } from "@/locales/locale";
import { clinics, treatments } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";
import type { EligibleOrder } from "./schemas";
import { diaries } from "./tables";

/** Lists the redeemed orders of `userId` that have no diary yet, newest first. */
export async function listEligibleOrders(
    database: Database,
    userId: string,
    { cursor, limit }: PageQuery,
    locale: Locale,
): Promise<Page<EligibleOrder>> {
    const keyset = createTimeKeyset([orders.createdAt, orders.id], "newest_first", cursor);
    const rows = await database
        .select({
            order: orders,
            treatmentPhotoKey: treatments.photoKey,
            clinic: { name: clinics.name, nameEn: clinics.nameEn },
        })
        .from(orders)
        .innerJoin(treatments, eq(treatments.id, orders.treatmentId))
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .leftJoin(diaries, eq(diaries.orderId, orders.id))
        .where(and(eq(orders.userId, userId), eq(orders.state, "redeemed"), isNull(diaries.id), keyset.condition))
        .orderBy(...keyset.orderBy)
        .limit(limit + 1);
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

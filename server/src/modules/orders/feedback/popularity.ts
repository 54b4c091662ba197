import { and, count, eq, gt, isNotNull, notInArray, or, sql } from "drizzle-orm";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { clinics } from "@/modules/catalog/tables";
import { isClinicVisible } from "@/modules/catalog/visibility";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { orders } from "../tables";
import { treatmentPopularity } from "./tables";

const POPULARITY_WINDOW_MS = 90 * DAY_MS;

/** Recounts paid orders. One that was refunded without a visit is excluded, since buying and refunding costs nothing. */
export function rebuildTreatmentPopularity({
    database,
    clock,
}: Pick<Dependencies, "database" | "clock">): Promise<void> {
    return runTransaction(database, async (transaction) => {
        // Serializes concurrent rebuilds; readers keep seeing the previous rows until the commit.
        await transaction.execute(sql`lock table ${treatmentPopularity} in exclusive mode`);
        await transaction.delete(treatmentPopularity);
        await transaction.insert(treatmentPopularity).select(
            transaction
                .select({
                    cityCode: orders.cityCode,
                    treatmentId: orders.treatmentId,
                    orderCount: count().as("order_count"),
                })
                .from(orders)
                .innerJoin(clinics, and(eq(clinics.id, orders.clinicId), isClinicVisible))
                .where(
                    and(
                        gt(orders.paidAt, addMilliseconds(clock.now(), -POPULARITY_WINDOW_MS)),
                        or(isNotNull(orders.redeemedAt), notInArray(orders.state, ["refunded", "cancelled"])),
                    ),
                )
                .groupBy(orders.cityCode, orders.treatmentId),
        );
    });
}

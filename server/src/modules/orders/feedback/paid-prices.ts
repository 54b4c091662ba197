import { and, desc, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { clinics, treatments } from "@/modules/catalog/tables";
import { isClinicVisible } from "@/modules/catalog/visibility";
import { summarizePaidPrices } from "./price-statistics";
import type { PaidPrices } from "./schemas";
import { orderFeedback } from "./tables";

/** Only the latest orders count, which keeps the figures current and the cost of a request constant. */
const MAX_SAMPLE_COUNT = 200;

function selectLatestPrices(database: Database, cityCondition?: SQL): SQL<number[]> {
    const latestPrices = database
        .select({ finalPrice: orderFeedback.finalPrice })
        .from(orderFeedback)
        .innerJoin(clinics, and(eq(clinics.id, orderFeedback.clinicId), isClinicVisible))
        .where(
            and(
                eq(orderFeedback.treatmentId, sql.placeholder("treatmentId")),
                isNotNull(orderFeedback.finalPrice),
                cityCondition,
            ),
        )
        .orderBy(desc(orderFeedback.orderId))
        .limit(MAX_SAMPLE_COUNT);
    return sql`array${latestPrices}`;
}

const getCityPricesQuery = prepareQuery((database) =>
    database
        .select({ prices: selectLatestPrices(database, eq(orderFeedback.cityCode, sql.placeholder("cityCode"))) })
        .from(treatments)
        .where(eq(treatments.id, sql.placeholder("treatmentId")))
        .prepare("get_city_paid_prices"),
);

const getNationalPricesQuery = prepareQuery((database) =>
    database
        .select({ prices: selectLatestPrices(database) })
        .from(treatments)
        .where(eq(treatments.id, sql.placeholder("treatmentId")))
        .prepare("get_national_paid_prices"),
);

export async function getPaidPrices(database: Database, treatmentId: string, cityCode?: string): Promise<PaidPrices> {
    const query = cityCode ? getCityPricesQuery(database) : getNationalPricesQuery(database);
    return summarizePaidPrices(requireRow(await query.execute({ treatmentId, cityCode })).prices);
}

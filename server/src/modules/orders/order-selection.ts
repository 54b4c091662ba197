import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { isClinicVisible, isDoctorVisible } from "@/modules/catalog/visibility";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { orderFeedback } from "./feedback/tables";
import type { Order } from "./schemas";
import { claims, insurancePolicies, orderEvents, orders, payments, transfers } from "./tables";

type Columns = Record<string, AnyPgColumn>;
type OrderChildTable = PgTable & { id: AnyPgColumn; orderId: AnyPgColumn };

/** Builds a JSON object from `columns`, with timestamps in the format of `Date.toISOString`. */
function buildJsonObject(columns: Columns): SQL {
    const entries = Object.entries(columns).map(([key, column]) => {
        const isoTimestamp = sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
        return sql`${sql.raw(`'${key}'`)}, ${column.dataType === "date" ? isoTimestamp : column}`;
    });
    return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** Subquery for the order's rows of `table`, oldest first. */
function selectChildren<Items>(table: OrderChildTable & { createdAt: AnyPgColumn }, columns: Columns): SQL<Items> {
    return sql`(
        select coalesce(json_agg(${buildJsonObject(columns)} order by ${table.createdAt}, ${table.id}), '[]')
        from ${table} where ${eq(table.orderId, orders.id)}
    )`;
}

/** Requires `clinics` and `treatments` to be joined. */
export const orderSummarySelection = {
    id: orders.id,
    userId: orders.userId,
    listingId: orders.listingId,
    clinicId: orders.clinicId,
    treatmentId: orders.treatmentId,
    doctorId: orders.doctorId,
    title: orders.title,
    titleEn: orders.titleEn,
    clinicName: clinics.name,
    clinicNameEn: clinics.nameEn,
    photoKey: treatments.photoKey,
    state: orders.state,
    insured: orders.insured,
    paymentOption: orders.paymentOption,
    amount: orders.amount,
    deposit: orders.deposit,
    paid: orders.paid,
    refunded: orders.refunded,
    compensated: orders.compensated,
    bookingAt: orders.bookingAt,
    bookingStatus: orders.bookingStatus,
    redeemCode: orders.redeemCode,
    paymentRef: orders.paymentRef,
    redeemedAt: orders.redeemedAt,
    createdAt: orders.createdAt,
    insurancePolicy: sql<Order["insurancePolicy"]>`(
        select ${buildJsonObject(getTableColumns(insurancePolicies))}
        from ${insurancePolicies} where ${eq(insurancePolicies.orderId, orders.id)}
    )`,
    claims: selectChildren<Order["claims"]>(claims, getTableColumns(claims)),
};

/** Requires `doctors` and `orderFeedback` to be left-joined. */
export const orderDetailSelection = {
    inclusions: orders.inclusions,
    inclusionsEn: orders.inclusionsEn,
    durationMinutes: orders.durationMinutes,
    paidAt: orders.paidAt,
    clinicAddress: clinics.address,
    clinicAddressEn: clinics.addressEn,
    isClinicListed: isClinicVisible,
    doctorName: doctors.name,
    doctorNameEn: doctors.nameEn,
    doctorPhotoKey: doctors.photoKey,
    isDoctorListed: isDoctorVisible,
    treatmentName: treatments.name,
    treatmentNameEn: treatments.nameEn,
    category: treatments.category,
    recoveryDays: treatments.recoveryDays,
    rating: orderFeedback.rating,
    finalPrice: orderFeedback.finalPrice,
    doctorMatched: orderFeedback.doctorMatched,
    payments: selectChildren<NonNullable<Order["payment"]>[]>(payments, {
        state: payments.state,
        paymentUrl: payments.paymentUrl,
    }),
    timeline: selectChildren<Order["timeline"]>(orderEvents, {
        id: orderEvents.id,
        type: orderEvents.type,
        bookingAt: orderEvents.bookingAt,
        reason: orderEvents.reason,
        createdAt: orderEvents.createdAt,
    }),
    transfers: selectChildren<Order["transfers"]>(transfers, {
        id: transfers.id,
        claimId: transfers.claimId,
        type: transfers.type,
        state: transfers.state,
        amount: transfers.amount,
        completedAt: transfers.completedAt,
    }),
};

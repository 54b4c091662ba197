import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { buildJsonArray } from "@/database/json-array";
import { isClinicVisible, isDoctorVisible } from "@/modules/catalog/visibility";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { orderFeedback } from "./feedback/tables";
import type { Order } from "./schemas";
import { claims, insurancePolicies, orderEvents, orders, payments, transfers } from "./tables";

type OrderChildTable = PgTable & { id: AnyPgColumn; orderId: AnyPgColumn; createdAt: AnyPgColumn };

/** Renders a timestamp column in the format of `Date.toISOString`, and any other column unchanged. */
function toJsonValue(column: AnyPgColumn): SQLWrapper {
    if (column.dataType !== "date") return column;
    return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Subquery for the order's rows of `table`, oldest first. */
function selectChildren<Items>(table: OrderChildTable, columns: Record<string, AnyPgColumn>): SQL<Items> {
    const values = Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, toJsonValue(column)]));
    const items = buildJsonArray(values, sql`${table.createdAt}, ${table.id}`);
    return sql`(select ${items} from ${table} where ${eq(table.orderId, orders.id)})`;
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
        select json_build_object('id', id, 'orderId', order_id, 'policyNo', policy_no, 'state', state)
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

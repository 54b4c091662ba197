import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { buildJsonArray } from "@/database/json-array";
import { localizeColumn } from "@/database/localized-column";
import type { Locale } from "@/locales/locale";
import { isClinicVisible, isDoctorVisible } from "@/modules/catalog/visibility";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { orderFeedback } from "./feedback/tables";
import type { Order } from "./schemas";
import { claims, insurancePolicies, orderEvents, orders, payments, transfers } from "./tables";

type OrderChildTable = PgTable & { id: AnyPgColumn; orderId: AnyPgColumn; createdAt: AnyPgColumn };

/** Subquery for the order's rows of `table`, oldest first. */
function selectChildren<Items>(table: OrderChildTable, columns: Record<string, AnyPgColumn>): SQL<Items> {
    const items = buildJsonArray(columns, sql`${table.createdAt}, ${table.id}`);
    return sql`(select ${items} from ${table} where ${eq(table.orderId, orders.id)})`;
}

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred selections. */

/** Requires `clinics` and `treatments` to be joined. */
export function createSummarySelection(locale: Locale) {
    return {
        id: orders.id,
        userId: orders.userId,
        listingId: orders.listingId,
        clinicId: orders.clinicId,
        treatmentId: orders.treatmentId,
        doctorId: orders.doctorId,
        title: localizeColumn(locale, orders.title, orders.titleEn),
        clinicName: localizeColumn(locale, clinics.name, clinics.nameEn),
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
}

/** Also requires `orderFeedback` to be left-joined. */
export function createDetailSelection(locale: Locale) {
    return {
        ...createSummarySelection(locale),
        inclusions: localizeColumn(locale, orders.inclusions, orders.inclusionsEn),
        durationMinutes: orders.durationMinutes,
        paidAt: orders.paidAt,
        clinic: {
            id: clinics.id,
            name: localizeColumn(locale, clinics.name, clinics.nameEn),
            address: localizeColumn(locale, clinics.address, clinics.addressEn),
            isListed: isClinicVisible,
        },
        treatment: {
            id: treatments.id,
            name: localizeColumn(locale, treatments.name, treatments.nameEn),
            category: treatments.category,
            recoveryDays: treatments.recoveryDays,
        },
        doctor: sql<Order["doctor"]>`(
        select json_build_object(
            'id', ${doctors.id}, 'name', ${localizeColumn(locale, doctors.name, doctors.nameEn)},
            'photoKey', case when ${isDoctorVisible} then ${doctors.photoKey} end, 'isListed', ${isDoctorVisible}
        )
        from ${doctors} where ${eq(doctors.id, orders.doctorId)}
    )`,
        feedback: {
            rating: orderFeedback.rating,
            finalPrice: orderFeedback.finalPrice,
            doctorMatched: orderFeedback.doctorMatched,
        },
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
}

import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, unique, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, definePhotoKeys, isOneOf } from "@/database/columns";
import { users } from "@/modules/accounts/tables";
import { clinics, doctors, listings, treatments } from "@/modules/catalog/tables";

export const ORDER_STATES = [
    "pending_payment",
    "paid",
    "booked",
    "redeemed",
    "refund_requested",
    "refunded",
    "cancelled",
] as const;
export const OPEN_ORDER_STATES = ["pending_payment", "paid", "booked", "refund_requested"] as const;
export const CLAIM_TYPES = ["refund", "compensation"] as const;
export const CLAIM_STATES = ["submitted", "reviewing", "approved", "rejected", "paid"] as const;
export const ORDER_EVENT_TYPES = [
    "created",
    "paid",
    "payment_expired",
    "cancelled",
    "booking_requested",
    "booking_rescheduled",
    "booking_confirmed",
    "booking_declined",
    "booking_released",
    "booking_expired",
    "redeemed",
    "refund_requested",
    "refund_rejected",
    "refunded",
] as const;
export const PAYMENT_OPTIONS = ["deposit", "full"] as const;
export const BOOKING_STATUSES = ["requested", "confirmed"] as const;
export const SETTLEMENT_STATES = ["pending", "succeeded", "failed"] as const;
export const TRANSFER_TYPES = ["refund", "compensation", "surplus_return"] as const;

export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number];
export type OrderState = (typeof ORDER_STATES)[number];

export const orders = pgTable(
    "orders",
    {
        id: defineId(),
        /** Null after the buyer deleted their account. */
        userId: uuid().references(() => users.id, { onDelete: "set null" }),
        idempotencyKey: text(),
        listingId: uuid()
            .notNull()
            .references(() => listings.id),
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
        treatmentId: uuid()
            .notNull()
            .references(() => treatments.id),
        doctorId: uuid().references(() => doctors.id),
        cityCode: text().notNull(),
        title: text().notNull(),
        titleEn: text(),
        inclusions: text().notNull(),
        inclusionsEn: text(),
        durationMinutes: integer().notNull(),
        insured: boolean().notNull(),
        paymentOption: text({ enum: PAYMENT_OPTIONS }).notNull(),
        /** The full price. */
        amount: integer().notNull(),
        deposit: integer().notNull(),
        /** Collected online. */
        paid: integer().notNull().default(0),
        /** Reserved at approval, whether or not the transfer has succeeded. */
        refunded: integer().notNull().default(0),
        compensated: integer().notNull().default(0),
        state: text({ enum: ORDER_STATES }).notNull().default("pending_payment"),
        bookingAt: defineInstant(),
        /** Null when the order holds no time in the schedule. A refund before redemption clears it and keeps `bookingAt`. */
        bookingStatus: text({ enum: BOOKING_STATUSES }),
        isReminderDue: boolean().notNull().default(false),
        redeemCode: text().unique(),
        paymentRef: text(),
        paidAt: defineInstant(),
        redeemedAt: defineInstant(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("orders_state", isOneOf(table.state, ORDER_STATES)),
        check("orders_paid_within_amount", sql`${table.paid} between 0 and ${table.amount}`),
        check(
            "orders_returned_within_paid",
            sql`${table.refunded} >= 0 and ${table.compensated} >= 0 and ${table.refunded} + ${table.compensated} <= ${table.paid}`,
        ),
        unique("orders_idempotency").on(table.userId, table.idempotencyKey),
        index().on(table.userId, table.createdAt, table.id),
        index("orders_clinic_bookings")
            .on(table.clinicId, table.bookingAt)
            .where(sql`${table.bookingAt} is not null`),
        index("orders_doctor_bookings")
            .on(table.doctorId, table.bookingAt)
            .where(sql`${table.bookingAt} is not null`),
        index("orders_clinic_payments")
            .on(table.clinicId, table.paidAt, table.id)
            .where(sql`${table.paidAt} is not null`),
        index("orders_clinic_redemptions")
            .on(table.clinicId, table.redeemedAt)
            .where(sql`${table.redeemedAt} is not null`),
        index("orders_clinic_requested_bookings")
            .on(table.clinicId, table.bookingAt, table.id)
            .where(sql`${table.state} = 'booked' and ${table.bookingStatus} = 'requested'`),
        index("orders_clinic_open").on(table.clinicId).where(isOneOf(table.state, OPEN_ORDER_STATES)),
        index("orders_doctor_open").on(table.doctorId).where(isOneOf(table.state, OPEN_ORDER_STATES)),
        index("orders_redemptions")
            .on(table.redeemedAt)
            .where(sql`${table.redeemedAt} is not null`),
        index("orders_unanswered_bookings")
            .on(table.bookingAt)
            .where(sql`${table.bookingStatus} = 'requested' and ${table.redeemedAt} is null`),
        index("orders_due_reminders")
            .on(table.bookingAt)
            .where(sql`${table.isReminderDue} and ${table.state} = 'booked'`),
        index("orders_unpaid")
            .on(table.createdAt)
            .where(sql`${table.state} = 'pending_payment'`),
    ],
);

export const orderEvents = pgTable(
    "order_events",
    {
        id: defineId(),
        orderId: uuid()
            .notNull()
            .references(() => orders.id),
        type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
        fromState: text({ enum: ORDER_STATES }),
        toState: text({ enum: ORDER_STATES }).notNull(),
        /** The appointment that the event concerns. */
        bookingAt: defineInstant(),
        /** The clinic's explanation of a decline or release. */
        reason: text(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.orderId)],
);

export const payments = pgTable(
    "payments",
    {
        id: defineId(),
        orderId: uuid()
            .notNull()
            .references(() => orders.id),
        amount: integer().notNull(),
        state: text({ enum: SETTLEMENT_STATES }).notNull().default("pending"),
        reference: text(),
        paymentUrl: text(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        index().on(table.orderId),
        uniqueIndex("payments_one_pending_per_order")
            .on(table.orderId)
            .where(sql`${table.state} = 'pending'`),
    ],
);

export const insurancePolicies = pgTable("insurance_policies", {
    id: defineId(),
    orderId: uuid()
        .notNull()
        .unique()
        .references(() => orders.id),
    policyNo: text().notNull().unique(),
    state: text({ enum: ["active", "void"] })
        .notNull()
        .default("active"),
});

export const claims = pgTable(
    "claims",
    {
        id: defineId(),
        orderId: uuid()
            .notNull()
            .references(() => orders.id),
        type: text({ enum: CLAIM_TYPES }).notNull(),
        state: text({ enum: CLAIM_STATES }).notNull(),
        reason: text().notNull(),
        description: text().notNull().default(""),
        photos: definePhotoKeys(),
        requestedAmount: integer().notNull(),
        /** The requested amount until the decision, then the approved amount. */
        amount: integer(),
        decisionReason: text(),
        reviewingAt: defineInstant(),
        decidedAt: defineInstant(),
        paidAt: defineInstant(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("claims_state", isOneOf(table.state, CLAIM_STATES)),
        index().on(table.orderId),
        uniqueIndex("claims_one_open_per_order")
            .on(table.orderId)
            .where(sql`${table.state} in ('submitted', 'reviewing')`),
        index("claims_queue")
            .on(table.createdAt, table.id)
            .where(sql`${table.state} in ('submitted', 'reviewing')`),
    ],
);

/** Money that goes back to a buyer. `surplus_return` returns a charge that did not make the order paid. */
export const transfers = pgTable(
    "transfers",
    {
        id: defineId(),
        orderId: uuid()
            .notNull()
            .references(() => orders.id),
        claimId: uuid()
            .unique()
            .references(() => claims.id),
        type: text({ enum: TRANSFER_TYPES }).notNull(),
        amount: integer().notNull(),
        paymentReference: text().notNull(),
        state: text({ enum: SETTLEMENT_STATES }).notNull().default("pending"),
        reference: text(),
        /** Number of times that a reviewer resubmitted the transfer after a permanent failure. */
        retryCount: integer().notNull().default(0),
        completedAt: defineInstant(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("transfers_amount_positive", sql`${table.amount} > 0`),
        index().on(table.orderId),
        index("transfers_unsettled")
            .on(table.state, table.createdAt)
            .where(sql`${table.state} <> 'succeeded'`),
    ],
);

export type OrderRow = typeof orders.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
export type ClaimRow = typeof claims.$inferSelect;
export type TransferRow = typeof transfers.$inferSelect;

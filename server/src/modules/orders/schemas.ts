import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { createPhotoKeysSchema, createTextSchema, fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { CATEGORIES } from "@/modules/catalog/tables";
import { REFUND_MODES } from "./rules";
import {
    BOOKING_STATUSES,
    CLAIM_STATES,
    CLAIM_TYPES,
    ORDER_EVENT_TYPES,
    ORDER_STATES,
    PAYMENT_OPTIONS,
    SETTLEMENT_STATES,
    TRANSFER_TYPES,
    type ClaimRow,
} from "./tables";

export const claimSchema = z
    .object({
        id: idSchema,
        orderId: idSchema,
        type: z.enum(CLAIM_TYPES),
        state: z.enum(CLAIM_STATES),
        reason: z.string(),
        description: z.string(),
        photos: z.array(idSchema),
        requestedAmount: fenSchema,
        amount: fenSchema.nullable(),
        decisionReason: z.string().nullable(),
        reviewingAt: instantSchema.nullable(),
        decidedAt: instantSchema.nullable(),
        paidAt: instantSchema.nullable(),
        createdAt: instantSchema,
    })
    .openapi("Claim");

export type Claim = z.infer<typeof claimSchema>;

export function toClaim(row: ClaimRow): Claim {
    return {
        ...row,
        reviewingAt: row.reviewingAt?.toISOString() ?? null,
        decidedAt: row.decidedAt?.toISOString() ?? null,
        paidAt: row.paidAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
    };
}

const insurancePolicySchema = z.object({
    id: idSchema,
    orderId: idSchema,
    policyNo: z.string(),
    state: z.enum(["active", "void"]),
});

const ORDER_GROUPS = ["unpaid", "upcoming", "completed", "refunds", "cancelled"] as const;

export type OrderGroup = (typeof ORDER_GROUPS)[number];

const orderSummaryShape = {
    id: idSchema,
    userId: idSchema.nullable(),
    listingId: idSchema,
    clinicId: idSchema,
    treatmentId: idSchema,
    doctorId: idSchema.nullable(),
    title: z.string(),
    clinicName: z.string(),
    photoKey: idSchema.nullable().describe("The treatment's picture"),
    state: z.enum(ORDER_STATES),
    group: z.enum(ORDER_GROUPS),
    insured: z.boolean(),
    paymentOption: z.enum(PAYMENT_OPTIONS),
    amount: fenSchema.describe("The full price, in fen"),
    deposit: fenSchema,
    onlineAmount: fenSchema.describe("The part of `amount` that is payable online, in fen"),
    paid: fenSchema.describe("Collected online, in fen"),
    refunded: fenSchema,
    compensated: fenSchema,
    bookingAt: instantSchema.nullable(),
    bookingStatus: z.enum(BOOKING_STATUSES).nullable(),
    redeemCode: z.string().nullable(),
    paymentRef: z.string().nullable(),
    paymentDeadline: instantSchema.nullable().describe("Set while the order is unpaid"),
    redeemedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    insurancePolicy: insurancePolicySchema.nullable(),
    claims: z.array(claimSchema).describe("Oldest first"),
};

export const orderSummarySchema = z.object(orderSummaryShape).openapi("OrderSummary");

export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderEventSchema = z
    .object({
        id: idSchema,
        type: z.enum(ORDER_EVENT_TYPES),
        bookingAt: instantSchema.nullable(),
        reason: z.string().nullable(),
        createdAt: instantSchema,
    })
    .openapi("OrderEvent");

const orderTransferSchema = z
    .object({
        id: idSchema,
        claimId: idSchema.nullable(),
        type: z.enum(TRANSFER_TYPES),
        state: z.enum(SETTLEMENT_STATES),
        amount: fenSchema,
        completedAt: instantSchema.nullable(),
    })
    .openapi("OrderTransfer");

export const orderSchema = z
    .object({
        ...orderSummaryShape,
        inclusions: z.string(),
        durationMinutes: z.int(),
        paidAt: instantSchema.nullable(),
        clinic: z.object({ id: idSchema, name: z.string(), address: z.string(), isListed: z.boolean() }),
        doctor: z
            .object({ id: idSchema, name: z.string(), photoKey: idSchema.nullable(), isListed: z.boolean() })
            .nullable(),
        treatment: z.object({ id: idSchema, name: z.string(), category: z.enum(CATEGORIES), recoveryDays: z.int() }),
        payment: z
            .object({ state: z.enum(SETTLEMENT_STATES), paymentUrl: z.string().nullable() })
            .nullable()
            .describe("The latest attempt. A pending one is completed at `paymentUrl`, or has an unknown result"),
        timeline: z.array(orderEventSchema).describe("Oldest first"),
        transfers: z.array(orderTransferSchema).describe("Money returned to the buyer, oldest first"),
        canChangeBooking: z.boolean(),
        bookingChangeDeadline: instantSchema.nullable().describe("End of rescheduling and of the instant refund"),
        refundMode: z.enum(REFUND_MODES).describe("How a refund request made now would be handled"),
        returnableAmount: fenSchema.describe("The amount of a refund, and the maximum compensation, in fen"),
        canClaimCompensation: z.boolean(),
        compensationDeadline: instantSchema.nullable(),
        feedback: z
            .object({ rating: z.int(), finalPrice: fenSchema.nullable(), doctorMatched: z.boolean().nullable() })
            .nullable(),
    })
    .openapi("Order");

export type Order = z.infer<typeof orderSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
    group: z.enum(ORDER_GROUPS).optional(),
    state: z.enum(ORDER_STATES).optional(),
});

export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const orderInputSchema = z
    .object({
        listingId: idSchema,
        paymentOption: z.enum(PAYMENT_OPTIONS),
        expectedPrice: fenSchema,
        expectedDeposit: fenSchema.optional(),
        doctorId: idSchema.optional().describe("Defaults to the listing's first doctor"),
    })
    .openapi("OrderInput");

export type OrderInput = z.infer<typeof orderInputSchema>;

export const refundInputSchema = z
    .object({
        reason: createTextSchema({ min: 0, max: 200 }),
        description: createTextSchema({ min: 0, max: 2000 }),
        photos: createPhotoKeysSchema(9),
    })
    .partial()
    .openapi("RefundInput");

export type RefundInput = z.infer<typeof refundInputSchema>;

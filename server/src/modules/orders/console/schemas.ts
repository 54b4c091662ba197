import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { createTextSchema, dateSchema, fenSchema, idSchema, instantInputSchema, instantSchema } from "@/http/schemas";
import { ORDER_STATES } from "../tables";

/** An order as its clinic or doctor sees it. It never holds the redemption code or the buyer's phone number. */
export const providerOrderSchema = z
    .object({
        id: idSchema,
        listingId: idSchema,
        state: z.enum(ORDER_STATES),
        title: z.string(),
        clinicName: z.string(),
        doctorName: z.string().nullable(),
        buyerNickname: z.string().nullable().openapi({ description: "Null after the buyer deleted their account" }),
        bookingAt: instantSchema.nullable(),
        bookingStatus: z.enum(["requested", "confirmed"]).nullable(),
        durationMinutes: z.int(),
        insured: z.boolean(),
        amount: fenSchema,
        paid: fenSchema,
        refunded: fenSchema,
        compensated: fenSchema,
        paidAt: instantSchema.nullable(),
        redeemedAt: instantSchema.nullable(),
    })
    .openapi("ProviderOrder");

export const redemptionSchema = providerOrderSchema.extend({ inclusions: z.string() }).openapi("Redemption");

export const redeemCodeInputSchema = z.object({ redeemCode: createTextSchema({ max: 40 }) });

export const dayQuerySchema = pageQuerySchema.extend({
    date: dateSchema.optional().openapi({ description: "Beijing date; today by default" }),
});

export const todaySchema = z
    .object({ date: dateSchema, bookingCount: z.int(), unconfirmedCount: z.int(), redeemedCount: z.int() })
    .openapi("ClinicToday");

export const bookingAnswerSchema = z
    .object({
        answer: z.enum(["confirm", "decline", "release"]),
        bookingAt: instantInputSchema.openapi({ description: "The time that the operator saw" }),
        reason: createTextSchema({ min: 0, max: 200 }).optional().openapi({ description: "Shown to the buyer" }),
    })
    .openapi("BookingAnswer");

export const monthQuerySchema = z.object({
    month: z
        .string()
        .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
        .openapi({ description: "Beijing month", example: "2027-01" }),
});

export const statementSchema = z
    .object({
        month: z.string(),
        orderCount: z.int(),
        collected: z.int(),
        refunded: z.int(),
        compensated: z.int(),
        net: z.int(),
    })
    .openapi("ClinicStatement", { description: "Totals in fen of the orders paid in the month" });

export type ProviderOrder = z.infer<typeof providerOrderSchema>;
export type ClinicToday = z.infer<typeof todaySchema>;
export type Statement = z.infer<typeof statementSchema>;

import { z } from "@hono/zod-openapi";
import { createPhotoKeysSchema, createTextSchema, fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { claimSchema } from "../schemas";
import { ORDER_STATES, SETTLEMENT_STATES, CLAIM_STATES } from "../tables";

export const claimInputSchema = z
    .object({
        orderId: idSchema,
        reason: createTextSchema({ max: 200 }),
        description: createTextSchema({ min: 0, max: 2000 }).default(""),
        amount: fenSchema.min(1, "claim_amount_required"),
        photos: createPhotoKeysSchema(9).default([]),
    })
    .openapi("ClaimInput");

export type ClaimInput = z.infer<typeof claimInputSchema>;

export const claimDetailSchema = z
    .object({
        ...claimSchema.shape,
        order: z.object({
            id: idSchema,
            title: z.string(),
            clinicName: z.string(),
            photoKey: idSchema.nullable(),
            state: z.enum(ORDER_STATES),
            amount: fenSchema,
            paid: fenSchema,
            returnableAmount: fenSchema,
            insured: z.boolean(),
            bookingAt: instantSchema.nullable(),
            redeemedAt: instantSchema.nullable(),
        }),
        transferState: z.enum(SETTLEMENT_STATES).nullable().describe("Null until the claim is approved"),
        timeline: z
            .array(z.object({ state: z.enum(CLAIM_STATES), at: instantSchema }))
            .describe("The states reached so far, oldest first"),
    })
    .openapi("ClaimDetail");

export type ClaimDetail = z.infer<typeof claimDetailSchema>;

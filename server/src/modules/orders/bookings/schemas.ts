import { z } from "@hono/zod-openapi";
import { dateSchema, instantInputSchema, instantSchema } from "@/http/schemas";

export const bookingInputSchema = z.object({ bookingAt: instantInputSchema }).openapi("BookingInput");

const bookingDaySchema = z
    .object({
        date: dateSchema.describe("Beijing calendar date"),
        slots: z
            .array(z.object({ startsAt: instantSchema, isFree: z.boolean() }))
            .describe("Future start times at which the treatment fits the opening hours; empty on a closed day"),
    })
    .openapi("BookingDay");

export type BookingDay = z.infer<typeof bookingDaySchema>;

export const bookingSlotsSchema = z.object({ days: z.array(bookingDaySchema) }).openapi("BookingSlots");

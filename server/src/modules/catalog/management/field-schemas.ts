import { z } from "@hono/zod-openapi";
import { createTextSchema } from "@/http/schemas";

/** The optional English version of a text. An empty string is stored as null. */
export function createTranslationSchema(max: number): z.ZodType<string | null, string | null> {
    return createTextSchema({ min: 0, max })
        .nullable()
        .transform((text) => text || null);
}

export function hasNoDuplicates(values: unknown[]): boolean {
    return new Set(values).size === values.length;
}

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const openingHoursInputSchema = z
    .array(z.object({ weekday: z.int().min(0).max(6), opensAt: timeOfDaySchema, closesAt: timeOfDaySchema }))
    .max(7)
    .refine((days) => hasNoDuplicates(days.map(({ weekday }) => weekday)), "invalid_opening_hours")
    .refine((days) => days.every(({ opensAt, closesAt }) => opensAt < closesAt), "invalid_opening_hours");

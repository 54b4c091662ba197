import { z } from "@hono/zod-openapi";
import { MAX_AMOUNT_FEN } from "@/utils/money";
import { normalizeText } from "@/utils/typed-input";

export const idSchema = z.uuid().toLowerCase();

export const idParameters = z.object({ id: idSchema });

/** Response timestamps. Handlers return a Date, which is serialized as ISO 8601. */
export const instantSchema = z.iso.datetime({ offset: true });

export const instantInputSchema = instantSchema
    .refine((value) => /^(19|2\d)/.test(value), "invalid_input")
    .transform((value) => new Date(value));

export const dateSchema = z.iso.date().refine((value) => /^(19|2\d)/.test(value), "invalid_input");

export const fenSchema = z.int().min(0).max(MAX_AMOUNT_FEN).openapi({ description: "Amount in fen" });

export const cityCodeSchema = z
    .string()
    .regex(/^\d{6}$/)
    .openapi({ description: "GB/T 2260 code", example: "310000" });

export const booleanQuerySchema = z
    .enum(["true", "false"])
    .transform((value) => value === "true")
    .openapi({ type: "boolean" });

export const idempotencyHeaders = z.object({ "idempotency-key": z.string().regex(/^[\x21-\x7e]{1,128}$/) });

/** Free text from a user: normalized, storable in PostgreSQL, and measured in Unicode code points. */
export function createTextSchema({ min = 1, max }: { min?: number; max: number }): z.ZodString {
    return z
        .string()
        .overwrite(normalizeText)
        .refine((text) => text.isWellFormed() && !text.includes("\u0000"), "invalid_characters")
        .superRefine((text, context) => {
            const length = [...text].length;
            if (length < min) context.addIssue({ code: "too_small", origin: "string", minimum: min });
            if (length > max) context.addIssue({ code: "too_big", origin: "string", maximum: max });
        })
        .openapi({ minLength: min, maxLength: max });
}

export function createPhotoKeysSchema(maxCount: number): z.ZodArray<typeof idSchema> {
    return z.array(idSchema).max(maxCount);
}

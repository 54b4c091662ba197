import { z } from "zod";
import { i18n } from "@/locales/i18n";
import { formatYuan, parseYuan } from "./money";
import { countCharacters } from "./text";

// Messages are translated when validation runs, so a schema can be a module constant.

const MAX_AMOUNT_FEN = 100_000_000;

export function createTextSchema({ min = 1, max }: { min?: number; max: number }): z.ZodString {
    return z
        .string()
        .trim()
        .refine((text) => countCharacters(text) >= min, {
            error: () => (min === 1 ? i18n.t("validation.required") : i18n.t("validation.tooShort", { min })),
        })
        .refine((text) => countCharacters(text) <= max, { error: () => i18n.t("validation.tooLong", { max }) });
}

/** Parses typed yuan into fen. `min` and `max` are in fen. */
export function createYuanSchema({ min = 0, max = MAX_AMOUNT_FEN } = {}): z.ZodType<number, string> {
    return z
        .string()
        .transform(parseYuan)
        .pipe(
            z
                .number({ error: () => i18n.t("validation.amount") })
                .min(min, { error: () => i18n.t("validation.amountTooLow", { amount: formatYuan(min) }) })
                .max(max, { error: () => i18n.t("validation.amountTooHigh", { amount: formatYuan(max) }) }),
        );
}

/** Parses a typed whole number, in ASCII or full-width digits. */
export function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodType<number, string> {
    const error = (): string => i18n.t("validation.integer", { min, max });
    return z
        .string()
        .transform((text) => text.normalize("NFKC").trim())
        .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, { error })
        .transform(Number);
}

import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { ClaimType } from "@/types/claim";
import { createTextSchema, createYuanSchema } from "@/utils/formSchemas";

export const MAX_CLAIM_PHOTO_COUNT = 9;

export interface ClaimFormValues {
    reason: string;
    description: string;
    photos: string[];
    /** Yuan, as typed. */
    amount: string;
}

export type ClaimFormOutput = Omit<ClaimFormValues, "amount"> & { amount: number };

/** `returnableAmount` is in fen. A refund needs no description, and always returns that amount. */
export function createClaimFormSchema(
    type: ClaimType,
    returnableAmount: number,
): z.ZodType<ClaimFormOutput, ClaimFormValues> {
    const isRefund = type === "refund";
    return z.object({
        reason: z.string().min(1, { error: () => i18n.t("form.reasonRequired", { ns: "claims" }) }),
        description: createTextSchema({ min: isRefund ? 0 : 1, max: 2000 }),
        photos: z.array(z.string()),
        amount: isRefund
            ? z.string().transform(() => returnableAmount)
            : createYuanSchema({ min: 1, max: returnableAmount }),
    });
}

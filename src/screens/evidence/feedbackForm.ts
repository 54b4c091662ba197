import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import type { Order } from "@/types/orders";
import { formatYuanInput, parseYuan } from "@/utils/money";

/** Null until the question is answered. */
const answerSchema = z.enum(["matched", "different", "skipped"]).nullable();

type Answer = z.infer<typeof answerSchema>;

export const feedbackFormSchema = z
    .object({
        rating: z.number().min(1, { error: () => i18n.t("evidence:feedback.ratingRequired") }),
        priceAnswer: answerSchema,
        finalPrice: z.string(),
        doctorAnswer: answerSchema,
    })
    .refine(({ priceAnswer, finalPrice }) => priceAnswer !== "different" || parseYuan(finalPrice) !== undefined, {
        path: ["finalPrice"],
        error: () => i18n.t("validation.amount"),
    });

export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;

function toAnswer(isMatched: boolean | null): Answer {
    if (isMatched === null) return "skipped";
    return isMatched ? "matched" : "different";
}

export function toFormValues({ feedback, amount }: Order): FeedbackFormValues {
    if (!feedback) return { rating: 0, priceAnswer: null, finalPrice: "", doctorAnswer: null };
    const { rating, finalPrice, doctorMatched } = feedback;
    return {
        rating,
        priceAnswer: toAnswer(finalPrice === null ? null : finalPrice === amount),
        finalPrice: finalPrice === null || finalPrice === amount ? "" : formatYuanInput(finalPrice),
        doctorAnswer: toAnswer(doctorMatched),
    };
}

export function toFeedbackInput(values: FeedbackFormValues, order: Order): Schemas["FeedbackInput"] {
    const finalPrices = { matched: order.amount, different: parseYuan(values.finalPrice), skipped: undefined };
    const doctorMatches = { matched: true, different: false, skipped: undefined };
    return {
        rating: values.rating,
        finalPrice: finalPrices[values.priceAnswer ?? "skipped"],
        doctorMatched: doctorMatches[values.doctorAnswer ?? "skipped"],
    };
}

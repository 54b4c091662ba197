import { z } from "@hono/zod-openapi";
import { fenSchema } from "@/http/schemas";

export const feedbackInputSchema = z
    .object({
        rating: z.int().min(1).max(5),
        finalPrice: fenSchema.nullish(),
        doctorMatched: z.boolean().nullish(),
    })
    .openapi("FeedbackInput");

export type FeedbackInput = z.infer<typeof feedbackInputSchema>;

export const paidPricesSchema = z
    .object({
        sampleCount: z.int().openapi({ description: "Number of reports used: the latest 200 at most" }),
        minSampleCount: z.int().openapi({ description: "Below this count the figures are withheld" }),
        median: z.int().nullable(),
        lowerQuartile: z.int().nullable(),
        upperQuartile: z.int().nullable(),
        histogram: z
            .array(z.object({ from: z.int(), to: z.int(), count: z.int() }))
            .openapi({ description: "Bins of equal width, in fen; `from` is inclusive and `to` is exclusive" }),
    })
    .openapi("PaidPrices");

export type PaidPrices = z.infer<typeof paidPricesSchema>;

import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { cityCodeSchema, createTextSchema, fenSchema, idSchema, instantSchema } from "@/http/schemas";
import {
    categorySchema,
    clinicSummarySchema,
    doctorSummarySchema,
    listingSchema,
    treatmentSummarySchema,
} from "@/modules/catalog/schemas";
import { diarySummarySchema } from "@/modules/diaries/schemas";

/** In the order in which an untyped page is filled. Listings come last, so that they take the unused share. */
export const SEARCH_TYPES = ["treatment", "clinic", "doctor", "diary", "listing"] as const;

export type SearchType = (typeof SEARCH_TYPES)[number];

const MAX_QUERY_LENGTH = 100;

export const queryTextSchema = createTextSchema({ max: MAX_QUERY_LENGTH });

const priceQuerySchema = z.coerce.number().pipe(fenSchema).openapi({ type: "integer", description: "Amount in fen" });

export const searchRequestSchema = pageQuerySchema.extend({
    query: createTextSchema({ min: 0, max: MAX_QUERY_LENGTH })
        .optional()
        .openapi({ description: "Without it, every record that passes the filters matches" }),
    type: z.enum(SEARCH_TYPES).optional().openapi({ description: "Without it, the types share each page" }),
    cityCode: cityCodeSchema.optional(),
    category: categorySchema.optional(),
    minPrice: priceQuerySchema.optional(),
    maxPrice: priceQuerySchema.optional(),
    // A cursor holds one position for each type.
    cursor: z.string().max(600).optional(),
});

export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const searchResultSchema = z
    .discriminatedUnion("type", [
        z.object({ type: z.literal("treatment"), ...treatmentSummarySchema.shape }),
        z.object({ type: z.literal("clinic"), ...clinicSummarySchema.shape }),
        z.object({ type: z.literal("doctor"), ...doctorSummarySchema.shape }),
        z.object({ type: z.literal("diary"), ...diarySummarySchema.shape }),
        z.object({ type: z.literal("listing"), ...listingSchema.shape }),
    ])
    .openapi("SearchResult");

export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchHistoryEntrySchema = z
    .object({ id: idSchema, userId: idSchema, query: z.string(), at: instantSchema })
    .openapi("SearchHistoryEntry");

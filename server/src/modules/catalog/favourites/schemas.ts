import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { cityCodeSchema, idSchema } from "@/http/schemas";
import { clinicSummarySchema, doctorSummarySchema, treatmentSummarySchema } from "../schemas";
import { FAVOURITE_TYPES } from "./tables";

export const favouriteTargetSchema = z.object({ type: z.enum(FAVOURITE_TYPES), id: idSchema });

export type FavouriteTarget = z.infer<typeof favouriteTargetSchema>;

export const favouriteQuerySchema = pageQuerySchema.extend({
    type: z.enum(FAVOURITE_TYPES),
    cityCode: cityCodeSchema.optional().openapi({ description: "Scopes the price ranges of treatments" }),
});

export type FavouriteQuery = z.infer<typeof favouriteQuerySchema>;

export const favouriteSchema = z
    .discriminatedUnion("type", [
        z.object({ type: z.literal("treatment"), ...treatmentSummarySchema.shape }),
        z.object({ type: z.literal("clinic"), ...clinicSummarySchema.shape }),
        z.object({ type: z.literal("doctor"), ...doctorSummarySchema.shape }),
    ])
    .openapi("Favourite");

export type Favourite = z.infer<typeof favouriteSchema>;

export const favouriteStateSchema = z.object({ isFavourite: z.boolean() }).openapi("FavouriteState");

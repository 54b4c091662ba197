import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { booleanQuerySchema, createTextSchema, fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { createTranslationSchema, hasNoDuplicates } from "./field-schemas";

const editableFields = z.object({
    doctorIds: z.array(idSchema).min(1).max(20).refine(hasNoDuplicates, "invalid_input"),
    title: createTextSchema({ max: 80 }),
    titleEn: createTranslationSchema(120),
    inclusions: createTextSchema({ max: 500 }),
    inclusionsEn: createTranslationSchema(1000),
    durationMinutes: z.int().min(5).max(720),
    priceCny: fenSchema.min(1),
    depositCny: fenSchema,
    insured: z.boolean(),
    active: z.boolean(),
});

export const listingChangesSchema = editableFields.partial().openapi("ListingChanges");

export const listingInputSchema = editableFields
    .partial({ titleEn: true, inclusionsEn: true, active: true })
    .extend({ treatmentId: idSchema })
    .openapi("ListingInput");

export const ownListingQuerySchema = pageQuerySchema.extend({ active: booleanQuerySchema.optional() });

/** A listing as its clinic sees it: both languages, active or not. */
export const ownListingSchema = z
    .object({
        id: idSchema,
        clinicId: idSchema,
        treatmentId: idSchema,
        treatmentName: z.string(),
        photoKey: idSchema.nullable(),
        doctorIds: z.array(idSchema),
        title: z.string(),
        titleEn: z.string().nullable(),
        inclusions: z.string(),
        inclusionsEn: z.string().nullable(),
        durationMinutes: z.int(),
        priceCny: fenSchema,
        depositCny: fenSchema,
        insured: z.boolean(),
        active: z.boolean(),
        createdAt: instantSchema,
    })
    .openapi("OwnListing");

export type ListingChanges = z.infer<typeof listingChangesSchema>;
export type ListingInput = z.infer<typeof listingInputSchema>;
export type OwnListingQuery = z.infer<typeof ownListingQuerySchema>;
export type OwnListing = z.infer<typeof ownListingSchema>;

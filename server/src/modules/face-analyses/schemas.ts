import { z } from "@hono/zod-openapi";
import { BEAUTY_TYPES } from "@/adapters/face/assessment";
import { FEATURES } from "@/adapters/face/proportions";
import { idSchema, instantSchema } from "@/http/schemas";

/** Incremented whenever the consent notice in the app changes in substance. */
export const CONSENT_VERSION = 1;

export const faceAnalysisInputSchema = z.object({
    photoKey: idSchema,
    consentVersion: z
        .int()
        .optional()
        .openapi({ description: `Any value other than ${CONSENT_VERSION} is refused, and the photo is deleted` }),
});

export const faceAnalysisSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        photoKey: idSchema,
        photoWidth: z.int(),
        photoHeight: z.int(),
        beautyType: z.enum(BEAUTY_TYPES),
        scores: z.array(z.object({ feature: z.enum(FEATURES), score: z.int().min(0).max(100) })),
        suggestions: z.array(z.string()).openapi({ description: "Slugs of treatments to read about" }),
        suggestedTreatments: z.array(
            z.object({ id: idSchema, name: z.string(), summary: z.string(), photoKey: idSchema.nullable() }),
        ),
        contours: z
            .array(z.array(z.object({ x: z.number(), y: z.number() })))
            .openapi({ description: "Polylines through the landmarks, in fractions of the photo's width and height" }),
        isSample: z.boolean().openapi({ description: "True for a fixed result that was not measured from the photo" }),
        saved: z.boolean(),
        createdAt: instantSchema,
    })
    .openapi("FaceAnalysis");

export type FaceAnalysis = z.infer<typeof faceAnalysisSchema>;

export const faceConsentSchema = z
    .object({
        version: z.int().nullable().openapi({ description: "Null until consent is given, and after its withdrawal" }),
        grantedAt: instantSchema.nullable(),
    })
    .openapi("FaceConsent");

export type FaceConsent = z.infer<typeof faceConsentSchema>;

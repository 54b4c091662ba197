import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { createTextSchema, idSchema, instantSchema } from "@/http/schemas";
import { CATEGORIES, VERIFICATIONS } from "@/modules/catalog/tables";
import { decisionSchema } from "../decisions";

export const PROVIDER_TYPES = ["clinic", "doctor"] as const;

export type ProviderType = (typeof PROVIDER_TYPES)[number];

const providerFields = {
    id: idSchema,
    name: z.string(),
    registeredName: z.string().openapi({ description: "The name as entered, to compare with the licence" }),
    description: z.string(),
    photoKey: idSchema.nullable(),
    licenceNo: z.string(),
    licencePhotoKeys: z.array(idSchema),
    isLicenceDuplicated: z.boolean().openapi({ description: "Another provider has the same licence number" }),
    verification: z.enum(VERIFICATIONS),
    rejectionReason: z.string().nullable(),
    submittedAt: instantSchema,
    verifiedAt: instantSchema.nullable().openapi({ description: "Set on a rejected provider that was revoked" }),
};

const reviewClinicSchema = z
    .object({
        ...providerFields,
        type: z.literal("clinic"),
        cityName: z.string(),
        district: z.string(),
        address: z.string(),
        photoKeys: z.array(idSchema),
        curated: z.boolean(),
        doctorCount: z.int(),
    })
    .openapi("ReviewClinic");

const reviewDoctorSchema = z
    .object({
        ...providerFields,
        type: z.literal("doctor"),
        title: z.string(),
        specialties: z.array(z.enum(CATEGORIES)),
        practiceStartYear: z.int().nullable(),
        clinicCount: z.int(),
        identityChange: z
            .object({
                name: z.string(),
                nameEn: z.string().nullable(),
                licenceNo: z.string(),
                licencePhotoKeys: z.array(idSchema),
            })
            .nullable()
            .openapi({ description: "A verified doctor's pending change; `submittedAt` is then its time" }),
    })
    .openapi("ReviewDoctor");

export const reviewProviderSchema = z
    .discriminatedUnion("type", [reviewClinicSchema, reviewDoctorSchema])
    .openapi("ReviewProvider");

export type ReviewClinic = z.infer<typeof reviewClinicSchema>;
export type ReviewDoctor = z.infer<typeof reviewDoctorSchema>;
export type ReviewProvider = z.infer<typeof reviewProviderSchema>;

export const providerLookupQuerySchema = pageQuerySchema.extend({
    query: createTextSchema({ min: 0, max: 100 }).optional(),
    type: z.enum(PROVIDER_TYPES).optional(),
    verification: z.enum(VERIFICATIONS).optional(),
});

export type ProviderLookupQuery = z.infer<typeof providerLookupQuerySchema>;

export const providerDecisionSchema = decisionSchema
    .safeExtend({
        expectedVerification: z.enum(VERIFICATIONS).optional().openapi({
            description: "The state that the reviewer saw. It keeps a late rejection from revoking a fresh approval.",
        }),
        expectedSubmittedAt: instantSchema.optional().openapi({
            description: "The submission that the reviewer saw. It keeps unseen documents from being approved.",
        }),
    })
    .openapi("ProviderDecision");

export type ProviderDecision = z.infer<typeof providerDecisionSchema>;

export const withdrawalPreviewSchema = z
    .object({
        activeListingCount: z.int(),
        unpaidOrderCount: z.int(),
        paidOrderCount: z.int(),
        refundAmount: z.int().openapi({ description: "Sum in fen that would be refunded" }),
    })
    .openapi("WithdrawalPreview");

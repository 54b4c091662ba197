import { z } from "@hono/zod-openapi";
import { pageQuerySchema } from "@/http/pagination";
import { booleanQuerySchema, cityCodeSchema, fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { ANAESTHESIA_TYPES, CATEGORIES, VERIFICATIONS } from "./tables";

// Text fields of these responses are in the language of the request's Accept-Language header.

export const categorySchema = z.enum(CATEGORIES).openapi("Category");

const coordinateFields = {
    lat: z.number().openapi({ description: "WGS-84" }),
    lng: z.number().openapi({ description: "WGS-84" }),
};

const licenceFields = { licenceNo: z.string(), verification: z.enum(VERIFICATIONS) };

export const citySchema = z
    .object({
        code: cityCodeSchema,
        name: z.string(),
        nameZh: z.string(),
        nameEn: z.string(),
        pinyin: z.string(),
        ...coordinateFields,
        hasClinics: z.boolean(),
    })
    .openapi("City");

export const clinicLocationSchema = z
    .object({ id: idSchema, curated: z.boolean(), ...coordinateFields })
    .openapi("ClinicLocation");

const treatmentReferenceSchema = z
    .object({ id: idSchema, name: z.string(), category: categorySchema, photoKey: idSchema.nullable() })
    .openapi("TreatmentReference");

export const treatmentSummarySchema = z
    .object({
        ...treatmentReferenceSchema.shape,
        summary: z.string(),
        anaesthesia: z.enum(ANAESTHESIA_TYPES),
        recoveryDays: z.int(),
        priceRange: z
            .object({ min: fenSchema, max: fenSchema })
            .nullable()
            .openapi({ description: "Listed prices in the requested city; null without an offer" }),
    })
    .openapi("TreatmentSummary");

export const treatmentSchema = z
    .object({
        ...treatmentSummarySchema.shape,
        description: z.string(),
        risks: z.string(),
        insured: z.boolean().openapi({ description: "At least one offer includes insurance" }),
    })
    .openapi("Treatment");

const matchRateSchema = z
    .object({ matchCount: z.int(), sampleCount: z.int() })
    .nullable()
    .openapi({ description: "Null under 5 answers" });

const clinicOverviewSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        cityCode: cityCodeSchema,
        district: z.string(),
        ...coordinateFields,
        curated: z.boolean(),
        photoKey: idSchema.nullable(),
        rating: z.number().nullable().openapi({ description: "Mean to one decimal; null without a rating" }),
        ratingCount: z.int(),
        diaryCount: z.int(),
        priceMatchRate: matchRateSchema,
        doctorMatchRate: matchRateSchema,
    })
    .openapi("ClinicOverview");

export const clinicSummarySchema = z
    .object({
        ...clinicOverviewSchema.shape,
        ...licenceFields,
        address: z.string(),
        minPrice: fenSchema.nullable(),
        insured: z.boolean().openapi({ description: "At least one listing includes insurance" }),
    })
    .openapi("ClinicSummary");

export const doctorSummarySchema = z
    .object({
        id: idSchema,
        name: z.string(),
        ...licenceFields,
        title: z.string(),
        specialties: z.array(categorySchema),
        practiceStartYear: z.int().nullable(),
        photoKey: idSchema.nullable(),
        clinicName: z.string().nullable().openapi({ description: "The first of the doctor's verified clinics" }),
    })
    .openapi("DoctorSummary");

export const clinicSchema = z
    .object({
        ...clinicSummarySchema.shape,
        verifiedAt: instantSchema.nullable(),
        description: z.string(),

        openingHours: z.array(z.object({ weekday: z.int(), opensAt: z.string(), closesAt: z.string() })),
        photoKeys: z.array(idSchema),
        listingCount: z.int(),
        doctors: z.array(doctorSummarySchema),
    })
    .openapi("Clinic");

export const doctorSchema = z
    .object({
        ...doctorSummarySchema.shape,
        verifiedAt: instantSchema.nullable(),
        userId: idSchema.nullable(),
        biography: z.string(),
        diaryCount: z.int().openapi({ description: "Published, verified diaries" }),
        clinicIds: z.array(idSchema),
        clinics: z.array(clinicOverviewSchema),
    })
    .openapi("Doctor");

export const listingSchema = z
    .object({
        id: idSchema,
        clinicId: idSchema,
        treatmentId: idSchema,
        doctorIds: z.array(idSchema),
        title: z.string(),
        durationMinutes: z.int(),
        priceCny: fenSchema,
        depositCny: fenSchema,
        insured: z.boolean(),
        active: z.boolean(),
        treatment: treatmentReferenceSchema,
        clinic: clinicOverviewSchema,
    })
    .openapi("Listing");

export const listingDetailSchema = z
    .object({
        ...listingSchema.shape,
        inclusions: z.string(),
        risks: z.string(),
        anaesthesia: z.enum(ANAESTHESIA_TYPES),
        recoveryDays: z.int(),
        lowestRecentPrice: fenSchema
            .nullable()
            .openapi({ description: "Lowest price of the past 90 days; null unless it is below priceCny" }),
        doctors: z.array(doctorSummarySchema),
    })
    .openapi("ListingDetail");

const idListSchema = z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(idSchema).max(100))
    .openapi({ type: "string", description: "Comma-separated ids. Hidden and unknown records are omitted." });

export const cityQuerySchema = z.object({ cityCode: cityCodeSchema.optional() });

const catalogQuerySchema = pageQuerySchema.extend({
    ...cityQuerySchema.shape,
    category: categorySchema.optional(),
    ids: idListSchema.optional(),
});

export const treatmentQuerySchema = catalogQuerySchema.extend({ clinicId: idSchema.optional() });

export const clinicQuerySchema = catalogQuerySchema.extend({
    treatmentId: idSchema.optional(),
    curated: booleanQuerySchema.optional(),
});

export const doctorQuerySchema = catalogQuerySchema.extend({
    specialty: categorySchema.optional().openapi({ description: "Synonym of category" }),
    clinicId: idSchema.optional(),
    treatmentId: idSchema.optional(),
});

export const listingQuerySchema = catalogQuerySchema.extend({
    clinicId: idSchema.optional(),
    treatmentId: idSchema.optional(),
    doctorId: idSchema.optional(),
    curated: booleanQuerySchema.optional(),
});

export type City = z.infer<typeof citySchema>;
export type ClinicLocation = z.infer<typeof clinicLocationSchema>;
export type TreatmentSummary = z.infer<typeof treatmentSummarySchema>;
export type Treatment = z.infer<typeof treatmentSchema>;
export type MatchRate = z.infer<typeof matchRateSchema>;
export type ClinicOverview = z.infer<typeof clinicOverviewSchema>;
export type ClinicSummary = z.infer<typeof clinicSummarySchema>;
export type Clinic = z.infer<typeof clinicSchema>;
export type DoctorSummary = z.infer<typeof doctorSummarySchema>;
export type Doctor = z.infer<typeof doctorSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type ListingDetail = z.infer<typeof listingDetailSchema>;
export type TreatmentQuery = z.infer<typeof treatmentQuerySchema>;
export type ClinicQuery = z.infer<typeof clinicQuerySchema>;
export type DoctorQuery = z.infer<typeof doctorQuerySchema>;
export type ListingQuery = z.infer<typeof listingQuerySchema>;

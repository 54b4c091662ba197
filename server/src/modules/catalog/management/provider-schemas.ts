import { z } from "@hono/zod-openapi";
import { cityCodeSchema, createPhotoKeysSchema, createTextSchema, idSchema, instantSchema } from "@/http/schemas";
import { CATEGORIES, VERIFICATIONS } from "../tables";
import { createTranslationSchema, hasNoDuplicates, openingHoursInputSchema } from "./field-schemas";
import { licenceNoSchema } from "./licences";

const licenceFields = { licenceNo: licenceNoSchema, licencePhotoKeys: createPhotoKeysSchema(4).min(1) };

const clinicProfileFields = z.object({
    description: createTextSchema({ min: 0, max: 1000 }),
    descriptionEn: createTranslationSchema(2000),
    district: createTextSchema({ max: 40 }),
    districtEn: createTranslationSchema(60),
    address: createTextSchema({ max: 120 }),
    addressEn: createTranslationSchema(200),
    // The bounding box of China, in WGS-84.
    lat: z.number().min(3).max(54),
    lng: z.number().min(73).max(136),
    openingHours: openingHoursInputSchema,
    photoKeys: createPhotoKeysSchema(9),
});

export const clinicChangesSchema = clinicProfileFields.partial().openapi("ClinicChanges");

export const clinicApplicationSchema = clinicProfileFields
    .partial({ description: true, descriptionEn: true, districtEn: true, addressEn: true, openingHours: true })
    .extend({
        name: createTextSchema({ max: 60 }),
        nameEn: createTranslationSchema(100).default(null),
        cityCode: cityCodeSchema,
        ...licenceFields,
    })
    .openapi("ClinicApplication");

const doctorProfileFields = z.object({
    title: createTextSchema({ min: 0, max: 40 }),
    titleEn: createTranslationSchema(80),
    biography: createTextSchema({ min: 0, max: 1000 }),
    biographyEn: createTranslationSchema(2000),
    practiceStartYear: z.int().min(1950).max(2200).nullable(),
    specialties: z.array(z.enum(CATEGORIES)).min(1).refine(hasNoDuplicates, "invalid_input"),
    photoKey: idSchema.nullable(),
});

export const doctorChangesSchema = doctorProfileFields.partial().openapi("DoctorChanges");

const doctorIdentityFields = {
    name: createTextSchema({ max: 40 }),
    nameEn: createTranslationSchema(80).default(null),
    ...licenceFields,
};

export const doctorIdentitySchema = z.object(doctorIdentityFields).openapi("DoctorIdentity");

export const doctorApplicationSchema = doctorProfileFields
    .partial()
    .extend({ specialties: doctorProfileFields.shape.specialties, ...doctorIdentityFields })
    .openapi("DoctorApplication");

const identityResponseFields = {
    name: z.string(),
    nameEn: z.string().nullable(),
    licenceNo: z.string(),
    licencePhotoKeys: z.array(idSchema),
    rejectionReason: z.string().nullable(),
    submittedAt: instantSchema,
};

const providerResponseFields = {
    id: idSchema,
    verification: z.enum(VERIFICATIONS),
    verifiedAt: instantSchema.nullable(),
    ...identityResponseFields,
};

/** A clinic as its operator sees it: both languages, documents and review status. */
export const ownClinicSchema = z
    .object({
        ...providerResponseFields,
        cityCode: cityCodeSchema,
        description: z.string(),
        descriptionEn: z.string().nullable(),
        district: z.string(),
        districtEn: z.string().nullable(),
        address: z.string(),
        addressEn: z.string().nullable(),
        lat: z.number(),
        lng: z.number(),
        openingHours: z.array(z.object({ weekday: z.int(), opensAt: z.string(), closesAt: z.string() })),
        photoKeys: z.array(idSchema),
    })
    .openapi("OwnClinic");

/** A doctor as they see themselves: both languages, documents and review status. */
export const ownDoctorSchema = z
    .object({
        ...providerResponseFields,
        title: z.string(),
        titleEn: z.string().nullable(),
        biography: z.string(),
        biographyEn: z.string().nullable(),
        practiceStartYear: z.int().nullable(),
        specialties: z.array(z.enum(CATEGORIES)),
        photoKey: idSchema.nullable(),
        identityChange: z.object({ ...identityResponseFields, state: z.enum(["pending", "rejected"]) }).nullable(),
    })
    .openapi("OwnDoctor");

export const applicationsSchema = z
    .object({ clinic: z.union([ownClinicSchema, z.null()]), doctor: z.union([ownDoctorSchema, z.null()]) })
    .openapi("Applications");

export type ClinicChanges = z.infer<typeof clinicChangesSchema>;
export type ClinicApplication = z.infer<typeof clinicApplicationSchema>;
export type DoctorChanges = z.infer<typeof doctorChangesSchema>;
export type DoctorIdentity = z.infer<typeof doctorIdentitySchema>;
export type DoctorApplication = z.infer<typeof doctorApplicationSchema>;
export type OwnClinic = z.infer<typeof ownClinicSchema>;
export type OwnDoctor = z.infer<typeof ownDoctorSchema>;
export type Applications = z.infer<typeof applicationsSchema>;

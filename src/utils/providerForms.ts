import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { Schemas } from "@/types/api";
import { CATEGORIES } from "@/types/category";
import { formatMapCoordinates, parseMapCoordinates } from "./coordinates";
import type { Coordinates } from "./distance";
import { createIntegerSchema, createTextSchema } from "./formSchemas";
import { toBeijingCalendar } from "./time";

export type OpeningHours = Schemas["OwnClinic"]["openingHours"];

export const DEFAULT_DAY_HOURS = { opensAt: "09:00", closesAt: "18:00" };

const DEFAULT_OPENING_HOURS: OpeningHours = [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...DEFAULT_DAY_HOURS }));

/** The server normalizes the number and checks its format. */
export const licenceNoSchema = createTextSchema({ max: 100 });

const licenceFields = {
    licenceNo: licenceNoSchema,
    licencePhotoKeys: z.array(z.string()).min(1, { error: () => i18n.t("providers:validation.documents") }),
};

const coordinatesSchema = z
    .string()
    .transform(parseMapCoordinates)
    .pipe(z.custom<Coordinates>(Boolean, { error: () => i18n.t("providers:validation.coordinates") }));

const clinicProfileFields = z.object({
    description: createTextSchema({ min: 0, max: 1000 }),
    descriptionEn: createTextSchema({ min: 0, max: 2000 }),
    district: createTextSchema({ max: 40 }),
    districtEn: createTextSchema({ min: 0, max: 60 }),
    address: createTextSchema({ max: 120 }),
    addressEn: createTextSchema({ min: 0, max: 200 }),
    coordinates: coordinatesSchema,
    openingHours: z.custom<OpeningHours>().refine((days) => days.every(({ opensAt, closesAt }) => opensAt < closesAt), {
        error: () => i18n.t("providers:validation.openingHours"),
    }),
    photoKeys: z.array(z.string()),
});

const clinicIdentityFields = {
    name: createTextSchema({ max: 60 }),
    nameEn: createTextSchema({ min: 0, max: 100 }),
    cityCode: z.string().min(1, { error: () => i18n.t("providers:validation.city") }),
    ...licenceFields,
};

export const clinicProfileSchema = clinicProfileFields.transform(({ coordinates, ...fields }) => ({
    ...fields,
    ...coordinates,
}));

export const clinicApplicationSchema = clinicProfileFields
    .extend(clinicIdentityFields)
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

export type ClinicProfileValues = z.input<typeof clinicProfileSchema>;

export function toClinicProfileValues(clinic: Schemas["OwnClinic"] | null): ClinicProfileValues {
    return {
        description: clinic?.description ?? "",
        descriptionEn: clinic?.descriptionEn ?? "",
        district: clinic?.district ?? "",
        districtEn: clinic?.districtEn ?? "",
        address: clinic?.address ?? "",
        addressEn: clinic?.addressEn ?? "",
        coordinates: clinic ? formatMapCoordinates(clinic) : "",
        openingHours: clinic?.openingHours ?? DEFAULT_OPENING_HOURS,
        photoKeys: clinic?.photoKeys ?? [],
    };
}

const doctorProfileFields = z.object({
    title: createTextSchema({ min: 0, max: 40 }),
    titleEn: createTextSchema({ min: 0, max: 80 }),
    biography: createTextSchema({ min: 0, max: 1000 }),
    biographyEn: createTextSchema({ min: 0, max: 2000 }),
    practiceStartYear: createIntegerSchema({ min: 1950, max: toBeijingCalendar(Date.now()).year() }),
    specialties: z.array(z.enum(CATEGORIES)).min(1, { error: () => i18n.t("providers:validation.specialties") }),
    photoKeys: z.array(z.string()),
});

export const doctorIdentitySchema = z.object({
    name: createTextSchema({ max: 40 }),
    nameEn: createTextSchema({ min: 0, max: 80 }),
    ...licenceFields,
});

export const doctorProfileSchema = doctorProfileFields.transform(({ photoKeys, ...fields }) => ({
    ...fields,
    photoKey: photoKeys[0] ?? null,
}));

export const doctorApplicationSchema = doctorProfileFields
    .extend(doctorIdentitySchema.shape)
    .transform(({ photoKeys, ...fields }) => ({ ...fields, photoKey: photoKeys[0] ?? null }));

export type DoctorProfileValues = z.input<typeof doctorProfileSchema>;

export function toDoctorProfileValues(doctor: Schemas["OwnDoctor"] | null): DoctorProfileValues {
    return {
        title: doctor?.title ?? "",
        titleEn: doctor?.titleEn ?? "",
        biography: doctor?.biography ?? "",
        biographyEn: doctor?.biographyEn ?? "",
        practiceStartYear: String(doctor?.practiceStartYear ?? ""),
        specialties: doctor?.specialties ?? [],
        photoKeys: doctor?.photoKey ? [doctor.photoKey] : [],
    };
}

export type IdentityValues = z.input<typeof doctorIdentitySchema>;

type Identity = Pick<Schemas["OwnDoctor"], keyof IdentityValues>;

export function toIdentityValues(identity: Identity | null): IdentityValues {
    return {
        name: identity?.name ?? "",
        nameEn: identity?.nameEn ?? "",
        licenceNo: identity?.licenceNo ?? "",
        licencePhotoKeys: identity?.licencePhotoKeys ?? [],
    };
}

import { z } from "zod";
import { i18n } from "@/locales/i18n";
import type { OwnListing } from "@/types/providers";
import { createIntegerSchema, createTextSchema, createYuanSchema } from "@/utils/formSchemas";
import { formatYuanInput } from "@/utils/money";

export const listingFormSchema = z
    .object({
        treatmentId: z.string().min(1, { error: () => i18n.t("clinic:editor.treatmentRequired") }),
        title: createTextSchema({ max: 80 }),
        titleEn: createTextSchema({ min: 0, max: 120 }),
        inclusions: createTextSchema({ max: 500 }),
        inclusionsEn: createTextSchema({ min: 0, max: 1000 }),
        durationMinutes: createIntegerSchema({ min: 5, max: 720 }),
        priceCny: createYuanSchema({ min: 1 }),
        depositCny: z
            .string()
            .transform((text) => text.trim() || "0")
            .pipe(createYuanSchema()),
        doctorIds: z.array(z.string()).min(1, { error: () => i18n.t("clinic:editor.doctorRequired") }),
        insured: z.boolean(),
        active: z.boolean(),
    })
    .refine(({ priceCny, depositCny }) => depositCny <= priceCny, {
        path: ["depositCny"],
        error: () => i18n.t("clinic:editor.depositTooHigh"),
    });

export type ListingValues = z.input<typeof listingFormSchema>;

export const NEW_LISTING_VALUES: ListingValues = {
    treatmentId: "",
    title: "",
    titleEn: "",
    inclusions: "",
    inclusionsEn: "",
    durationMinutes: "",
    priceCny: "",
    depositCny: "",
    doctorIds: [],
    insured: true,
    active: true,
};

/** Omits doctors outside `teamDoctorIds`: they have left or lost verification, and cannot be deselected in the form. */
export function toListingValues(listing: OwnListing, teamDoctorIds: string[]): ListingValues {
    return {
        treatmentId: listing.treatmentId,
        title: listing.title,
        titleEn: listing.titleEn ?? "",
        inclusions: listing.inclusions,
        inclusionsEn: listing.inclusionsEn ?? "",
        durationMinutes: String(listing.durationMinutes),
        priceCny: formatYuanInput(listing.priceCny),
        depositCny: listing.depositCny > 0 ? formatYuanInput(listing.depositCny) : "",
        doctorIds: listing.doctorIds.filter((id) => teamDoctorIds.includes(id)),
        insured: listing.insured,
        active: listing.active,
    };
}

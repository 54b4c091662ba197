import { sql } from "drizzle-orm";
import { clinics, doctors, listings } from "./tables";

// The only definitions of public visibility. Every public list, detail, search result, count and price range uses them.

export const isClinicVisible = sql<boolean>`(${clinics.verification} = 'verified')`;

export const isDoctorVisible = sql<boolean>`(${doctors.verification} = 'verified')`;

/** Requires `clinics` to be joined on `listings.clinicId`. */
export const isListingVisible = sql<boolean>`(${listings.active} and ${isClinicVisible})`;

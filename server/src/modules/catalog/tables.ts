import { sql } from "drizzle-orm";
import {
    boolean,
    check,
    doublePrecision,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from "drizzle-orm/pg-core";
import {
    defineId,
    defineInstant,
    definePhotoKeys,
    defineSearchVector,
    defineTextArray,
    isOneOf,
} from "@/database/columns";
import { buildFacetedVector } from "@/database/search-facets";
import { users } from "@/modules/accounts/tables";

// A column `x` holds the text as entered, normally Chinese; `xEn` holds its English version. See `selectText`.

export const CATEGORIES = ["eye", "nose", "skin", "injectable", "body", "other"] as const;
export const VERIFICATIONS = ["pending", "verified", "rejected"] as const;
export const ANAESTHESIA_TYPES = ["none", "topical", "local", "sedation", "general"] as const;

export type Category = (typeof CATEGORIES)[number];

/** One entry per open weekday (0 is Sunday), in Beijing time as HH:mm. */
export type OpeningHours = { weekday: number; opensAt: string; closesAt: string }[];

export const cities = pgTable("cities", {
    code: text().primaryKey(),
    name: text().notNull(),
    nameEn: text().notNull(),
    pinyin: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
});

export const treatments = pgTable(
    "treatments",
    {
        id: defineId(),
        /** Identifies a treatment of the reference catalogue; null for one that a reviewer added. */
        slug: text().unique(),
        category: text({ enum: CATEGORIES }).notNull(),
        name: text().notNull(),
        nameEn: text().notNull(),
        summary: text().notNull(),
        summaryEn: text().notNull(),
        description: text().notNull(),
        descriptionEn: text().notNull(),
        risks: text().notNull(),
        risksEn: text().notNull(),
        aliases: defineTextArray(),
        anaesthesia: text({ enum: ANAESTHESIA_TYPES }).notNull(),
        recoveryDays: integer().notNull(),
        photoKey: uuid(),
        searchVector: defineSearchVector(),
    },
    (table) => [check("treatments_category", isOneOf(table.category, CATEGORIES))],
);

export const clinics = pgTable(
    "clinics",
    {
        id: defineId(),
        name: text().notNull(),
        nameEn: text(),
        description: text().notNull().default(""),
        descriptionEn: text(),
        licenceNo: text().notNull(),
        licencePhotoKeys: definePhotoKeys(),
        verification: text({ enum: VERIFICATIONS }).notNull().default("pending"),
        rejectionReason: text(),
        submittedAt: defineInstant().notNull(),
        /** Time of the latest approval. Set on a `rejected` clinic when it was revoked. */
        verifiedAt: defineInstant(),
        curated: boolean().notNull().default(false),
        /** Mean rating, or 0 with none. A trigger on `clinic_feedback_totals` sets it, so that an index can sort by it. */
        rating: doublePrecision().notNull().default(0),
        cityCode: text()
            .notNull()
            .references(() => cities.code),
        district: text().notNull(),
        districtEn: text(),
        address: text().notNull(),
        addressEn: text(),
        /** WGS-84. */
        lat: doublePrecision().notNull(),
        lng: doublePrecision().notNull(),
        openingHours: jsonb().$type<OpeningHours>().notNull().default([]),
        photoKeys: definePhotoKeys(),
        searchVector: defineSearchVector(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("clinics_verification", isOneOf(table.verification, VERIFICATIONS)),
        index().on(table.licenceNo),
        index("clinics_pending")
            .on(table.submittedAt, table.id)
            .where(sql`${table.verification} = 'pending'`),
        index("clinics_locations")
            .on(table.cityCode, table.id, table.curated, table.lat, table.lng)
            .where(sql`${table.verification} = 'verified'`),
        uniqueIndex("clinics_verified_licence")
            .on(table.licenceNo)
            .where(sql`${table.verification} = 'verified'`),
        index().on(table.cityCode, table.rating, table.id),
        index().on(table.rating, table.id),
        index().using("gin", table.searchVector),
    ],
);

export const clinicOperators = pgTable(
    "clinic_operators",
    {
        userId: uuid()
            .primaryKey()
            .references(() => users.id, { onDelete: "cascade" }),
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
    },
    (table) => [index().on(table.clinicId)],
);

export const doctors = pgTable(
    "doctors",
    {
        id: defineId(),
        /** Null after the doctor deleted their account. */
        userId: uuid()
            .unique()
            .references(() => users.id, { onDelete: "set null" }),
        name: text().notNull(),
        nameEn: text(),
        /** Professional title, such as 副主任医师. */
        title: text().notNull().default(""),
        titleEn: text(),
        biography: text().notNull().default(""),
        biographyEn: text(),
        practiceStartYear: integer(),
        specialties: text({ enum: CATEGORIES }).array().notNull(),
        photoKey: uuid(),
        licenceNo: text().notNull(),
        licencePhotoKeys: definePhotoKeys(),
        verification: text({ enum: VERIFICATIONS }).notNull().default("pending"),
        rejectionReason: text(),
        submittedAt: defineInstant().notNull(),
        /** Time of the latest approval. Set on a `rejected` doctor when they were revoked. */
        verifiedAt: defineInstant(),
        searchVector: defineSearchVector(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("doctors_verification", isOneOf(table.verification, VERIFICATIONS)),
        index().on(table.licenceNo),
        index("doctors_pending")
            .on(table.submittedAt, table.id)
            .where(sql`${table.verification} = 'pending'`),
        uniqueIndex("doctors_verified_licence")
            .on(table.licenceNo)
            .where(sql`${table.verification} = 'verified'`),
        index().using("gin", table.searchVector),
    ],
);

/** Accepted memberships. */
export const clinicDoctors = pgTable(
    "clinic_doctors",
    {
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
        doctorId: uuid()
            .notNull()
            .references(() => doctors.id),
        /** Copy of the clinic's city, set by a trigger on insert. It lets one index serve a city's doctor list. */
        cityCode: text(),
    },
    (table) => [
        primaryKey({ columns: [table.clinicId, table.doctorId] }),
        index().on(table.doctorId),
        index().on(table.cityCode, table.doctorId),
    ],
);

export const listings = pgTable(
    "listings",
    {
        id: defineId(),
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
        /** Copy of the clinic's city, which is fixed once the clinic is verified. It lets one index serve city lists. */
        cityCode: text().notNull(),
        treatmentId: uuid()
            .notNull()
            .references(() => treatments.id),
        doctorIds: uuid().array().notNull(),
        title: text().notNull(),
        titleEn: text(),
        inclusions: text().notNull(),
        inclusionsEn: text(),
        durationMinutes: integer().notNull(),
        priceCny: integer().notNull(),
        depositCny: integer().notNull(),
        insured: boolean().notNull(),
        active: boolean().notNull().default(true),
        archivedAt: defineInstant(),
        searchVector: defineSearchVector(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        check("listings_deposit_within_price", sql`${table.depositCny} between 0 and ${table.priceCny}`),
        check("listings_archived_inactive", sql`${table.archivedAt} is null or not ${table.active}`),
        index().on(table.clinicId, table.priceCny, table.id),
        index("listings_by_price")
            .on(table.priceCny, table.id)
            .where(sql`${table.active}`),
        index("listings_by_city")
            .on(table.cityCode, table.priceCny, table.id)
            .where(sql`${table.active}`),
        index("listings_by_treatment")
            .on(table.treatmentId, table.priceCny, table.id)
            .where(sql`${table.active}`),
        index("listings_city_search")
            .on(table.cityCode, table.id)
            .where(sql`${table.active}`),
        index("listings_offers")
            .on(table.treatmentId, table.cityCode, table.priceCny, table.id)
            .where(sql`${table.active}`),
        index().using("gin", table.doctorIds),
        index("listings_search").using("gin", buildFacetedVector(table)),
    ],
);

/** Each price that a listing had before a change, with the time at which it was replaced. */
export const listingPriceHistory = pgTable(
    "listing_price_history",
    {
        id: defineId(),
        listingId: uuid()
            .notNull()
            .references(() => listings.id),
        priceCny: integer().notNull(),
        replacedAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.listingId, table.replacedAt)],
);

export type TreatmentRow = typeof treatments.$inferSelect;
export type ClinicRow = typeof clinics.$inferSelect;
export type DoctorRow = typeof doctors.$inferSelect;
export type ListingRow = typeof listings.$inferSelect;

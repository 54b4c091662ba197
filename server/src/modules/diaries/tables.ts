import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, primaryKey, real, text, unique, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, definePhotoKeys, defineSearchVector, isOneOf } from "@/database/columns";
import { buildFacetedVector } from "@/database/search-facets";
import { users } from "@/modules/accounts/tables";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { orders } from "@/modules/orders/tables";

/** A draft exists only on the author's phone, so it has no status here. */
export const DIARY_STATUSES = ["pending", "published", "hidden"] as const;
export const ENTRY_STATUSES = ["pending", "approved", "rejected"] as const;

export const diaries = pgTable(
    "diaries",
    {
        id: defineId(),
        authorId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        idempotencyKey: text(),
        orderId: uuid().references(() => orders.id),
        treatmentId: uuid()
            .notNull()
            .references(() => treatments.id),
        clinicId: uuid().references(() => clinics.id),
        doctorId: uuid().references(() => doctors.id),
        cityCode: text(),
        verified: boolean().notNull(),
        status: text({ enum: DIARY_STATUSES }).notNull().default("pending"),
        /** Incremented by each submission and decision, so that a reviewer decides only on the content they saw. */
        revision: integer().notNull().default(0),
        /** Position in the review queue. Null while no entry is pending. */
        submittedAt: defineInstant(),
        /** Position in the feed: the time at which the newest entry was first approved. */
        publishedAt: defineInstant(),
        likeCount: integer().notNull().default(0),
        commentCount: integer().notNull().default(0),
        createdAt: defineInstant().notNull(),

        // Derived from `publishedDiaryEntries` alone, by `refreshDiary`.
        title: text().notNull().default(""),
        entryCount: integer().notNull().default(0),
        lastDayNumber: integer().notNull().default(0),
        coverPhotoKey: uuid(),
        coverDayNumber: integer(),
        coverAspectRatio: real(),
        beforePhotoKey: uuid(),
        searchVector: defineSearchVector(),
    },
    (table) => {
        const isPublished = sql`${table.status} = 'published'`;
        return [
            check("diaries_status", isOneOf(table.status, DIARY_STATUSES)),
            check("diaries_verified_by_order", sql`${table.verified} = (${table.orderId} is not null)`),
            unique("diaries_one_per_order").on(table.orderId),
            unique("diaries_idempotency").on(table.authorId, table.idempotencyKey),
            index("diaries_feed").on(table.publishedAt, table.id).where(isPublished),
            index("diaries_treatment_feed").on(table.treatmentId, table.publishedAt, table.id).where(isPublished),
            index("diaries_clinic_feed").on(table.clinicId, table.publishedAt, table.id).where(isPublished),
            index("diaries_doctor_feed").on(table.doctorId, table.publishedAt, table.id).where(isPublished),
            index("diaries_city_feed").on(table.cityCode, table.publishedAt, table.id).where(isPublished),
            index("diaries_verified_last_day")
                .on(table.treatmentId, table.lastDayNumber)
                .where(sql`${isPublished} and ${table.verified}`),
            index("diaries_queue")
                .on(table.submittedAt, table.id)
                .where(sql`${table.submittedAt} is not null`),
            index("diaries_search").using("gin", buildFacetedVector(table)),
        ];
    },
);

/** The latest submitted version of each entry. Only the author and reviewers read this table. */
export const diaryEntries = pgTable(
    "diary_entries",
    {
        id: defineId(),
        diaryId: uuid()
            .notNull()
            .references(() => diaries.id, { onDelete: "cascade" }),
        /** Days since the treatment; 0 is the record from before it. */
        dayNumber: integer().notNull(),
        title: text().notNull().default(""),
        text: text().notNull(),
        photoKeys: definePhotoKeys(),
        status: text({ enum: ENTRY_STATUSES }).notNull().default("pending"),
        rejectionReason: text(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [check("diary_entries_status", isOneOf(table.status, ENTRY_STATUSES)), index().on(table.diaryId)],
);

/** The latest approved version of each entry. Every row is public: hiding a diary deletes its rows. */
export const publishedDiaryEntries = pgTable(
    "published_diary_entries",
    {
        id: uuid()
            .primaryKey()
            .references(() => diaryEntries.id, { onDelete: "cascade" }),
        diaryId: uuid()
            .notNull()
            .references(() => diaries.id, { onDelete: "cascade" }),
        /** `treatmentId` and `verified` copy immutable columns of the diary, so that one index serves recovery by day. */
        treatmentId: uuid().notNull(),
        verified: boolean().notNull(),
        dayNumber: integer().notNull(),
        title: text().notNull().default(""),
        text: text().notNull(),
        photoKeys: definePhotoKeys(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        index().on(table.diaryId),
        index("published_diary_entries_recovery")
            .on(table.treatmentId, table.dayNumber, table.id)
            .where(sql`${table.verified}`),
    ],
);

export const diaryLikes = pgTable(
    "diary_likes",
    {
        diaryId: uuid()
            .notNull()
            .references(() => diaries.id, { onDelete: "cascade" }),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
    },
    (table) => [primaryKey({ columns: [table.diaryId, table.userId] }), index().on(table.userId)],
);

export const diaryComments = pgTable(
    "diary_comments",
    {
        id: defineId(),
        diaryId: uuid()
            .notNull()
            .references(() => diaries.id, { onDelete: "cascade" }),
        authorId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: "cascade" }),
        text: text().notNull(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.diaryId, table.createdAt, table.id), index().on(table.authorId)],
);

/** Published, verified diaries per clinic. A clinic that never had any has no row. */
export const clinicDiaryTotals = pgTable("clinic_diary_totals", {
    clinicId: uuid()
        .primaryKey()
        .references(() => clinics.id),
    diaryCount: integer().notNull(),
});

export type DiaryRow = typeof diaries.$inferSelect;
export type DiaryEntryRow = typeof diaryEntries.$inferSelect;
export type PublishedDiaryEntryRow = typeof publishedDiaryEntries.$inferSelect;

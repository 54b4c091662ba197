import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import type { BeautyType, FeatureScore } from "@/adapters/face/assessment";
import type { Point } from "@/adapters/face/landmarks";
import { defineId, defineInstant, defineTextArray } from "@/database/columns";
import { users } from "@/modules/accounts/tables";
import { doctors } from "@/modules/catalog/tables";

export const faceConsents = pgTable("face_consents", {
    userId: uuid()
        .primaryKey()
        .references(() => users.id, { onDelete: "cascade" }),
    version: integer().notNull(),
    grantedAt: defineInstant().notNull(),
});

export const faceAnalyses = pgTable(
    "face_analyses",
    {
        id: defineId(),
        /** References the consent, so that no analysis can outlive its withdrawal. */
        userId: uuid()
            .notNull()
            .references(() => faceConsents.userId, { onDelete: "cascade" }),
        consentVersion: integer().notNull(),
        photoKey: uuid().notNull().unique(),
        photoWidth: integer().notNull(),
        photoHeight: integer().notNull(),
        beautyType: text().$type<BeautyType>().notNull(),
        scores: jsonb().$type<FeatureScore[]>().notNull(),
        suggestions: defineTextArray(),
        contours: jsonb().$type<Point[][]>().notNull(),
        isSample: boolean().notNull(),
        saved: boolean().notNull().default(false),
        createdAt: defineInstant().notNull(),
    },
    (table) => [
        index().on(table.userId, table.createdAt, table.id),
        index("face_analyses_unsaved")
            .on(table.createdAt)
            .where(sql`not ${table.saved}`),
    ],
);

export type FaceAnalysisRow = typeof faceAnalyses.$inferSelect;

export const faceAnalysisShares = pgTable(
    "face_analysis_shares",
    {
        analysisId: uuid()
            .notNull()
            .references(() => faceAnalyses.id, { onDelete: "cascade" }),
        doctorId: uuid()
            .notNull()
            .references(() => doctors.id, { onDelete: "cascade" }),
    },
    (table) => [primaryKey({ columns: [table.analysisId, table.doctorId] })],
);

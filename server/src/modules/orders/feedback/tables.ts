import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { defineInstant } from "@/database/columns";
import { clinics, treatments } from "@/modules/catalog/tables";
import { orders } from "../tables";

export const orderFeedback = pgTable(
    "order_feedback",
    {
        orderId: uuid()
            .primaryKey()
            .references(() => orders.id),
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
        treatmentId: uuid()
            .notNull()
            .references(() => treatments.id),
        cityCode: text().notNull(),
        rating: integer().notNull(),
        finalPrice: integer(),
        doctorMatched: boolean(),
        updatedAt: defineInstant().notNull(),
    },
    (table) => [
        check("order_feedback_rating", sql`${table.rating} between 1 and 5`),
        index().on(table.clinicId),
        index("order_feedback_city_prices")
            .on(table.treatmentId, table.cityCode, table.orderId)
            .where(sql`${table.finalPrice} is not null`),
        index("order_feedback_national_prices")
            .on(table.treatmentId, table.orderId)
            .where(sql`${table.finalPrice} is not null`),
    ],
);

/** Totals of `order_feedback` per clinic, updated with each answer. A clinic without answers has no row. */
export const clinicFeedbackTotals = pgTable("clinic_feedback_totals", {
    clinicId: uuid()
        .primaryKey()
        .references(() => clinics.id),
    ratingCount: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    priceSampleCount: integer().notNull().default(0),
    priceMatchCount: integer().notNull().default(0),
    doctorSampleCount: integer().notNull().default(0),
    doctorMatchCount: integer().notNull().default(0),
});

/** Orders paid in the last 90 days per city and treatment, rebuilt by a recurring job. */
export const treatmentPopularity = pgTable(
    "treatment_popularity",
    {
        cityCode: text().notNull(),
        treatmentId: uuid()
            .notNull()
            .references(() => treatments.id),
        orderCount: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.cityCode, table.treatmentId] })],
);

import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant, definePhotoKeys } from "@/database/columns";
import { clinics, doctors } from "../tables";

/** Unanswered invitations. Accepting, declining or cancelling deletes the row. */
export const clinicInvitations = pgTable(
    "clinic_invitations",
    {
        id: defineId(),
        clinicId: uuid()
            .notNull()
            .references(() => clinics.id),
        doctorId: uuid()
            .notNull()
            .references(() => doctors.id),
        createdAt: defineInstant().notNull(),
    },
    (table) => [unique().on(table.clinicId, table.doctorId), index().on(table.doctorId)],
);

/** A verified doctor's requested name and licence. Approval copies the row into `doctors` and deletes it. */
export const doctorIdentityChanges = pgTable("doctor_identity_changes", {
    doctorId: uuid()
        .primaryKey()
        .references(() => doctors.id),
    name: text().notNull(),
    nameEn: text(),
    licenceNo: text().notNull(),
    licencePhotoKeys: definePhotoKeys(),
    state: text({ enum: ["pending", "rejected"] })
        .notNull()
        .default("pending"),
    rejectionReason: text(),
    submittedAt: defineInstant().notNull(),
});

export type IdentityChangeRow = typeof doctorIdentityChanges.$inferSelect;

import { integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { clinics } from "@/modules/catalog/tables";

/** Published, verified diaries per clinic. A clinic without any has no row. */
export const clinicDiaryTotals = pgTable("clinic_diary_totals", {
    clinicId: uuid()
        .primaryKey()
        .references(() => clinics.id),
    diaryCount: integer().notNull(),
});

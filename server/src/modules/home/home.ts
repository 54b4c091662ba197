import type { Database } from "@/database/client";
import type { Locale } from "@/locales/locale";
import { listClinics } from "@/modules/catalog/clinics";
import { listTreatments } from "@/modules/catalog/treatments";
import { listDiaries } from "@/modules/diaries/feed";
import type { Home } from "./schemas";

const TREATMENT_COUNT = 8;
const CLINIC_COUNT = 3;
const DIARY_COUNT = 4;

/** Treatments and clinics are those of `cityCode`. Cases and diaries are national, since recovery is the same anywhere. */
export async function getHome(
    database: Database,
    cityCode: string,
    reader: { locale: Locale; viewerId?: string },
): Promise<Home> {
    const [treatments, clinics, cases, diaries] = await Promise.all([
        listTreatments(database, reader.locale, { cityCode, limit: TREATMENT_COUNT }),
        listClinics(database, reader.locale, { cityCode, curated: true, limit: CLINIC_COUNT }),
        listDiaries(database, { isCase: true, limit: DIARY_COUNT }, reader),
        listDiaries(database, { isCase: false, limit: DIARY_COUNT }, reader),
    ]);
    return {
        popularTreatments: treatments.items,
        curatedClinics: clinics.items,
        cases: cases.items,
        diaries: diaries.items,
    };
}

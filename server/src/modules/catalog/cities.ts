import { sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildExists } from "@/database/exists";
import { prepareQuery } from "@/database/prepare-query";
import { selectText, type Locale } from "@/locales/locale";
import type { City } from "./schemas";
import { cities, clinics } from "./tables";
import { isClinicVisible } from "./visibility";

const getCityListQuery = prepareQuery((database) =>
    database
        .select({
            code: cities.code,
            nameZh: cities.name,
            nameEn: cities.nameEn,
            pinyin: cities.pinyin,
            lat: cities.lat,
            lng: cities.lng,
            hasClinics: buildExists(
                sql`from ${clinics} where ${clinics.cityCode} = ${cities.code} and ${isClinicVisible}`,
            ),
        })
        .from(cities)
        .orderBy(cities.pinyin)
        .prepare("list_cities"),
);

export async function listCities(database: Database, locale: Locale): Promise<City[]> {
    const rows = await getCityListQuery(database).execute();
    return rows.map((row) => ({ ...row, name: selectText(locale, row.nameZh, row.nameEn) }));
}

import { and, eq, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { mapPage, toPage, type Page } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { treatments } from "@/modules/catalog/tables";
import type { DiaryFeedQuery, DiarySummary } from "./schemas";
import { selectDiarySummaries, toDiarySummary } from "./summaries";
import { diaries } from "./tables";
import { isDiaryCase, isDiaryPublished, isNotBlockedBy } from "./visibility";

/** The condition that applies when the parameter of the same name is present. */
const FEED_CONDITIONS = {
    verified: eq(diaries.verified, sql.placeholder("verified")),
    isCase: eq(isDiaryCase, sql.placeholder("isCase")),
    category: eq(treatments.category, sql.placeholder("category")),
    treatmentId: eq(diaries.treatmentId, sql.placeholder("treatmentId")),
    clinicId: eq(diaries.clinicId, sql.placeholder("clinicId")),
    doctorId: eq(diaries.doctorId, sql.placeholder("doctorId")),
    cityCode: eq(diaries.cityCode, sql.placeholder("cityCode")),
    viewerId: isNotBlockedBy(sql.placeholder("viewerId"), diaries.authorId),
};

type ConditionName = keyof typeof FEED_CONDITIONS;

const CONDITION_NAMES = Object.keys(FEED_CONDITIONS) as ConditionName[];

const keyset = createPreparedKeyset([diaries.publishedAt, diaries.id], "newest_first");

const getFeedQuery = preparePageQuery("diary_feed", (database, conditionNames: ConditionName[]) =>
    selectDiarySummaries(database)
        .where(and(isDiaryPublished, keyset.condition, ...conditionNames.map((name) => FEED_CONDITIONS[name])))
        .orderBy(...keyset.orderBy),
);

/** Lists published diaries, most recently updated first, without those of authors whom `viewerId` has blocked. */
export async function listDiaries(
    database: Database,
    { cursor, limit, ...filters }: DiaryFeedQuery,
    { locale, viewerId }: { locale: Locale; viewerId?: string },
): Promise<Page<DiarySummary>> {
    const parameters = { ...filters, viewerId, ...getKeysetParameters("newest_first", { cursor }) };
    const conditionNames = CONDITION_NAMES.filter((name) => parameters[name] !== undefined);
    const rows = await getFeedQuery(database, conditionNames, limit).execute(parameters);
    const page = toPage(rows, limit, (row) => [row.publishedAt, row.id]);
    return mapPage(page, (row) => toDiarySummary(row, locale));
}

import { and, eq, exists, not, or, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow, requireRow } from "@/database/rows";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { selectText, type Locale } from "@/locales/locale";
import { hasBlocked } from "@/modules/accounts/blocks";
import { doctors, treatments } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import type { FaceAnalysis } from "./schemas";
import { faceAnalyses, faceAnalysisShares, type FaceAnalysisRow } from "./tables";

const getSuggestedTreatmentsQuery = prepareQuery((database) => {
    const { id, slug, name, nameEn, summary, summaryEn, photoKey } = treatments;
    return database
        .select({ id, slug, name, nameEn, summary, summaryEn, photoKey })
        .from(treatments)
        .where(sql`${slug} = any(${sql.placeholder("slugs")})`)
        .prepare("list_suggested_treatments");
});

async function describeAnalyses(database: Database, rows: FaceAnalysisRow[], locale: Locale): Promise<FaceAnalysis[]> {
    if (rows.length === 0) return [];
    const slugs = [...new Set(rows.flatMap((row) => row.suggestions))];
    const treatmentRows = await getSuggestedTreatmentsQuery(database).execute({ slugs });
    return rows.map(({ consentVersion, createdAt, ...analysis }) => ({
        ...analysis,
        createdAt: createdAt.toISOString(),
        suggestedTreatments: analysis.suggestions
            .flatMap((suggestion) => treatmentRows.filter((treatment) => treatment.slug === suggestion))
            .map((treatment) => ({
                id: treatment.id,
                name: selectText(locale, treatment.name, treatment.nameEn),
                summary: selectText(locale, treatment.summary, treatment.summaryEn),
                photoKey: treatment.photoKey,
            })),
    }));
}

export async function describeAnalysis(
    database: Database,
    row: FaceAnalysisRow,
    locale: Locale,
): Promise<FaceAnalysis> {
    return getSingleRow(await describeAnalyses(database, [row], locale));
}

const getReadableAnalysisQuery = prepareQuery((database) => {
    const analysisId = sql.placeholder("analysisId");
    const viewerId = sql.placeholder("viewerId");
    const shareWithViewer = database
        .select({ doctorId: doctors.id })
        .from(faceAnalysisShares)
        .innerJoin(doctors, eq(doctors.id, faceAnalysisShares.doctorId))
        .where(
            and(
                eq(faceAnalysisShares.analysisId, analysisId),
                eq(doctors.userId, viewerId),
                isDoctorVisible,
                not(hasBlocked(faceAnalyses.userId, doctors.userId)),
            ),
        );
    const isReadable = or(eq(faceAnalyses.userId, viewerId), exists(shareWithViewer));
    return database
        .select()
        .from(faceAnalyses)
        .where(and(eq(faceAnalyses.id, analysisId), isReadable))
        .prepare("get_readable_analysis");
});

/** Returns the analysis to its owner or to a verified, unblocked doctor it is shared with, or throws `not_found`. */
export async function getReadableAnalysis(
    database: Database,
    viewerId: string,
    analysisId: string,
): Promise<FaceAnalysisRow> {
    return requireRow(await getReadableAnalysisQuery(database).execute({ analysisId, viewerId }));
}

const getSavedAnalysesQuery = preparePageQuery("list_saved_analyses", (database) => {
    const keyset = createPreparedKeyset([faceAnalyses.createdAt, faceAnalyses.id], "newest_first");
    return database
        .select()
        .from(faceAnalyses)
        .where(and(eq(faceAnalyses.userId, sql.placeholder("userId")), eq(faceAnalyses.saved, true), keyset.condition))
        .orderBy(...keyset.orderBy);
});

export async function listSavedAnalyses(
    database: Database,
    userId: string,
    query: PageQuery,
    locale: Locale,
): Promise<Page<FaceAnalysis>> {
    const parameters = { userId, ...getKeysetParameters("newest_first", query) };
    const rows = await getSavedAnalysesQuery(database, undefined, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
    return { ...page, items: await describeAnalyses(database, page.items, locale) };
}

import { and, eq, getTableColumns, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { buildJsonArray } from "@/database/json-array";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { ApiError } from "@/http/api-error";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import type { Viewer } from "@/http/router";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { selectText, type Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { isDoctorVisible } from "@/modules/catalog/visibility";
import { orders } from "@/modules/orders/tables";
import { listSubmittedEntries, toDiaryEntry } from "./entries";
import { summarizeEntries } from "./entry-rules";
import type { Diary, DiaryEntry, DiaryReview } from "./schemas";
import { diarySummaryColumns, toDiarySummary } from "./summaries";
import { diaries, diaryLikes, publishedDiaryEntries, type DiaryEntryRow } from "./tables";
import { isNotBlockedBy } from "./visibility";

function aggregatePublishedEntries(): SQL<DiaryEntry[]> {
    const { treatmentId, verified, ...columns } = getTableColumns(publishedDiaryEntries);
    const entries = buildJsonArray(
        { ...columns, status: sql`'approved'`, rejectionReason: sql`null` },
        sql`${columns.dayNumber}, ${columns.createdAt}, ${columns.id}`,
    );
    return sql`(select ${entries} from ${publishedDiaryEntries} where ${eq(columns.diaryId, diaries.id)})`;
}

/** The statement takes a `viewerId` parameter, which is null for a guest. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the builder type.
function selectDiaryDetails(database: Database) {
    const viewerId = sql.placeholder("viewerId");
    return database
        .select({
            ...diarySummaryColumns,
            revision: diaries.revision,
            submittedAt: diaries.submittedAt,
            doctorName: doctors.name,
            doctorNameEn: doctors.nameEn,
            isDoctorListed: isDoctorVisible,
            orderId: diaries.orderId,
            order: { title: orders.title, titleEn: orders.titleEn, amount: orders.amount },
            isLiked: sql<boolean>`exists (select from ${diaryLikes} where ${diaryLikes.diaryId} = ${diaries.id} and ${diaryLikes.userId} = ${viewerId})`,
            isAuthorUnblocked: isNotBlockedBy(viewerId, diaries.authorId),
            publishedEntries: aggregatePublishedEntries(),
        })
        .from(diaries)
        .innerJoin(users, eq(users.id, diaries.authorId))
        .innerJoin(treatments, eq(treatments.id, diaries.treatmentId))
        .leftJoin(clinics, eq(clinics.id, diaries.clinicId))
        .leftJoin(doctors, eq(doctors.id, diaries.doctorId))
        .leftJoin(orders, eq(orders.id, diaries.orderId));
}

type DiaryDetailRow = Awaited<ReturnType<typeof selectDiaryDetails>>[number];

const getDiaryDetailQuery = prepareQuery((database) =>
    selectDiaryDetails(database)
        .where(eq(diaries.id, sql.placeholder("diaryId")))
        .prepare("diary_detail"),
);

function toPublicDiary(row: DiaryDetailRow, locale: Locale): Diary {
    const { order, doctorId } = row;
    const doctorName = selectText(locale, row.doctorName ?? "", row.doctorNameEn);
    return {
        ...toDiarySummary(row, locale),
        doctor: doctorId === null ? null : { id: doctorId, name: doctorName, isListed: row.isDoctorListed },
        orderId: null,
        order: order && { title: selectText(locale, order.title, order.titleEn), amount: order.amount },
        isLiked: row.isLiked,
        entries: row.publishedEntries,
    };
}

/** The view of the author and of reviewers: the latest submitted entries, whatever their status. */
function toPrivateDiary(row: DiaryDetailRow, submittedEntries: DiaryEntryRow[], locale: Locale): Diary {
    const entries = submittedEntries.filter(({ diaryId }) => diaryId === row.id).map(toDiaryEntry);
    return { ...toPublicDiary(row, locale), ...summarizeEntries(entries), orderId: row.orderId, entries };
}

function toDiaryReview(row: DiaryDetailRow, submittedEntries: DiaryEntryRow[], locale: Locale): DiaryReview {
    return {
        ...toPrivateDiary(row, submittedEntries, locale),
        revision: row.revision,
        submittedAt: row.submittedAt?.toISOString() ?? null,
        publishedEntries: row.publishedEntries,
    };
}

export async function getDiary(
    database: Database,
    diaryId: string,
    { locale, viewer }: { locale: Locale; viewer: Viewer | undefined },
): Promise<Diary> {
    const row = requireRow(await getDiaryDetailQuery(database).execute({ diaryId, viewerId: viewer?.id ?? null }));
    if (viewer?.id === row.authorId || viewer?.role === "reviewer") {
        return toPrivateDiary(row, await listSubmittedEntries(database, [diaryId]), locale);
    }
    if (row.status !== "published" || !row.isAuthorUnblocked) throw new ApiError("not_found");
    return toPublicDiary(row, locale);
}

export async function getDiaryReview(database: Database, diaryId: string, locale: Locale): Promise<DiaryReview> {
    const row = requireRow(await getDiaryDetailQuery(database).execute({ diaryId, viewerId: null }));
    return toDiaryReview(row, await listSubmittedEntries(database, [diaryId]), locale);
}

const getOwnDiariesQuery = preparePageQuery("list_own_diaries", (database) => {
    const keyset = createPreparedKeyset([diaries.createdAt, diaries.id], "newest_first");
    return selectDiaryDetails(database)
        .where(and(eq(diaries.authorId, sql.placeholder("viewerId")), keyset.condition))
        .orderBy(...keyset.orderBy);
});

export async function listOwnDiaries(
    database: Database,
    authorId: string,
    { cursor, limit }: PageQuery,
    locale: Locale,
): Promise<Page<Diary>> {
    const parameters = { viewerId: authorId, ...getKeysetParameters("newest_first", { cursor }) };
    const rows = await getOwnDiariesQuery(database, undefined, limit).execute(parameters);
    const page = toPage(rows, limit, (row) => [row.createdAt, row.id]);
    const submittedEntries = await listSubmittedEntries(
        database,
        page.items.map(({ id }) => id),
    );
    return mapPage(page, (row) => toPrivateDiary(row, submittedEntries, locale));
}

const getReviewQueueQuery = preparePageQuery("list_diaries_awaiting_review", (database) => {
    const keyset = createPreparedKeyset([diaries.submittedAt, diaries.id], "oldest_first");
    return selectDiaryDetails(database)
        .where(and(isNotNull(diaries.submittedAt), keyset.condition))
        .orderBy(...keyset.orderBy);
});

/** Lists the diaries that have a pending entry, longest waiting first. */
export async function listDiariesAwaitingReview(
    database: Database,
    { cursor, limit }: PageQuery,
    locale: Locale,
): Promise<Page<DiaryReview>> {
    const parameters = { viewerId: null, ...getKeysetParameters("oldest_first", { cursor }) };
    const rows = await getReviewQueueQuery(database, undefined, limit).execute(parameters);
    const page = toPage(rows, limit, (row) => [row.submittedAt, row.id]);
    const submittedEntries = await listSubmittedEntries(
        database,
        page.items.map(({ id }) => id),
    );
    return mapPage(page, (row) => toDiaryReview(row, submittedEntries, locale));
}

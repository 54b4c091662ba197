import { and, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import type { PublicUser } from "@/modules/accounts/schemas";
import { users } from "@/modules/accounts/tables";
import { publicUserColumns } from "@/modules/accounts/users";
import { messages } from "@/modules/consultations/tables";
import { listPublishedEntries } from "@/modules/diaries/entries";
import { diaryComments } from "@/modules/diaries/tables";
import type { Report, ReportedContent } from "./schemas";
import { reports, type ReportRow } from "./tables";

/** The state is a literal, so that the planner can match the partial index `reports_queue`. */
export const isReportOpen = sql`${reports.state} = 'open'`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the builder type.
function selectReports(database: Database) {
    return database
        .select({ report: reports, targetAuthor: publicUserColumns })
        .from(reports)
        .innerJoin(users, eq(users.id, reports.targetAuthorId));
}

const getOpenReportsQuery = preparePageQuery("list_open_reports", (database) => {
    const keyset = createPreparedKeyset([reports.createdAt, reports.id], "oldest_first");
    return selectReports(database)
        .where(and(isReportOpen, keyset.condition))
        .orderBy(...keyset.orderBy);
});

const getReportQuery = prepareQuery((database) =>
    selectReports(database)
        .where(eq(reports.id, sql.placeholder("reportId")))
        .prepare("get_report"),
);

const getCommentsQuery = prepareQuery((database) =>
    database
        .select()
        .from(diaryComments)
        .where(isInIdParameter(diaryComments.id, "ids"))
        .prepare("list_reported_comments"),
);

const getMessagesQuery = prepareQuery((database) =>
    database
        .select()
        .from(messages)
        .where(and(isInIdParameter(messages.id, "ids"), isNull(messages.removedAt)))
        .prepare("list_reported_messages"),
);

/** Maps each report's id to its target's current content. A chat message is disclosed only while its report is open. */
async function loadReportedContent(
    database: Database,
    rows: ReportRow[],
): Promise<Map<string, ReportedContent | null>> {
    const listTargetIds = (targetType: ReportRow["targetType"]): string[] =>
        rows.filter((row) => row.targetType === targetType).map(({ targetId }) => targetId);
    const [entries, comments, reportedMessages] = await Promise.all([
        listPublishedEntries(database, listTargetIds("diary")),
        getCommentsQuery(database).execute({ ids: listTargetIds("comment") }),
        getMessagesQuery(database).execute({ ids: listTargetIds("message") }),
    ]);

    function findContent({ targetType, targetId, state }: ReportRow): ReportedContent | null {
        switch (targetType) {
            case "diary": {
                const diaryEntries = entries.filter(({ diaryId }) => diaryId === targetId);
                if (diaryEntries.length === 0) return null;
                const paragraphs = diaryEntries.flatMap(({ title, text }) => [title, text]).filter(Boolean);
                const photoKeys = diaryEntries.flatMap((entry) => entry.photoKeys);
                return { diaryId: targetId, text: paragraphs.join("\n\n"), photoKeys };
            }
            case "comment": {
                const comment = comments.find(({ id }) => id === targetId);
                return comment ? { diaryId: comment.diaryId, text: comment.text, photoKeys: [] } : null;
            }
            case "message": {
                const message = reportedMessages.find(({ id }) => id === targetId);
                if (!message || state !== "open") return null;
                return { diaryId: null, text: message.text, photoKeys: message.photoKey ? [message.photoKey] : [] };
            }
        }
    }

    return new Map(rows.map((row) => [row.id, findContent(row)]));
}

async function toReports(
    database: Database,
    rows: { report: ReportRow; targetAuthor: PublicUser }[],
): Promise<Report[]> {
    const contentByReportId = await loadReportedContent(
        database,
        rows.map(({ report }) => report),
    );
    return rows.map(({ report: { reporterId, targetAuthorId, ...report }, targetAuthor }) => ({
        ...report,
        targetAuthor,
        content: contentByReportId.get(report.id) ?? null,
        createdAt: report.createdAt.toISOString(),
    }));
}

export async function listOpenReports(database: Database, { cursor, limit }: PageQuery): Promise<Page<Report>> {
    const parameters = getKeysetParameters("oldest_first", { cursor });
    const rows = await getOpenReportsQuery(database, undefined, limit).execute(parameters);
    const page = toPage(rows, limit, ({ report }) => [report.createdAt, report.id]);
    return { items: await toReports(database, page.items), nextCursor: page.nextCursor };
}

export async function getReport(database: Database, reportId: string): Promise<Report> {
    const rows = await getReportQuery(database).execute({ reportId });
    return requireRow(await toReports(database, rows));
}

import type { Database } from "@/database/client";
import { isInIdParameter } from "@/database/opaque-placeholder";
import { prepareQuery } from "@/database/prepare-query";
import type { DiaryEntry } from "./schemas";
import { diaryEntries, publishedDiaryEntries, type DiaryEntryRow, type PublishedDiaryEntryRow } from "./tables";

const getSubmittedEntriesQuery = prepareQuery((database) =>
    database
        .select()
        .from(diaryEntries)
        .where(isInIdParameter(diaryEntries.diaryId, "diaryIds"))
        .orderBy(diaryEntries.dayNumber, diaryEntries.createdAt, diaryEntries.id)
        .prepare("list_submitted_entries"),
);

/** Returns the latest submitted version of each entry, in day order. Only for the author and reviewers. */
export function listSubmittedEntries(database: Database, diaryIds: string[]): Promise<DiaryEntryRow[]> {
    return getSubmittedEntriesQuery(database).execute({ diaryIds });
}

const getPublishedEntriesQuery = prepareQuery((database) =>
    database
        .select()
        .from(publishedDiaryEntries)
        .where(isInIdParameter(publishedDiaryEntries.diaryId, "diaryIds"))
        .orderBy(publishedDiaryEntries.dayNumber, publishedDiaryEntries.createdAt, publishedDiaryEntries.id)
        .prepare("list_published_entries"),
);

export function listPublishedEntries(database: Database, diaryIds: string[]): Promise<PublishedDiaryEntryRow[]> {
    return getPublishedEntriesQuery(database).execute({ diaryIds });
}

export function toDiaryEntry(row: DiaryEntryRow): DiaryEntry {
    return { ...row, createdAt: row.createdAt.toISOString() };
}

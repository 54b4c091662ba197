import { ApiError } from "@/http/api-error";
import { MAX_ENTRY_COUNT } from "./schemas";
import type { DiaryRow, PublishedDiaryEntryRow } from "./tables";

const MIN_TEXT_LENGTH = 20;
const EXCERPT_LENGTH = 80;

const graphemeSegmenter = new Intl.Segmenter();

export type EntryContent = Pick<PublishedDiaryEntryRow, "dayNumber" | "title" | "text" | "photoKeys">;

type EntrySummary = Pick<
    DiaryRow,
    "title" | "entryCount" | "lastDayNumber" | "coverPhotoKey" | "coverDayNumber" | "beforePhotoKey"
>;

/** Throws unless `entries`, the complete content of a diary, is acceptable. Length is in Unicode code points. */
export function assertValidEntries(entries: EntryContent[]): void {
    if (!entries.some(({ text }) => [...text].length >= MIN_TEXT_LENGTH)) throw new ApiError("diary_text_too_short");
    if (entries.some(({ text, photoKeys }) => !text && photoKeys.length === 0)) throw new ApiError("diary_entry_empty");
    if (entries.length > MAX_ENTRY_COUNT) throw new ApiError("diary_too_many_entries", { limit: MAX_ENTRY_COUNT });
}

export function hasSameContent(left: EntryContent, right: EntryContent): boolean {
    return (
        left.dayNumber === right.dayNumber &&
        left.title === right.title &&
        left.text === right.text &&
        left.photoKeys.join() === right.photoKeys.join()
    );
}

function createExcerpt(text: string): string {
    let excerpt = "";
    let graphemeCount = 0;
    for (const { segment } of graphemeSegmenter.segment(text.replace(/\s+/g, " "))) {
        if (++graphemeCount > EXCERPT_LENGTH) return `${excerpt}…`;
        excerpt += segment;
    }
    return excerpt;
}

/** Derives what a card shows from `entries`, which are in day order. The latest title and the latest photo lead. */
export function summarizeEntries(entries: EntryContent[]): EntrySummary {
    const coverEntry = entries.findLast(({ photoKeys }) => photoKeys.length > 0);
    const beforeEntry = entries.find(({ dayNumber, photoKeys }) => dayNumber === 0 && photoKeys.length > 0);
    const latestTitle = entries.findLast(({ title }) => title)?.title;
    return {
        title: latestTitle ?? createExcerpt(entries.findLast(({ text }) => text)?.text ?? ""),
        entryCount: entries.length,
        lastDayNumber: entries.at(-1)?.dayNumber ?? 0,
        coverPhotoKey: coverEntry?.photoKeys[0] ?? null,
        coverDayNumber: coverEntry?.dayNumber ?? null,
        beforePhotoKey: coverEntry?.dayNumber === 0 ? null : (beforeEntry?.photoKeys[0] ?? null),
    };
}

import { randomUUID } from "expo-crypto";
import type { FileAdapter } from "@/adapters/types";
import type { Schemas } from "@/types/api";
import type { Diary, DiaryEntry } from "@/types/diary";
import type { DiaryDraft, DraftEntry, DraftPhoto, DraftSubject, DraftValues } from "@/types/diaryDraft";
import { createIntegerSchema } from "./formSchemas";
import type { PhotoReference } from "./localPhoto";
import { countCharacters } from "./text";
import { DAY_MS, formatBeijingDate, parseBeijingTime, type Instant } from "./time";

export const MIN_TEXT_LENGTH = 20;

export const dayNumberSchema = createIntegerSchema({ min: 0, max: 3650 });

const EMPTY_SUBJECT: DraftSubject = { orderId: "", treatmentId: "", title: "", detail: "", photoKey: "" };

export function parseDayNumber(text: string): number | undefined {
    return dayNumberSchema.safeParse(text).data;
}

export function isLongEntry({ text }: { text: string }): boolean {
    return countCharacters(text) >= MIN_TEXT_LENGTH;
}

export function hasEntryContent({ title, text, photos }: DraftEntry): boolean {
    return title.trim() !== "" || text.trim() !== "" || photos.length > 0;
}

export function hasDraftContent({ entries }: DraftValues): boolean {
    return entries.some(hasEntryContent);
}

export function getPhotoReference(photo: DraftPhoto, files: Pick<FileAdapter, "getUri">): PhotoReference {
    return "photoKey" in photo ? { photoKey: photo.photoKey } : { uri: files.getUri(photo.storedPath) };
}

/** Counts the Beijing calendar days from `instant` to today. */
export function countDaysSince(instant: Instant): number {
    const getMidnight = (time: Instant): number => parseBeijingTime(formatBeijingDate(time)).getTime();
    return Math.max(0, (getMidnight(Date.now()) - getMidnight(instant)) / DAY_MS);
}

export function createDraftEntry(dayNumber: number): DraftEntry {
    return { id: randomUUID(), dayNumber: String(dayNumber), title: "", text: "", photos: [] };
}

export function toOrderSubject(order: Schemas["DiaryEligibleOrder"]): DraftSubject {
    const { id, treatmentId, title, clinicName, treatmentPhotoKey } = order;
    return { orderId: id, treatmentId, title, detail: clinicName, photoKey: treatmentPhotoKey ?? "" };
}

export function toTreatmentSubject({ id, name, photoKey }: Diary["treatment"]): DraftSubject {
    return { ...EMPTY_SUBJECT, treatmentId: id, title: name, photoKey: photoKey ?? "" };
}

export function createNewDiaryDraft(order: Schemas["DiaryEligibleOrder"] | undefined, dayNumber?: number): DiaryDraft {
    const entry = createDraftEntry(dayNumber ?? (order ? countDaysSince(order.redeemedAt) : 1));
    return {
        id: randomUUID(),
        requiresLongEntry: true,
        values: { subject: order ? toOrderSubject(order) : EMPTY_SUBJECT, entries: [entry] },
    };
}

function toDraftEntry({ id, dayNumber, title, text, photoKeys }: DiaryEntry): DraftEntry {
    return {
        id,
        dayNumber: String(dayNumber),
        title,
        text,
        photos: photoKeys.map((photoKey) => ({ id: photoKey, photoKey })),
    };
}

/** Assumes that the last entry was written on the day that it describes. */
function estimateTodayNumber({ entries }: Diary): number {
    const lastEntry = entries[entries.length - 1];
    return lastEntry ? lastEntry.dayNumber + Math.max(1, countDaysSince(lastEntry.createdAt)) : 1;
}

/** Creates a draft that edits `editedEntries` of `diary`, or adds an entry if there are none. */
export function createUpdateDraft(diary: Diary, editedEntries: DiaryEntry[], dayNumber?: number): DiaryDraft {
    const otherEntries = diary.entries.filter((entry) => !editedEntries.includes(entry));
    const newEntry = createDraftEntry(dayNumber ?? estimateTodayNumber(diary));
    return {
        id: randomUUID(),
        diaryId: diary.id,
        requiresLongEntry: !otherEntries.some(isLongEntry),
        previousPhotoKey: diary.coverPhotoKey ?? undefined,
        values: {
            subject: {
                ...toTreatmentSubject(diary.treatment),
                orderId: diary.orderId ?? "",
                detail: diary.clinic?.name ?? "",
            },
            entries: editedEntries.length > 0 ? editedEntries.map(toDraftEntry) : [newEntry],
        },
    };
}

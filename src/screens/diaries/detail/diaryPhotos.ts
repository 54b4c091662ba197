import type { DiaryEntry } from "@/types/diary";

export interface DiaryPhoto {
    photoKey: string;
    dayNumber: number;
    /** The photo needs the session token until its entry is approved. */
    isPrivate: boolean;
}

export function listEntryPhotos({ photoKeys, dayNumber, status }: DiaryEntry): DiaryPhoto[] {
    return photoKeys.map((photoKey) => ({ photoKey, dayNumber, isPrivate: status !== "approved" }));
}

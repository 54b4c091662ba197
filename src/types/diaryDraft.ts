/** A photo that is in durable storage on the phone, or that an edited entry already has on the server. */
export type DraftPhoto =
    | { id: string; storedPath: string; fileName: string; width: number; height: number }
    | { id: string; photoKey: string };

export interface DraftEntry {
    /** Becomes the entry's id on the server, so that a repeated submission adds it once. */
    id: string;
    /** As typed, which is not always a number. */
    dayNumber: string;
    title: string;
    text: string;
    photos: DraftPhoto[];
}

/** What a diary is about. The labels are stored so that they show offline. A missing value is an empty string. */
export interface DraftSubject {
    orderId: string;
    treatmentId: string;
    title: string;
    detail: string;
    photoKey: string;
}

export interface DraftValues {
    subject: DraftSubject;
    entries: DraftEntry[];
}

export interface DiaryDraft {
    /** Also the idempotency key of the submission. */
    id: string;
    /** Set when the draft adds to or edits a submitted diary. */
    diaryId?: string;
    /** False when an entry outside the draft already has the minimum length. */
    requiresLongEntry: boolean;
    /** The diary's latest photo, which the camera overlays. */
    previousPhotoKey?: string;
    values: DraftValues;
    /** The photo key of each uploaded photo, by photo id. */
    uploadedKeys?: Record<string, string>;
    /** The user submitted the draft while offline. */
    isQueued?: boolean;
    /** Why the last submission failed. */
    errorMessage?: string;
}

export type StoredDraft = DiaryDraft & { updatedAt: number };

export interface PhotoUploadState {
    status: "uploading" | "failed";
    progress?: number;
}

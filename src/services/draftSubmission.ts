import type { FileAdapter } from "@/adapters/types";
import type { DraftStorage } from "@/storage/diaryDrafts";
import type { Schemas } from "@/types/api";
import type { Diary } from "@/types/diary";
import type { DiaryDraft, DraftPhoto, PhotoUploadState } from "@/types/diaryDraft";
import { hasErrorCode } from "@/utils/apiError";
import { parseDayNumber } from "@/utils/diaryDraft";
import type { LocalPhoto } from "@/utils/localPhoto";
import { normalizeText } from "@/utils/text";
import type { Api } from "./api";
import { createDiary, deleteEntry, updateEntries } from "./diaries";

export interface SubmissionContext {
    api: Api;
    files: FileAdapter;
    draftStorage: DraftStorage;
    uploadPhoto(photo: LocalPhoto, options: { onProgress(progress: number): void }): Promise<string>;
    /** `state` is undefined once the photo is uploaded. */
    onPhotoState(photoId: string, state: PhotoUploadState | undefined): void;
}

type EntryInput = Required<Schemas["DiaryEntryInput"]>;

/** Uploads `photo` unless an earlier attempt did, and stores its key so that no later attempt repeats the upload. */
async function ensurePhotoKey(context: SubmissionContext, draft: DiaryDraft, photo: DraftPhoto): Promise<string> {
    if ("photoKey" in photo) return photo.photoKey;
    const uploadedKey = draft.uploadedKeys?.[photo.id];
    if (uploadedKey) return uploadedKey;

    const { id, storedPath, ...metadata } = photo;
    const reportProgress = (progress: number): void => context.onPhotoState(id, { status: "uploading", progress });
    try {
        reportProgress(0);
        const localPhoto = { ...metadata, uri: context.files.getUri(storedPath) };
        const photoKey = await context.uploadPhoto(localPhoto, { onProgress: reportProgress });
        await context.draftStorage.patchDraft(draft.id, { uploadedKeys: { [id]: photoKey } });
        context.onPhotoState(id, undefined);
        return photoKey;
    } catch (error) {
        context.onPhotoState(id, { status: "failed" });
        throw error;
    }
}

async function buildEntryInputs(context: SubmissionContext, draft: DiaryDraft): Promise<EntryInput[]> {
    const entries: EntryInput[] = [];
    for (const { id, dayNumber, title, text, photos } of draft.values.entries) {
        const photoKeys: string[] = [];
        for (const photo of photos) photoKeys.push(await ensurePhotoKey(context, draft, photo));
        entries.push({
            id,
            dayNumber: parseDayNumber(dayNumber) ?? 0,
            title: normalizeText(title),
            text: normalizeText(text),
            photoKeys,
        });
    }
    return entries;
}

function serializeEntries(entries: EntryInput[]): string {
    return entries
        .map(({ id, dayNumber, title, text, photoKeys }) => JSON.stringify([id, dayNumber, title, text, photoKeys]))
        .sort()
        .join();
}

async function sendDraft(context: SubmissionContext, draft: DiaryDraft): Promise<Diary> {
    const { api } = context;
    const entries = await buildEntryInputs(context, draft);
    if (draft.diaryId) return updateEntries(api, draft.diaryId, entries);

    const { orderId, treatmentId } = draft.values.subject;
    const diary = await createDiary(api, draft.id, orderId ? { orderId, entries } : { treatmentId, entries });
    if (serializeEntries(diary.entries) === serializeEntries(entries)) return diary;

    // An earlier attempt created the diary, its response was lost, and the draft has been edited since.
    const updatedDiary = await updateEntries(api, diary.id, entries);
    const removedEntries = diary.entries.filter((entry) => !entries.some(({ id }) => id === entry.id));
    for (const entry of removedEntries) await deleteEntry(api, diary.id, entry.id);
    return updatedDiary;
}

/** Uploads the photos of a stored draft, submits it and deletes it. On any failure the draft stays stored. */
export async function submitDraft(context: SubmissionContext, draftId: string): Promise<Diary> {
    const { draftStorage } = context;
    const draft = await draftStorage.findDraft(draftId);
    if (!draft) throw new Error(`No stored draft has draftId ${draftId}`);

    const diary = await sendDraft(context, draft).catch(async (error: unknown) => {
        // The server purges an upload that stays unattached for a day.
        if (!draft.uploadedKeys || !hasErrorCode(error, "photo_unavailable")) throw error;
        await draftStorage.patchDraft(draftId, { uploadedKeys: null });
        return sendDraft(context, { ...draft, uploadedKeys: undefined });
    });
    await draftStorage.deleteDraft(draftId);
    return diary;
}

import type { FileAdapter } from "@/adapters/types";
import type { DiaryDraft, StoredDraft } from "@/types/diaryDraft";
import { getDraftDirectory } from "./accountData";
import type { LocalDatabase } from "./database";

/** A JSON merge patch (RFC 7396): objects are merged, and null deletes a field. */
type DraftPatch = { [Field in "uploadedKeys" | "isQueued" | "errorMessage"]?: DiaryDraft[Field] | null };

export interface DraftStorage {
    listDrafts(): Promise<StoredDraft[]>;
    findDraft(draftId: string): Promise<StoredDraft | undefined>;
    /** Inserts `draft`, or replaces the values of the stored one and keeps its upload and queue state. */
    saveDraft(draft: DiaryDraft): Promise<void>;
    patchDraft(draftId: string, patch: DraftPatch): Promise<void>;
    deleteDraft(draftId: string): Promise<void>;
    /** Copies a file out of the system's cache and returns its stored path. */
    savePhoto(draftId: string, sourceUri: string): Promise<string>;
}

interface DraftRow {
    content: string;
    updated_at: number;
}

function parseDraftRow(row: DraftRow): StoredDraft {
    return { ...JSON.parse(row.content), updatedAt: row.updated_at };
}

/** Gives access to the drafts of `userId` alone. */
export function createDraftStorage(database: LocalDatabase, files: FileAdapter, userId: string): DraftStorage {
    const getPhotoDirectory = (draftId: string): string => `${getDraftDirectory(userId)}/${draftId}`;

    return {
        async listDrafts() {
            const rows = await database.getAllAsync<DraftRow>(
                "SELECT content, updated_at FROM diary_drafts WHERE user_id = ? ORDER BY updated_at DESC",
                [userId],
            );
            return rows.map(parseDraftRow);
        },
        async findDraft(draftId) {
            const row = await database.getFirstAsync<DraftRow>(
                "SELECT content, updated_at FROM diary_drafts WHERE id = ? AND user_id = ?",
                [draftId, userId],
            );
            return row ? parseDraftRow(row) : undefined;
        },
        async saveDraft(draft) {
            await database.runAsync(
                `INSERT INTO diary_drafts (id, user_id, content, updated_at) VALUES (?, ?, ?, ?)
                 ON CONFLICT (id) DO UPDATE SET
                     content = json_set(content, '$.values', json_extract(excluded.content, '$.values')),
                     updated_at = excluded.updated_at`,
                [draft.id, userId, JSON.stringify(draft), Date.now()],
            );
        },
        async patchDraft(draftId, patch) {
            await database.runAsync(
                "UPDATE diary_drafts SET content = json_patch(content, ?) WHERE id = ? AND user_id = ?",
                [JSON.stringify(patch), draftId, userId],
            );
        },
        async deleteDraft(draftId) {
            await database.runAsync("DELETE FROM diary_drafts WHERE id = ? AND user_id = ?", [draftId, userId]);
            await files.deleteDirectory(getPhotoDirectory(draftId));
        },
        savePhoto: (draftId, sourceUri) => files.saveCopy(sourceUri, getPhotoDirectory(draftId)),
    };
}

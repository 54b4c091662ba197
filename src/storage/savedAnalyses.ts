import type { FileAdapter } from "@/adapters/types";
import type { FaceAnalysis } from "@/types/face";
import { getAnalysisDirectory } from "./accountData";
import type { LocalDatabase } from "./database";

interface AnalysisRow {
    id: string;
    content: string;
    photo_path: string | null;
}

interface SavedAnalysisStoreOptions {
    database: LocalDatabase;
    files: FileAdapter;
    userId: string;
    getPhotoSource(photoKey: string): { uri: string; headers?: Record<string, string> };
    /** False once the account has signed out, after which nothing more is written for it. */
    isSignedIn(): boolean;
}

/** One account's offline copies of its saved analyses and their photos. */
export interface SavedAnalysisStore {
    /** Newest first. */
    list(): Promise<FaceAnalysis[]>;
    find(id: string): Promise<FaceAnalysis | undefined>;
    put(analysis: FaceAnalysis): Promise<void>;
    delete(id: string): Promise<void>;
    replaceAll(analyses: FaceAnalysis[]): Promise<void>;
}

export function createSavedAnalysisStore(options: SavedAnalysisStoreOptions): SavedAnalysisStore {
    const { database, files, userId, getPhotoSource, isSignedIn } = options;

    const listRows = (): Promise<AnalysisRow[]> =>
        database.getAllAsync("SELECT * FROM saved_analyses WHERE user_id = ? ORDER BY id DESC", [userId]);

    const findRow = (id: string): Promise<AnalysisRow | null> =>
        database.getFirstAsync("SELECT * FROM saved_analyses WHERE user_id = ? AND id = ?", [userId, id]);

    function toAnalysis({ content, photo_path: photoPath }: AnalysisRow): FaceAnalysis {
        return { ...JSON.parse(content), photoUri: photoPath ? files.getUri(photoPath) : undefined };
    }

    /** A failed download leaves the record without a photo, and the next `put` tries again. */
    async function storePhoto({ id, photoKey }: FaceAnalysis): Promise<void> {
        const { uri, headers = {} } = getPhotoSource(photoKey);
        const photoPath = await files.download(uri, headers, getAnalysisDirectory(userId)).catch(() => undefined);
        if (!photoPath) return;
        const { changes } = await database.runAsync(
            "UPDATE saved_analyses SET photo_path = ? WHERE id = ? AND photo_path IS NULL",
            [photoPath, id],
        );
        // During the download the row was deleted, or another download finished first.
        if (changes === 0) await files.deleteFile(photoPath);
    }

    async function putAnalysis(analysis: FaceAnalysis): Promise<void> {
        if (!isSignedIn()) return;
        await database.runAsync(
            `INSERT INTO saved_analyses (id, user_id, content) VALUES (?, ?, ?)
             ON CONFLICT (id) DO UPDATE SET content = excluded.content`,
            [analysis.id, userId, JSON.stringify(analysis)],
        );
        if (!(await findRow(analysis.id))?.photo_path) await storePhoto(analysis);
    }

    async function deleteAnalysis(id: string): Promise<void> {
        const photoPath = (await findRow(id))?.photo_path;
        if (photoPath) await files.deleteFile(photoPath);
        await database.runAsync("DELETE FROM saved_analyses WHERE user_id = ? AND id = ?", [userId, id]);
    }

    return {
        list: async () => (await listRows()).map(toAnalysis),
        async find(id) {
            const row = await findRow(id);
            return row ? toAnalysis(row) : undefined;
        },
        put: putAnalysis,
        delete: deleteAnalysis,
        async replaceAll(analyses) {
            const staleRows = (await listRows()).filter((row) => !analyses.some(({ id }) => id === row.id));
            await Promise.all([...staleRows.map(({ id }) => deleteAnalysis(id)), ...analyses.map(putAnalysis)]);
        },
    };
}

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileAdapter, UploadFile } from "./types";

declare global {
    /** React Native streams a file part from its URI. */
    interface FormData {
        append(name: string, value: UploadFile): void;
    }
}

function createStoredPath(directoryPath: string): string {
    new Directory(Paths.document, directoryPath).create({ intermediates: true, idempotent: true });
    return `${directoryPath}/${randomUUID()}.jpg`;
}

function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

export const nativeFiles: FileAdapter = {
    async saveCopy(sourceUri, directoryPath) {
        const storedPath = createStoredPath(directoryPath);
        await new File(sourceUri).copy(new File(Paths.document, storedPath));
        return storedPath;
    },
    async download(url, headers, directoryPath) {
        const storedPath = createStoredPath(directoryPath);
        await File.downloadFileAsync(url, new File(Paths.document, storedPath), { headers });
        return storedPath;
    },
    getUri: (storedPath) => new File(Paths.document, storedPath).uri,
    deleteFile: async (storedPath) => deleteIfExists(new File(Paths.document, storedPath)),
    deleteCacheFile: async (uri) => deleteIfExists(new File(uri)),
    deleteDirectory: async (directoryPath) => deleteIfExists(new Directory(Paths.document, directoryPath)),
    appendUploadPart: async (formData, fieldName, file) => formData.append(fieldName, file),
    async shareJsonFile(fileName, json) {
        const file = new File(Paths.cache, fileName);
        file.write(json);
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
};

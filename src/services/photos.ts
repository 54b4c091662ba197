import type { FileAdapter } from "@/adapters/types";
import type { PickedPhoto } from "@/utils/localPhoto";
import type { Api } from "./api";

/** An upload on a slow mobile link outlasts the timeout of other requests. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface UploadOptions {
    /** Receives the fraction sent, from 0 to 1. */
    onProgress?: (progress: number) => void;
    signal?: AbortSignal;
}

/** Uploads a prepared JPEG and returns its photo key. */
export async function uploadPhoto(
    { api, files }: { api: Api; files: FileAdapter },
    { uri, fileName }: PickedPhoto,
    { onProgress, signal }: UploadOptions = {},
): Promise<string> {
    const formData = new FormData();
    await files.appendUploadPart(formData, "file", { uri, name: fileName, type: "image/jpeg" });
    const response = await api.client.post<{ photoKey: string }>("/media", formData, {
        headers: { "Content-Type": "multipart/form-data" },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return response.data.photoKey;
}

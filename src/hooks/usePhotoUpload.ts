import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { uploadPhoto, type UploadOptions } from "@/services/photos";
import type { LocalPhoto, PickedPhoto } from "@/utils/localPhoto";
import { useServices } from "./useServices";

interface PhotoUpload {
    id: string;
    photo: LocalPhoto;
    status: "uploading" | "failed";
    progress: number;
    error?: unknown;
}

interface PhotoUploadQueue {
    /** Uploads that are waiting, in progress or failed. */
    uploads: PhotoUpload[];
    addPhotos(photos: LocalPhoto[]): void;
    retryUpload(id: string): void;
    cancelUpload(id: string): void;
}

export interface PhotoUploadStatus {
    /** True while a photo of the form is uploading or has failed. */
    isIncomplete: boolean;
    setFieldIncomplete(fieldName: string, isIncomplete: boolean): void;
}

/** Returns a function that uploads a photo and resolves to its photo key. */
export function useUploadPhoto(): (photo: PickedPhoto, options?: UploadOptions) => Promise<string> {
    const { api, adapters } = useServices();
    return (photo, options) => uploadPhoto({ api, files: adapters.files }, photo, options);
}

/** Uploads one photo at a time, so that photos finish in the order in which they were picked. */
export function usePhotoUploadQueue(onUploaded: (photoKey: string, photo: LocalPhoto) => void): PhotoUploadQueue {
    const sendPhoto = useUploadPhoto();
    const [uploads, setUploads] = useState<PhotoUpload[]>([]);
    const [abortControllers] = useState(() => new Map<string, AbortController>());
    const lastUpload = useRef(Promise.resolve());

    useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

    function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
        setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
    }

    function removeUpload(id: string): void {
        abortControllers.delete(id);
        setUploads((current) => current.filter((upload) => upload.id !== id));
    }

    async function runUpload({ id, photo }: PhotoUpload, signal: AbortSignal): Promise<void> {
        try {
            const photoKey = await sendPhoto(photo, {
                signal,
                onProgress: (progress) => updateUpload(id, { progress }),
            });
            onUploaded(photoKey, photo);
            removeUpload(id);
        } catch (error) {
            updateUpload(id, { status: "failed", error });
        }
    }

    function enqueueUpload(upload: PhotoUpload): void {
        const controller = new AbortController();
        abortControllers.set(upload.id, controller);
        lastUpload.current = lastUpload.current.then(() => runUpload(upload, controller.signal));
    }

    return {
        uploads,
        addPhotos(photos) {
            const newUploads = photos.map((photo): PhotoUpload => ({
                id: randomUUID(),
                photo,
                status: "uploading",
                progress: 0,
            }));
            setUploads((current) => [...current, ...newUploads]);
            newUploads.forEach(enqueueUpload);
        },
        retryUpload(id) {
            updateUpload(id, { status: "uploading", progress: 0, error: undefined });
            uploads.filter((upload) => upload.id === id).forEach(enqueueUpload);
        },
        cancelUpload(id) {
            abortControllers.get(id)?.abort();
            removeUpload(id);
        },
    };
}

/** Collects the upload state of a form's PhotoFields, so that the form can hold back its submission. */
export function usePhotoUploadStatus(): PhotoUploadStatus {
    const [incompleteFields, setIncompleteFields] = useState<Record<string, boolean>>({});
    return {
        isIncomplete: Object.values(incompleteFields).includes(true),
        setFieldIncomplete: (fieldName, isIncomplete) =>
            setIncompleteFields((current) => ({ ...current, [fieldName]: isIncomplete })),
    };
}

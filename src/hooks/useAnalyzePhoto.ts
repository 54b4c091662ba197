import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { createAnalysis } from "@/services/faceAnalyses";
import type { FaceAnalysis } from "@/types/face";
import type { LocalPhoto } from "@/utils/localPhoto";
import { useDiscardCacheFile } from "./useDiscardCacheFile";
import { faceKeys } from "./useFaceAnalyses";
import { useUploadPhoto } from "./usePhotoUpload";
import { useServices } from "./useServices";

interface Attempt {
    photo: LocalPhoto;
    abortController: AbortController;
}

interface PhotoAnalysis {
    /** The photo in progress, or the one that failed. */
    photo: LocalPhoto | undefined;
    /** The fraction uploaded. At 1 the server is measuring. */
    uploadProgress: number;
    error: Error | null;
    start(photo: LocalPhoto): void;
    cancel(): void;
}

function endAttempt(attempt: Attempt | undefined, discardCacheFile: (uri: string) => void): void {
    if (!attempt) return;
    attempt.abortController.abort();
    discardCacheFile(attempt.photo.uri);
}

/** Uploads a photo and requests its analysis. Cancelling or unmounting aborts both and deletes the local file. */
export function useAnalyzePhoto(onAnalyzed: (analysis: FaceAnalysis) => void): PhotoAnalysis {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const uploadPhoto = useUploadPhoto();
    const discardCacheFile = useDiscardCacheFile();
    const lastAttempt = useRef<Attempt>(undefined);
    const [uploadProgress, setUploadProgress] = useState(0);

    useEffect(() => () => endAttempt(lastAttempt.current, discardCacheFile), [discardCacheFile]);

    const mutation = useMutation({
        meta: { showsOwnError: true },
        async mutationFn({ photo, abortController: { signal } }: Attempt) {
            const photoKey = await uploadPhoto(photo, { signal, onProgress: setUploadProgress });
            setUploadProgress(1);
            return createAnalysis(api, photoKey, signal);
        },
        onSettled: () => void queryClient.invalidateQueries({ queryKey: faceKeys.consent }),
    });

    return {
        photo: mutation.variables?.photo,
        uploadProgress,
        error: mutation.error,
        start(photo) {
            const isRetry = lastAttempt.current?.photo === photo;
            if (!isRetry) endAttempt(lastAttempt.current, discardCacheFile);
            lastAttempt.current = { photo, abortController: new AbortController() };
            setUploadProgress(0);
            mutation.mutate(lastAttempt.current, { onSuccess: (analysis) => onAnalyzed(analysis) });
        },
        cancel() {
            endAttempt(lastAttempt.current, discardCacheFile);
            mutation.reset();
        },
    };
}

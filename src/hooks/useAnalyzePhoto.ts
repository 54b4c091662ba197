import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { createAnalysis } from "@/services/faceAnalyses";
import type { FaceAnalysis } from "@/types/face";
import type { LocalPhoto } from "@/utils/localPhoto";
import { useDiscardCacheFile } from "./useDiscardCacheFile";
import { faceKeys } from "./useFaceAnalyses";
import { useUploadPhoto } from "./usePhotoUpload";
import { useServices } from "./useServices";

interface PhotoAnalysis {
    /** The photo in progress, or the one that failed. */
    photo: LocalPhoto | undefined;
    /** The fraction uploaded. At 1 the server is measuring. */
    uploadProgress: number;
    error: Error | null;
    start(photo: LocalPhoto): void;
    cancel(): void;
}

/** Uploads a photo and requests its analysis. Cancelling or unmounting aborts both and deletes the local file. */
export function useAnalyzePhoto(onAnalyzed: (analysis: FaceAnalysis) => void): PhotoAnalysis {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const uploadPhoto = useUploadPhoto();
    const discardCacheFile = useDiscardCacheFile();
    const abortController = useRef<AbortController>(undefined);
    const [uploadProgress, setUploadProgress] = useState(0);

    useEffect(() => () => abortController.current?.abort(), []);

    const mutation = useMutation({
        meta: { showsOwnError: true },
        async mutationFn({ photo, signal }: { photo: LocalPhoto; signal: AbortSignal }) {
            const photoKey = await uploadPhoto(photo, { signal, onProgress: setUploadProgress });
            setUploadProgress(1);
            return createAnalysis(api, photoKey, signal);
        },
        onSettled: () => void queryClient.invalidateQueries({ queryKey: faceKeys.consent }),
    });

    const currentPhoto = mutation.variables?.photo;
    useEffect(() => {
        if (currentPhoto) return () => discardCacheFile(currentPhoto.uri);
    }, [currentPhoto, discardCacheFile]);

    return {
        photo: currentPhoto,
        uploadProgress,
        error: mutation.error,
        start(photo) {
            abortController.current = new AbortController();
            setUploadProgress(0);
            mutation.mutate({ photo, signal: abortController.current.signal }, { onSuccess: onAnalyzed });
        },
        cancel() {
            abortController.current?.abort();
            mutation.reset();
        },
    };
}

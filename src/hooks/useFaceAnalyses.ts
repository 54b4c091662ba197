import {
    onlineManager,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import {
    deleteAnalysis,
    getAnalysis,
    getFaceConsent,
    listAllSavedAnalyses,
    saveAnalysis,
    withdrawFaceConsent,
} from "@/services/faceAnalyses";
import { createSavedAnalysisStore, type SavedAnalysisStore } from "@/storage/savedAnalyses";
import { useSessionStore } from "@/stores/session";
import type { Schemas } from "@/types/api";
import type { FaceAnalysis } from "@/types/face";
import { hasErrorCode, isPermanentError } from "@/utils/apiError";
import { useUser } from "./useAccount";
import { usePhotoSource } from "./usePhotoSource";
import { useServices } from "./useServices";

const OFFLINE_PHOTO_WIDTH = 640;
const DETAIL_KEY = "face-analysis";

export const faceKeys = {
    consent: ["face-consent"] as const,
    saved: ["saved-face-analyses"] as const,
    detail: (id: string) => [DETAIL_KEY, id] as const,
};

/** These queries read the saved analyses' own table when offline. An unsaved or shared analysis is never written to disk. */
const STORE_BACKED_OPTIONS = {
    networkMode: "always",
    refetchOnReconnect: "always",
    meta: { isPersisted: false },
} as const;

function useSavedAnalysisStore(): SavedAnalysisStore {
    const { database, adapters } = useServices();
    const getPhotoSource = usePhotoSource();
    const userId = useUser()?.id ?? "";
    return createSavedAnalysisStore({
        database,
        files: adapters.files,
        userId,
        getPhotoSource: (photoKey) => getPhotoSource(photoKey, { width: OFFLINE_PHOTO_WIDTH, isPrivate: true }),
        isSignedIn: () => useSessionStore.getState().session?.user.id === userId,
    });
}

/** Saving and deleting change counts and choices on other screens too, so every query but the open result is invalidated. */
function useInvalidateOtherQueries(): () => void {
    const queryClient = useQueryClient();
    return () => void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== DETAIL_KEY });
}

/** All saved analyses, newest first. Each fetch also updates the phone's copies. */
export function useSavedAnalyses(): UseQueryResult<FaceAnalysis[]> {
    const { api } = useServices();
    const store = useSavedAnalysisStore();
    return useQuery({
        ...STORE_BACKED_OPTIONS,
        queryKey: faceKeys.saved,
        enabled: useUser() !== undefined,
        async queryFn({ signal }) {
            try {
                if (onlineManager.isOnline()) await store.replaceAll(await listAllSavedAnalyses(api, signal));
            } catch (error) {
                if (isPermanentError(error) || (await store.list()).length === 0) throw error;
            }
            return store.list();
        },
    });
}

export function useFaceAnalysis(id: string): UseQueryResult<FaceAnalysis> {
    const { api } = useServices();
    const store = useSavedAnalysisStore();
    return useQuery({
        ...STORE_BACKED_OPTIONS,
        queryKey: faceKeys.detail(id),
        gcTime: 0,
        async queryFn() {
            const storedAnalysis = await store.find(id);
            if (storedAnalysis && !onlineManager.isOnline()) return storedAnalysis;
            try {
                return { ...(await getAnalysis(api, id)), photoUri: storedAnalysis?.photoUri };
            } catch (error) {
                if (hasErrorCode(error, "not_found")) await store.delete(id);
                if (!storedAnalysis || isPermanentError(error)) throw error;
                return storedAnalysis;
            }
        },
    });
}

export function useSaveAnalysis(): UseMutationResult<FaceAnalysis, Error, string> {
    const { api } = useServices();
    const store = useSavedAnalysisStore();
    const queryClient = useQueryClient();
    const invalidateOtherQueries = useInvalidateOtherQueries();
    return useMutation({
        mutationFn: (id) => saveAnalysis(api, id),
        async onSuccess(analysis) {
            await store.put(analysis);
            queryClient.setQueryData(faceKeys.detail(analysis.id), analysis);
            invalidateOtherQueries();
        },
    });
}

export function useDeleteAnalysis(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const store = useSavedAnalysisStore();
    const queryClient = useQueryClient();
    const invalidateOtherQueries = useInvalidateOtherQueries();
    return useMutation({
        async mutationFn(id) {
            try {
                await deleteAnalysis(api, id);
            } catch (error) {
                // It was purged, or deleted on another phone.
                if (!hasErrorCode(error, "not_found")) throw error;
            }
        },
        async onSuccess(_result, id) {
            await store.delete(id);
            queryClient.setQueryData<FaceAnalysis[]>(faceKeys.saved, (saved) =>
                saved?.filter((analysis) => analysis.id !== id),
            );
            invalidateOtherQueries();
        },
    });
}

export function useFaceConsent(): UseQueryResult<Schemas["FaceConsent"]> {
    const { api } = useServices();
    return useQuery({
        queryKey: faceKeys.consent,
        queryFn: () => getFaceConsent(api),
        enabled: useUser() !== undefined,
        // A consent that was withdrawn on another phone must not be shown from a cache.
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

/** Also deletes every analysis, on the server and on the phone. */
export function useWithdrawFaceConsent(): UseMutationResult<void, Error, void> {
    const { api } = useServices();
    const store = useSavedAnalysisStore();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => withdrawFaceConsent(api),
        async onSuccess() {
            await store.replaceAll([]);
            queryClient.setQueryData(faceKeys.saved, []);
            void queryClient.invalidateQueries();
        },
    });
}

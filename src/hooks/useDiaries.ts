import {
    skipToken,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import {
    deleteDiary,
    deleteEntry,
    getDiary,
    listDiaries,
    listEligibleOrders,
    listOwnDiaries,
    setLike,
} from "@/services/diaries";
import type { Schemas } from "@/types/api";
import type { Diary, DiaryFilter, DiarySummary } from "@/types/diary";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export const diaryKeys = {
    all: ["diaries"] as const,
    lists: ["diaries", "list"] as const,
    list: (filter: DiaryFilter) => ["diaries", "list", filter] as const,
    detail: (diaryId: string | undefined) => ["diaries", "detail", diaryId] as const,
    comments: (diaryId: string) => ["diaries", "comments", diaryId] as const,
    own: ["diaries", "own"] as const,
    eligibleOrders: ["diaries", "eligibleOrders"] as const,
};

export function useDiaries(filter: DiaryFilter): PagedQuery<DiarySummary> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: diaryKeys.list(filter), fetchPage: (cursor) => listDiaries(api, filter, cursor) });
}

/** Disabled without `diaryId`. */
export function useDiary(diaryId: string | undefined): UseQueryResult<Diary> {
    const { api } = useServices();
    return useQuery({
        queryKey: diaryKeys.detail(diaryId),
        queryFn: diaryId ? () => getDiary(api, diaryId) : skipToken,
        // A review decision can arrive at any time.
        staleTime: 0,
    });
}

export function useOwnDiaries(): PagedQuery<Diary> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: diaryKeys.own, fetchPage: (cursor) => listOwnDiaries(api, cursor), staleTime: 0 });
}

export function useEligibleOrders(): UseQueryResult<Schemas["DiaryEligibleOrder"][]> {
    const { api } = useServices();
    return useQuery({ queryKey: diaryKeys.eligibleOrders, queryFn: () => listEligibleOrders(api), staleTime: 0 });
}

/** Diaries also appear on Home, in search, on orders and in the profile's counts, so every query is invalidated. */
export function useDeleteDiary(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (diaryId) => deleteDiary(api, diaryId),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

export function useDeleteEntry(): UseMutationResult<void, Error, { diaryId: string; id: string }> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ diaryId, id }) => deleteEntry(api, diaryId, id),
        onSuccess: () => void queryClient.invalidateQueries(),
    });
}

/** Returns a function that shows the new state at once. Requests run in tap order, and a failure restores the state. */
export function useSetLike(diaryId: string): (isLiked: boolean) => void {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const queryKey = diaryKeys.detail(diaryId);

    function showLike(isLiked: boolean): void {
        queryClient.setQueryData<Diary>(queryKey, (diary) =>
            diary && diary.isLiked !== isLiked
                ? { ...diary, isLiked, likeCount: diary.likeCount + (isLiked ? 1 : -1) }
                : diary,
        );
    }

    return useMutation({
        scope: { id: `like:${diaryId}` },
        mutationFn: (isLiked: boolean) => setLike(api, diaryId, isLiked),
        async onMutate(isLiked) {
            await queryClient.cancelQueries({ queryKey });
            showLike(isLiked);
        },
        onError: (_error, isLiked) => showLike(!isLiked),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: diaryKeys.lists }),
    }).mutate;
}

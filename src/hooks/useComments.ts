import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { createComment, deleteComment, listComments } from "@/services/diaries";
import type { Schemas } from "@/types/api";
import { diaryKeys } from "./useDiaries";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

export function useComments(diaryId: string): PagedQuery<Schemas["Comment"]> {
    const { api } = useServices();
    return usePagedQuery({
        queryKey: diaryKeys.comments(diaryId),
        fetchPage: (cursor) => listComments(api, diaryId, cursor),
    });
}

function useInvalidateComments(diaryId: string): () => Promise<unknown> {
    const queryClient = useQueryClient();
    return () =>
        Promise.all([
            queryClient.invalidateQueries({ queryKey: diaryKeys.comments(diaryId) }),
            queryClient.invalidateQueries({ queryKey: diaryKeys.detail(diaryId) }),
        ]);
}

export function useCreateComment(
    diaryId: string,
): UseMutationResult<Schemas["Comment"], Error, Schemas["CommentInput"]> {
    const { api } = useServices();
    const invalidateComments = useInvalidateComments(diaryId);
    return useMutation({ mutationFn: (input) => createComment(api, diaryId, input), onSuccess: invalidateComments });
}

export function useDeleteComment(diaryId: string): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    const invalidateComments = useInvalidateComments(diaryId);
    return useMutation({ mutationFn: (commentId) => deleteComment(api, commentId), onSuccess: invalidateComments });
}

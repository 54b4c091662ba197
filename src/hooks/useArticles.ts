import {
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import { getArticle, getEditableArticle, listArticles, listEditableArticles, saveArticle } from "@/services/articles";
import type { Schemas } from "@/types/api";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const articleKeys = {
    all: ["articles"] as const,
    published: ["articles", "published"] as const,
    detail: (articleId: string) => ["articles", "detail", articleId] as const,
    editable: ["articles", "editable"] as const,
    editor: (articleId: string) => ["article-editor", articleId] as const,
};

export function useArticles(): PagedQuery<Schemas["ArticleSummary"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: articleKeys.published, fetchPage: (cursor) => listArticles(api, cursor) });
}

export function useArticle(articleId: string): UseQueryResult<Schemas["Article"]> {
    const { api } = useServices();
    return useQuery({ queryKey: articleKeys.detail(articleId), queryFn: () => getArticle(api, articleId) });
}

export function useEditableArticles(): PagedQuery<Schemas["ArticleSummary"]> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: articleKeys.editable, fetchPage: (cursor) => listEditableArticles(api, cursor) });
}

/** Never cached, so that the editor does not start from a version that another reviewer has replaced. */
export function useEditableArticle(articleId: string): UseQueryResult<Schemas["EditableArticle"]> {
    const { api } = useServices();
    return useQuery({
        queryKey: articleKeys.editor(articleId),
        queryFn: () => getEditableArticle(api, articleId),
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

export function useSaveArticle(
    articleId: string | undefined,
): UseMutationResult<Schemas["EditableArticle"], Error, Schemas["ArticleInput"]> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (input) => saveArticle(api, articleId, input),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey: articleKeys.all }),
    });
}

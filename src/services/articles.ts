import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export function listArticles(api: Api, cursor: string | undefined): Promise<Page<Schemas["ArticleSummary"]>> {
    return api.get("/articles", { query: { cursor } });
}

export function getArticle(api: Api, id: string): Promise<Schemas["Article"]> {
    return api.get("/articles/{id}", { path: { id } });
}

export function listEditableArticles(api: Api, cursor: string | undefined): Promise<Page<Schemas["ArticleSummary"]>> {
    return api.get("/review/articles", { query: { cursor } });
}

export function getEditableArticle(api: Api, id: string): Promise<Schemas["EditableArticle"]> {
    return api.get("/review/articles/{id}", { path: { id } });
}

/** Updates the article `id`, or creates one without it. */
export function saveArticle(
    api: Api,
    id: string | undefined,
    body: Schemas["ArticleInput"],
): Promise<Schemas["EditableArticle"]> {
    return id ? api.put("/review/articles/{id}", { path: { id }, body }) : api.post("/review/articles", { body });
}

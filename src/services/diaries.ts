import type { Page, Schemas } from "@/types/api";
import type { Diary, DiaryFilter, DiarySummary } from "@/types/diary";
import type { Api } from "./api";

const MAX_PAGE_SIZE = 100;

export function listDiaries(api: Api, filter: DiaryFilter, cursor: string | undefined): Promise<Page<DiarySummary>> {
    return api.get("/diaries", { query: { ...filter, cursor } });
}

export function getDiary(api: Api, id: string): Promise<Diary> {
    return api.get("/diaries/{id}", { path: { id } });
}

export function listOwnDiaries(api: Api, cursor: string | undefined): Promise<Page<Diary>> {
    return api.get("/me/diaries", { query: { cursor } });
}

export async function listEligibleOrders(api: Api): Promise<Schemas["DiaryEligibleOrder"][]> {
    return (await api.get("/me/diary-orders", { query: { limit: MAX_PAGE_SIZE } })).items;
}

export function createDiary(api: Api, idempotencyKey: string, body: Schemas["DiaryInput"]): Promise<Diary> {
    return api.post("/diaries", { body, headers: { "Idempotency-Key": idempotencyKey } });
}

export function updateEntries(api: Api, id: string, entries: Schemas["DiaryEntryInput"][]): Promise<Diary> {
    return api.patch("/diaries/{id}", { path: { id }, body: { entries } });
}

export function deleteDiary(api: Api, id: string): Promise<void> {
    return api.delete("/diaries/{id}", { path: { id } });
}

export function deleteEntry(api: Api, diaryId: string, entryId: string): Promise<void> {
    return api.delete("/diaries/{id}/entries/{entryId}", { path: { id: diaryId, entryId } });
}

export function setLike(api: Api, id: string, isLiked: boolean): Promise<Schemas["DiaryLikeState"]> {
    return isLiked
        ? api.put("/diaries/{id}/like", { path: { id } })
        : api.delete("/diaries/{id}/like", { path: { id } });
}

export function listComments(api: Api, id: string, cursor: string | undefined): Promise<Page<Schemas["Comment"]>> {
    return api.get("/diaries/{id}/comments", { path: { id }, query: { cursor } });
}

export function createComment(api: Api, id: string, body: Schemas["CommentInput"]): Promise<Schemas["Comment"]> {
    return api.post("/diaries/{id}/comments", { path: { id }, body });
}

export function deleteComment(api: Api, id: string): Promise<void> {
    return api.delete("/comments/{id}", { path: { id } });
}

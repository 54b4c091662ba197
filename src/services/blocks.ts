import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export function listBlockedUsers(api: Api, cursor: string | undefined): Promise<Page<Schemas["PublicUser"]>> {
    return api.get("/me/blocks", { query: { cursor } });
}

export function blockUser(api: Api, id: string): Promise<void> {
    return api.put("/me/blocks/{id}", { path: { id } });
}

export function unblockUser(api: Api, id: string): Promise<void> {
    return api.delete("/me/blocks/{id}", { path: { id } });
}

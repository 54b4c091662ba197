import type { Page, Schemas } from "@/types/api";
import type { Api } from "./api";

export function listClaims(api: Api, cursor: string | undefined): Promise<Page<Schemas["ClaimDetail"]>> {
    return api.get("/claims", { query: { cursor } });
}

export function getClaim(api: Api, id: string): Promise<Schemas["ClaimDetail"]> {
    return api.get("/claims/{id}", { path: { id } });
}

export function createClaim(api: Api, body: Schemas["ClaimInput"]): Promise<Schemas["ClaimDetail"]> {
    return api.post("/claims", { body });
}

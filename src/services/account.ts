import type { Schemas, User } from "@/types/api";
import type { Api } from "./api";

export function requestSignInCode(api: Api, phone: string): Promise<void> {
    return api.post("/auth/codes", { body: { phone } });
}

export function createSession(api: Api, credentials: { phone: string; code: string }): Promise<Schemas["Session"]> {
    return api.post("/auth/sessions", { body: credentials });
}

export function deleteSession(api: Api, token: string): Promise<void> {
    return api.delete("/auth/sessions/current", { headers: { Authorization: `Bearer ${token}` } });
}

export function getAccount(api: Api): Promise<User> {
    return api.get("/me");
}

export function updateAccount(api: Api, changes: Schemas["UserChanges"]): Promise<User> {
    return api.patch("/me", { body: changes });
}

export function getProfileSummary(api: Api): Promise<Schemas["ProfileSummary"]> {
    return api.get("/me/summary");
}

export function exportAccount(api: Api): Promise<object> {
    return api.get("/me/export");
}

export function deleteAccount(api: Api): Promise<void> {
    return api.delete("/me");
}

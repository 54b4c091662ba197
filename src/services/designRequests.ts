import type { Page, Schemas } from "@/types/api";
import type { DesignRequest } from "@/types/consultations";
import type { Api } from "./api";

export function listDesignRequests(api: Api, cursor: string | undefined): Promise<Page<DesignRequest>> {
    return api.get("/design-requests", { query: { cursor } });
}

export function listDoctorDesignRequests(
    api: Api,
    state: DesignRequest["state"],
    cursor: string | undefined,
): Promise<Page<DesignRequest>> {
    return api.get("/doctor/design-requests", { query: { state, cursor } });
}

export function getDesignRequest(api: Api, id: string): Promise<DesignRequest> {
    return api.get("/design-requests/{id}", { path: { id } });
}

export function createDesignRequest(
    api: Api,
    body: Schemas["DesignRequestInput"],
    idempotencyKey: string,
): Promise<DesignRequest> {
    return api.post("/design-requests", { body, headers: { "Idempotency-Key": idempotencyKey } });
}

export function closeDesignRequest(api: Api, id: string): Promise<DesignRequest> {
    return api.post("/design-requests/{id}/close", { path: { id } });
}

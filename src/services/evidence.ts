import type { Schemas } from "@/types/api";
import type { Api } from "./api";

export function getPaidPrices(api: Api, id: string, cityCode: string): Promise<Schemas["PaidPrices"]> {
    return api.get("/treatments/{id}/paid-prices", { path: { id }, query: { cityCode } });
}

export function listRecoveryEntries(
    api: Api,
    id: string,
    query: { dayNumber: number; cursor?: string; limit?: number },
): Promise<Schemas["RecoveryPage"]> {
    return api.get("/treatments/{id}/recovery-entries", { path: { id }, query });
}

export function saveFeedback(api: Api, id: string, body: Schemas["FeedbackInput"]): Promise<Schemas["Order"]> {
    return api.post("/orders/{id}/feedback", { path: { id }, body });
}

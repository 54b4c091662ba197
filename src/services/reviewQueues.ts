import type { Page, Schemas } from "@/types/api";
import type { DecisionSubjectType } from "@/types/review";
import type { Api } from "./api";

export function getQueueSummary(api: Api): Promise<Schemas["QueueSummary"]> {
    return api.get("/review/queues");
}

export function listDecisions(
    api: Api,
    query: { subjectType?: DecisionSubjectType; cursor?: string },
): Promise<Page<Schemas["DecisionLogEntry"]>> {
    return api.get("/review/decisions", { query });
}

export function listDiaryQueue(api: Api, cursor: string | undefined): Promise<Page<Schemas["DiaryReview"]>> {
    return api.get("/review/diaries", { query: { cursor } });
}

export function getDiaryReview(api: Api, id: string): Promise<Schemas["DiaryReview"]> {
    return api.get("/review/diaries/{id}", { path: { id } });
}

export function decideDiary(api: Api, id: string, body: Schemas["DiaryDecision"]): Promise<Schemas["DiaryReview"]> {
    return api.post("/review/diaries/{id}/decision", { path: { id }, body });
}

export function listReportQueue(api: Api, cursor: string | undefined): Promise<Page<Schemas["Report"]>> {
    return api.get("/review/reports", { query: { cursor } });
}

export function getReport(api: Api, id: string): Promise<Schemas["Report"]> {
    return api.get("/review/reports/{id}", { path: { id } });
}

export function decideReport(api: Api, id: string, body: Schemas["ReportDecision"]): Promise<unknown> {
    return api.post("/review/reports/{id}/decision", { path: { id }, body });
}

export function listClaimQueue(api: Api, cursor: string | undefined): Promise<Page<Schemas["ClaimDetail"]>> {
    return api.get("/review/claims", { query: { cursor } });
}

/** Returns the claim's evidence. Idempotent: the first call moves a submitted claim to `reviewing`. */
export function openClaim(api: Api, id: string): Promise<Schemas["ClaimEvidence"]> {
    return api.post("/review/claims/{id}/open", { path: { id } });
}

export function decideClaim(api: Api, id: string, body: Schemas["Decision"]): Promise<Schemas["ClaimEvidence"]> {
    return api.post("/review/claims/{id}/decision", { path: { id }, body });
}

export function listFailedTransfers(api: Api, cursor: string | undefined): Promise<Page<Schemas["FailedTransfer"]>> {
    return api.get("/review/transfers", { query: { cursor } });
}

export function retryTransfer(api: Api, id: string): Promise<void> {
    return api.post("/review/transfers/{id}/retry", { path: { id } });
}

export function recordManualTransfer(api: Api, id: string, reference: string): Promise<void> {
    return api.post("/review/transfers/{id}/manual-payment", { path: { id }, body: { reference } });
}

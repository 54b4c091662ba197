import type { Page, Schemas } from "@/types/api";
import type { ProviderReference, ProviderType, ReviewProvider } from "@/types/review";
import type { Api } from "./api";

export function listVerificationQueue(api: Api, cursor: string | undefined): Promise<Page<ReviewProvider>> {
    return api.get("/review/verifications", { query: { cursor } });
}

export function searchProviders(
    api: Api,
    query: { query: string; type?: ProviderType; cursor?: string },
    signal: AbortSignal,
): Promise<Page<ReviewProvider>> {
    return api.get("/review/providers", { query, signal });
}

export function getReviewProvider(api: Api, { type, id }: ProviderReference): Promise<ReviewProvider> {
    return api.get(`/review/${type}s/{id}`, { path: { id } });
}

export function getRevocationPreview(api: Api, { type, id }: ProviderReference): Promise<Schemas["WithdrawalPreview"]> {
    return api.get(`/review/${type}s/{id}/revocation-preview`, { path: { id } });
}

/** Decides the provider's verification. The server refuses if `provider` is no longer its current state. */
export function decideProvider(
    api: Api,
    provider: ReviewProvider,
    decision: Schemas["Decision"],
): Promise<ReviewProvider> {
    const { type, id, verification, submittedAt } = provider;
    const body = { ...decision, expectedVerification: verification, expectedSubmittedAt: submittedAt };
    return api.post(`/review/${type}s/{id}/decision`, { path: { id }, body });
}

export function decideIdentityChange(
    api: Api,
    { id, submittedAt }: ReviewProvider,
    decision: Schemas["Decision"],
): Promise<ReviewProvider> {
    const body = { ...decision, expectedSubmittedAt: submittedAt };
    return api.post("/review/doctors/{id}/identity-change/decision", { path: { id }, body });
}

export function setClinicCurated(api: Api, id: string, curated: boolean): Promise<ReviewProvider> {
    return api.put("/review/clinics/{id}/curation", { path: { id }, body: { curated } });
}

export function listEditableTreatments(
    api: Api,
    cursor: string | undefined,
): Promise<Page<Schemas["EditableTreatment"]>> {
    return api.get("/review/treatments", { query: { cursor } });
}

export function getEditableTreatment(api: Api, id: string): Promise<Schemas["EditableTreatment"]> {
    return api.get("/review/treatments/{id}", { path: { id } });
}

/** Creates a treatment when `id` is undefined. */
export function saveTreatment(
    api: Api,
    id: string | undefined,
    body: Schemas["TreatmentInput"],
): Promise<Schemas["EditableTreatment"]> {
    return id ? api.patch("/review/treatments/{id}", { path: { id }, body }) : api.post("/review/treatments", { body });
}

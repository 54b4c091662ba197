import type { Schemas } from "@/types/api";
import { FACE_CONSENT_VERSION, type FaceAnalysis } from "@/types/face";
import type { Api } from "./api";
import { listAllPages } from "./pagination";

export function createAnalysis(api: Api, photoKey: string, signal: AbortSignal): Promise<FaceAnalysis> {
    return api.post("/face-analyses", { body: { photoKey, consentVersion: FACE_CONSENT_VERSION }, signal });
}

export function getAnalysis(api: Api, id: string): Promise<FaceAnalysis> {
    return api.get("/face-analyses/{id}", { path: { id } });
}

export function listAllSavedAnalyses(api: Api, signal: AbortSignal): Promise<FaceAnalysis[]> {
    return listAllPages((cursor) => api.get("/face-analyses", { query: { cursor, limit: 100 }, signal }));
}

export function saveAnalysis(api: Api, id: string): Promise<FaceAnalysis> {
    return api.post("/face-analyses/{id}/save", { path: { id } });
}

export function deleteAnalysis(api: Api, id: string): Promise<void> {
    return api.delete("/face-analyses/{id}", { path: { id } });
}

export function getFaceConsent(api: Api): Promise<Schemas["FaceConsent"]> {
    return api.get("/me/face-consent");
}

export function withdrawFaceConsent(api: Api): Promise<void> {
    return api.delete("/me/face-consent");
}

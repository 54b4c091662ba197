import type { Schemas } from "./api";

/** `photoUri` is the phone's copy of the photo of a saved analysis. */
export type FaceAnalysis = Schemas["FaceAnalysis"] & { photoUri?: string };

export type FeatureScore = FaceAnalysis["scores"][number];

/** The version of the notice in `face:consent`. The server accepts only its current version. */
export const FACE_CONSENT_VERSION = 1;

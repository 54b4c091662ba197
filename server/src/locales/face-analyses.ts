import type { ErrorDefinitions } from "./definitions";

export const faceAnalysisErrors = {} satisfies ErrorDefinitions;

import type { Feature } from "../feature";

export const claimFeature: Feature = { screens: {} };

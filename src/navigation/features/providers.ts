import type { Feature } from "../feature";

export const providerFeature: Feature = { screens: {} };

import type { Feature } from "../feature";

export const consultationFeature: Feature = { screens: {} };

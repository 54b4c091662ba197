import type { Feature } from "../feature";

export const catalogFeature: Feature = { screens: {} };

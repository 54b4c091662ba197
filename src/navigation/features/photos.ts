import type { Feature } from "../feature";

export const photoFeature: Feature = { screens: {} };

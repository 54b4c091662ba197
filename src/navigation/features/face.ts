import type { Feature } from "../feature";

export const faceFeature: Feature = { screens: {} };

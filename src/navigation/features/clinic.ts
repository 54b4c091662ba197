import type { Feature } from "../feature";

export const clinicFeature: Feature = { screens: {} };

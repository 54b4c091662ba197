import type { consultations as english } from "../en/consultations";

export const consultations: typeof english = {};

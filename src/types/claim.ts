import type { Schemas } from "./api";

export type ClaimType = Schemas["Claim"]["type"];

export const TREATMENT_REASONS = [
    "poor_result",
    "complication",
    "overcharge",
    "different_doctor",
    "service",
    "other",
] as const;

export const APPOINTMENT_REASONS = ["cannot_attend", "illness", "changed_mind", "clinic_problem", "other"] as const;

export type ClaimReason = (typeof TREATMENT_REASONS)[number] | (typeof APPOINTMENT_REASONS)[number];

/** The API accepts any text as a reason; this app sends one of these codes. */
export function isClaimReason(reason: string): reason is ClaimReason {
    return [...TREATMENT_REASONS, ...APPOINTMENT_REASONS].some((code) => code === reason);
}

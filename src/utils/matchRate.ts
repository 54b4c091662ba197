import type { ClinicOverview } from "@/types/catalog";

const LOW_MATCH_RATIO = 0.8;

/** True when a published match rate is low enough to be shown as a warning. */
export function isMatchRateLow(rate: ClinicOverview["priceMatchRate"]): boolean {
    return rate !== null && rate.matchCount / rate.sampleCount < LOW_MATCH_RATIO;
}

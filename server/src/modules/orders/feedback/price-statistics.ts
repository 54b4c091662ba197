import { MIN_SAMPLE_COUNT } from "@/modules/catalog/clinic-summary";
import type { PaidPrices } from "./schemas";

const MIN_BIN_COUNT = 5;
const MAX_BIN_COUNT = 16;
/** Bin widths are multiples of ¥50. */
const BIN_WIDTH_STEP_FEN = 5000;

/** Interpolates linearly between the two nearest ranks, like PostgreSQL's percentile_cont, and rounds to a fen. */
function computeQuantile(sortedPrices: number[], fraction: number): number {
    const rank = (sortedPrices.length - 1) * fraction;
    const lowerPrice = sortedPrices[Math.floor(rank)] ?? 0;
    const upperPrice = sortedPrices[Math.ceil(rank)] ?? 0;
    return Math.round(lowerPrice + (upperPrice - lowerPrice) * (rank % 1));
}

function buildHistogram(prices: number[]): PaidPrices["histogram"] {
    const [minPrice, maxPrice] = [Math.min(...prices), Math.max(...prices)];
    const targetBinCount = Math.min(MAX_BIN_COUNT, Math.max(MIN_BIN_COUNT, Math.round(2 * Math.sqrt(prices.length))));
    const stepCount = Math.max(1, Math.ceil((maxPrice - minPrice) / targetBinCount / BIN_WIDTH_STEP_FEN));
    const binWidth = stepCount * BIN_WIDTH_STEP_FEN;
    const origin = minPrice - (minPrice % BIN_WIDTH_STEP_FEN);
    return Array.from({ length: Math.floor((maxPrice - origin) / binWidth) + 1 }, (_bin, index) => {
        const from = origin + index * binWidth;
        const to = from + binWidth;
        return { from, to, count: prices.filter((price) => price >= from && price < to).length };
    });
}

/** Summarizes `prices` (fen). Below `MIN_SAMPLE_COUNT` only the count is disclosed. */
export function summarizePaidPrices(prices: number[]): PaidPrices {
    const counts = { sampleCount: prices.length, minSampleCount: MIN_SAMPLE_COUNT };
    if (prices.length < MIN_SAMPLE_COUNT) {
        return { ...counts, median: null, lowerQuartile: null, upperQuartile: null, histogram: [] };
    }
    const sortedPrices = prices.toSorted((left, right) => left - right);
    return {
        ...counts,
        median: computeQuantile(sortedPrices, 0.5),
        lowerQuartile: computeQuantile(sortedPrices, 0.25),
        upperQuartile: computeQuantile(sortedPrices, 0.75),
        histogram: buildHistogram(sortedPrices),
    };
}

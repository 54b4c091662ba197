/** Upper bound of any amount, in fen (¥1,000,000). */
export const MAX_AMOUNT_FEN = 100_000_000;

/** Formats `fen` as yuan, with decimals only when they are not zero: ¥6,800 or ¥6,800.50. */
export function formatYuan(fen: number): string {
    const fractionDigits = fen % 100 === 0 ? 0 : 2;
    return `¥${(fen / 100).toLocaleString("en-US", { minimumFractionDigits: fractionDigits })}`;
}

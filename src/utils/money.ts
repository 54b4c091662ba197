/** Formats `fen` as yuan, with decimals only when they are not zero: ¥6,800 or ¥6,800.50. */
export function formatYuan(fen: number): string {
    const [yuan = "0", fraction] = (Math.abs(fen) / 100).toFixed(2).split(".");
    return `${fen < 0 ? "−" : ""}¥${yuan.replace(/\B(?=(\d{3})+$)/g, ",")}${fraction === "00" ? "" : `.${fraction}`}`;
}

export function formatYuanRange(minimumFen: number, maximumFen: number): string {
    if (minimumFen === maximumFen) return formatYuan(minimumFen);
    return `${formatYuan(minimumFen)}–${formatYuan(maximumFen).slice(1)}`;
}

/** Formats `fen` as the text of an amount input. */
export function formatYuanInput(fen: number): string {
    return String(fen / 100);
}

/** Parses yuan as people type it ("6,800", "¥6800.5", "６８００元") into fen. Returns undefined for anything else. */
export function parseYuan(input: string): number | undefined {
    const text = input.normalize("NFKC").replace(/\s/g, "").replace("。", ".");
    const match = /^(?:¥|RMB|CNY)?(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d{0,2}))?(?:元|块)?$/i.exec(text);
    if (!match) return undefined;
    const [, yuan = "", fraction = ""] = match;
    return Number(yuan.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0"));
}

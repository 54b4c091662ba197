const REDEEM_CODE_PATTERN = /^[A-Z0-9]{8}$/;

/** Returns the code in a typed or scanned `text`, ignoring case, width, spaces and dashes. */
export function parseRedeemCode(text: string): string | undefined {
    const code = text.normalize("NFKC").replace(/[\s-]/g, "").toUpperCase();
    return REDEEM_CODE_PATTERN.test(code) ? code : undefined;
}

/** Soft hyphens, zero-width spaces and direction controls. Joiners and variation selectors are part of emoji, and stay. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const BLANK_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
const CODE_SEPARATOR_PATTERN = /[\s\p{Dash}\p{Default_Ignorable_Code_Point}]/gu;

/** Trims free text and removes the invisible characters that pasting adds. Text with nothing visible becomes empty. */
export function normalizeText(text: string): string {
    return BLANK_PATTERN.test(text) ? "" : text.replace(INVISIBLE_PATTERN, "").trim();
}

/** Converts a typed or pasted code or number to half-width upper case, without spaces, dashes or invisible characters. */
export function normalizeCode(code: string): string {
    return code.normalize("NFKC").replace(CODE_SEPARATOR_PATTERN, "").toUpperCase();
}

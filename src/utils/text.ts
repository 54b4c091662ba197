/** Soft hyphens, zero-width spaces and direction marks, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Returns `text` as the server stores it: without invisible characters, and trimmed. */
export function normalizeText(text: string): string {
    return text.replace(INVISIBLE_CHARACTERS, "").trim();
}

/** Counts the Unicode code points of the normalized `text`, as the server does. */
export function countCharacters(text: string): number {
    return [...normalizeText(text)].length;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(" · ");
}

/** Returns the space that follows `sentence`. Full-width punctuation includes its own. */
export function getSentenceGap(sentence: string): string {
    return /[。：！？]$/.test(sentence) ? "" : " ";
}

/** Replaces each space with a no-break space, so that a name or a date wraps as one word. */
export function preventLineBreaks(text: string): string {
    return text.replaceAll(" ", "\u00A0");
}

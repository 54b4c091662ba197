/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
    return [...text.trim()].length;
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

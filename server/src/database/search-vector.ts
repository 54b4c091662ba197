import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { pinyin } from "pinyin-pro";

// PostgreSQL's parsers do not segment Chinese, so tokens are built here and stored as tsvector and tsquery literals.

/** A run of Han characters, or a word in any other script. Every other character separates tokens. */
const SEGMENT_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu;
const HAN_PATTERN = /^\p{Script=Han}/u;

/** Distinguishes the second copy of a name token. No segment contains this character. */
const NAME_MARKER = "^";
const MAX_WORD_LENGTH = 32;
const MAX_QUERY_TOKEN_COUNT = 24;
/** Keeps a vector below PostgreSQL's limit of 1 MB. */
const MAX_TEXT_LENGTH = 60_000;

type OptionalText = string | null | undefined;

export interface SearchDocument {
    /** Titles of the record. They are also indexed by pinyin, and a match on them ranks first. */
    names?: OptionalText[];
    /** Short related terms, such as treatment aliases. They are also indexed by pinyin. */
    keywords?: OptionalText[];
    /** Free text. */
    texts?: OptionalText[];
}

/** tsquery literals for one user query. */
export interface SearchQuery {
    anyField: string;
    nameOnly: string;
}

function splitSegments(texts: OptionalText[]): string[] {
    const normalizedText = texts.join(" ").normalize("NFKC").toLowerCase().slice(0, MAX_TEXT_LENGTH);
    return normalizedText.match(SEGMENT_PATTERN) ?? [];
}

function truncateWord(word: string): string {
    return [...word].slice(0, MAX_WORD_LENGTH).join("");
}

function listBigrams(characters: string[]): string[] {
    return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

function listTextTokens(segment: string): string[] {
    if (!HAN_PATTERN.test(segment)) return [truncateWord(segment)];
    const characters = [...segment];
    return [...characters, ...listBigrams(characters)];
}

/** Returns the pinyin from each character to the end of `segment`, so that a prefix query matches any substring. */
function listPinyinTokens(segment: string): string[] {
    if (!HAN_PATTERN.test(segment)) return [];
    const syllables = pinyin(segment, { type: "array", toneType: "none", v: true });
    return syllables.map((_syllable, index) => truncateWord(syllables.slice(index).join("")));
}

function listTermTokens(terms: OptionalText[]): string[] {
    return splitSegments(terms).flatMap((segment) => [...listTextTokens(segment), ...listPinyinTokens(segment)]);
}

/** Returns the value of a `searchVector` column: Han unigrams and bigrams, words, and pinyin. */
export function createSearchVector({ names = [], keywords = [], texts = [] }: SearchDocument): string {
    const nameTokens = listTermTokens(names);
    const tokens = new Set([
        ...nameTokens,
        ...nameTokens.map((token) => `${NAME_MARKER}${token}`),
        ...listTermTokens(keywords),
        ...splitSegments(texts).flatMap(listTextTokens),
    ]);
    return [...tokens].map((token) => `'${token}'`).join(" ");
}

function listQueryTokens(segment: string): string[] {
    if (!HAN_PATTERN.test(segment)) return [truncateWord(segment)];
    const characters = [...segment];
    return characters.length === 1 ? characters : listBigrams(characters);
}

/** Requires every token of `text`, in any order; words match as prefixes. Returns undefined if `text` has no token. */
export function createSearchQuery(text: string): SearchQuery | undefined {
    const tokens = [...new Set(splitSegments([text]).flatMap(listQueryTokens))].slice(0, MAX_QUERY_TOKEN_COUNT);
    if (tokens.length === 0) return undefined;
    const joinTokens = (marker: string): string =>
        tokens.map((token) => `'${marker}${token}'${HAN_PATTERN.test(token) ? "" : ":*"}`).join(" & ");
    return { anyField: joinTokens(""), nameOnly: joinTokens(NAME_MARKER) };
}

/** Condition that `vector` matches `query`, which is a field of `SearchQuery` or a placeholder for one. */
export function matchSearchVector(vector: SQLWrapper, query: string | SQLWrapper): SQL<boolean> {
    return sql<boolean>`(${vector} @@ ${query}::tsquery)`;
}

export const CATEGORIES = ["eye", "nose", "skin", "injectable", "body", "other"] as const;

export type Category = (typeof CATEGORIES)[number];

/** Returns undefined when `value`, such as a deep link's parameter, names no category. */
export function parseCategory(value: string): Category | undefined {
    return CATEGORIES.find((category) => category === value);
}

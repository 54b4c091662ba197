export const CATEGORIES = ["eye", "nose", "skin", "injectable", "body", "other"] as const;

export type Category = (typeof CATEGORIES)[number];

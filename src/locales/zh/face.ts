import type { face as english } from "../en/face";

export const face: typeof english = {};

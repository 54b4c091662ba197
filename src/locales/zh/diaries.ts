import type { diaries as english } from "../en/diaries";

export const diaries: typeof english = {};

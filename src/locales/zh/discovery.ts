import type { discovery as english } from "../en/discovery";

export const discovery: typeof english = {};

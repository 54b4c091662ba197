import type { clinic as english } from "../en/clinic";

export const clinic: typeof english = {};

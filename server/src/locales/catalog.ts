import type { ErrorDefinitions } from "./definitions";

export const catalogErrors = {} satisfies ErrorDefinitions;

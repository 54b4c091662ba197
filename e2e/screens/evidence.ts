import type { ScreenCase } from "../support/screens";

export const evidenceScreens: ScreenCase[] = [];

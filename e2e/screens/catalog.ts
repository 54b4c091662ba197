import type { ScreenCase } from "../support/screens";

export const catalogScreens: ScreenCase[] = [];

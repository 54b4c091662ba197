import type { ScreenCase } from "../support/screens";

export const providerScreens: ScreenCase[] = [];

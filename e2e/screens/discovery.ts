import type { ScreenCase } from "../support/screens";

export const discoveryScreens: ScreenCase[] = [];

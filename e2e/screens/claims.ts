import type { ScreenCase } from "../support/screens";

export const claimScreens: ScreenCase[] = [];

import type { ScreenCase } from "../support/screens";

export const consultationScreens: ScreenCase[] = [];

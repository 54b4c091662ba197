import type { ScreenCase } from "../support/screens";

export const reviewScreens: ScreenCase[] = [];

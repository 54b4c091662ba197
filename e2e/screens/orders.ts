import type { ScreenCase } from "../support/screens";

export const orderScreens: ScreenCase[] = [];

import type { ScreenCase } from "../support/screens";

export const photoScreens: ScreenCase[] = [];

import type { ScreenCase } from "../support/screens";

export const diaryScreens: ScreenCase[] = [];

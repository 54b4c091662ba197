import type { ScreenCase } from "../support/screens";

export const faceScreens: ScreenCase[] = [];

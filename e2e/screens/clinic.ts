import type { ScreenCase } from "../support/screens";

export const clinicScreens: ScreenCase[] = [];

import type { ScreenCase } from "../support/screens";

export const accountScreens: ScreenCase[] = [
    { name: "sign-in", path: "/sign-in" },
    { name: "profile-signed-out", path: "/profile" },
];

import { createPhoneNumber } from "../support/api";
import type { ScreenCase } from "../support/screens";

export const accountScreens: ScreenCase[] = [
    { name: "sign-in", path: "/sign-in" },
    {
        name: "sign-in-code",
        path: "/sign-in",
        async prepare(page, text) {
            await page.getByLabel(text("Mobile number", "手机号")).fill(createPhoneNumber());
            await page.getByRole("button", { name: text("Send code", "获取验证码") }).click();
            await page.getByRole("textbox", { name: text("Sign-in code", "验证码") }).fill("4827");
        },
    },
    { name: "profile", login: "consumer", path: "/profile" },
    { name: "profile-clinic", login: "clinic", path: "/profile" },
    { name: "profile-signed-out", path: "/profile" },
    { name: "edit-account", login: "consumer", path: "/account" },
    { name: "delete-account", login: "consumer", path: "/account/deletion" },
    { name: "notifications", login: "consumer", path: "/notifications" },
    { name: "notifications-empty", login: "new", path: "/notifications" },
    { name: "notifications-signed-out", path: "/notifications" },
    { name: "blocked-users-empty", login: "new", path: "/blocked-users" },
    { name: "language", path: "/language" },
    { name: "privacy", login: "consumer", path: "/privacy" },
    { name: "about", path: "/about" },
];

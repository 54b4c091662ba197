import { createPhoneNumber } from "../support/api";
import type { ScreenCase } from "../support/screens";

export const accountScreens: ScreenCase[] = [
    { name: "sign-in", skipsStates: true, isMain: true, path: "/sign-in" },
    {
        name: "sign-in-code",
        path: "/sign-in",
        async prepare(page, text) {
            await page.getByLabel(text("Mobile number", "手机号")).fill(createPhoneNumber());
            await page.getByRole("button", { name: text("Send code", "获取验证码") }).click();
            await page.getByRole("textbox", { name: text("Sign-in code", "验证码") }).fill("4827");
        },
    },
    { name: "profile", isMain: true, login: "consumer", path: "/profile" },
    { name: "profile-clinic", skipsStates: true, login: "clinic", path: "/profile" },
    { name: "profile-signed-out", skipsStates: true, path: "/profile" },
    { name: "edit-account", skipsStates: true, login: "consumer", path: "/account" },
    { name: "delete-account", login: "consumer", path: "/account/deletion" },
    { name: "notifications", isMain: true, login: "consumer", path: "/notifications" },
    { name: "notifications-empty", login: "new", path: "/notifications" },
    { name: "notifications-signed-out", skipsStates: true, path: "/notifications" },
    {
        name: "blocked-users",
        login: "new",
        async path({ api, account }) {
            const { session } = await api.createConsumer("Lucky Deals");
            await account.put(`/me/blocks/${session.user.id}`);
            return "/blocked-users";
        },
    },
    { name: "blocked-users-empty", login: "new", path: "/blocked-users" },
    { name: "language", skipsStates: true, path: "/language" },
    { name: "privacy", skipsStates: true, login: "consumer", path: "/privacy" },
    { name: "about", skipsStates: true, path: "/about" },
];

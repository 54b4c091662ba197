import type { Page } from "@playwright/test";
import { createPhoneNumber } from "../support/api";
import type { ScreenCase, SelectText } from "../support/screens";

async function enterCode(page: Page, text: SelectText, code: string) {
    await page.getByLabel(text("Mobile number", "手机号")).fill(createPhoneNumber());
    await page.getByRole("button", { name: text("Send code", "获取验证码") }).click();
    await page.getByRole("textbox", { name: text("Sign-in code", "验证码") }).fill(code);
}

export const accountScreens: ScreenCase[] = [
    { name: "sign-in", skipsStates: true, isMain: true, path: "/sign-in" },
    {
        name: "sign-in-code",
        path: "/sign-in",
        prepare: (page, text) => enterCode(page, text, "4827"),
    },
    {
        name: "sign-in-wrong-code",
        path: "/sign-in",
        async prepare(page, text) {
            await enterCode(page, text, "000000");
            await page.getByRole("alert").waitFor();
        },
    },
    { name: "profile", isMain: true, login: "consumer", path: "/profile" },
    { name: "profile-clinic", skipsStates: true, login: "clinic", path: "/profile" },
    { name: "profile-doctor", skipsStates: true, login: "doctor", path: "/profile" },
    { name: "profile-reviewer", skipsStates: true, login: "reviewer", path: "/profile" },
    { name: "profile-new", login: "new", path: "/profile" },
    { name: "profile-signed-out", skipsStates: true, path: "/profile" },
    { name: "edit-account", skipsStates: true, login: "consumer", path: "/account" },
    { name: "delete-account", skipsStates: true, login: "consumer", path: "/account/deletion" },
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
    { name: "blocked-users-empty", login: "consumer", path: "/blocked-users" },
    { name: "language", skipsStates: true, path: "/language" },
    { name: "privacy", skipsStates: true, login: "consumer", path: "/privacy" },
    { name: "about", skipsStates: true, path: "/about" },
];

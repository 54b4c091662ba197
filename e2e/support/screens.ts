import type { Page } from "@playwright/test";
import { createPhoneNumber, type Account, type Api, type TestLogin } from "./api";
import { expect } from "./fixtures";
import { hasPendingPhotoRequests } from "./photoRequests";

/** Selects the label in the current language. */
export type SelectText = (english: string, chinese: string) => string;

/** A screen, or one state of it, that `npm run screenshots` captures. */
export interface ScreenCase {
    name: string;
    /** A main screen, which the end-to-end tests also scan for accessibility. */
    isMain?: boolean;
    /** Omits the loading, error and offline pictures: the screen loads nothing, or another case captures them. */
    skipsStates?: boolean;
    /** A test login, "new" for a consumer without data, or "withoutBirthDate" for one who only signed in. Omit for a guest. */
    login?: TestLogin | "new" | "withoutBirthDate";
    path: string | ((context: { api: Api; account: Account }) => Promise<string>);
    /** Returns the contents of the phone's storage, by key. */
    getStoredItems?: (api: Api) => Promise<Record<string, unknown>>;
    /** Reaches the state through the UI. */
    prepare?: (page: Page, text: SelectText) => Promise<void>;
}

function signInAs(login: NonNullable<ScreenCase["login"]>, api: Api) {
    if (login === "new") return api.createConsumer();
    if (login === "withoutBirthDate") return api.signInByPhone(createPhoneNumber());
    return api.signIn(login);
}

export async function resolveScreenCase({ login, path, getStoredItems }: ScreenCase, api: Api) {
    const account = login && (await signInAs(login, api));
    return {
        account,
        storedItems: await getStoredItems?.(api),
        path: typeof path === "string" ? path : await path({ api, account: account as Account }),
    };
}

/** Waits until the app has rendered, no skeleton or spinner remains, images have loaded and nothing moves. */
export async function waitUntilSettled(page: Page) {
    await expect(page.getByRole("main").first()).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    let previousMarkup = "";
    await expect
        .poll(
            async () => {
                const markup = await page.evaluate(() => {
                    const isLoading = [...document.images].some((image) => image.loading !== "lazy" && !image.complete);
                    return isLoading ? "" : document.body.innerHTML;
                });
                const isStable = markup !== "" && markup === previousMarkup && !hasPendingPhotoRequests(page);
                previousMarkup = markup;
                return isStable;
            },
            { intervals: [300] },
        )
        .toBe(true);
}

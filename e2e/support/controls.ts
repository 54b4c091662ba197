import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name });
}

/** A string `name` must equal the whole accessible name. */
export function clickButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name, exact: true }).click();
}

export function clickTab(page: Page, name: string | RegExp) {
    return page.getByRole("tab", { name }).click();
}

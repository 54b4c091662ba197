import type { Page } from "@playwright/test";
import { expect, setApiReachable, test } from "./support/fixtures";
import { waitUntilSettled } from "./support/screens";

async function browseToClinicAndTreatment(page: Page) {
    await page.getByRole("button", { name: "See all: Curated clinics" }).click();
    await page
        .getByRole("button", { name: /^Wutong Medical/ })
        .last()
        .click();
    await expect(page.getByText("216 Qixia Lane, Xuhui")).toBeVisible();
    await expect(page.getByRole("button", { name: /Glycolic peel/ })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Back" }).click();

    await page.getByRole("button", { name: "Eyes", exact: true }).click();
    await page.getByRole("button", { name: /^Double eyelid surgery Creates/ }).click();
    await expect(page.getByText(/Swelling, bruising, uneven creases/)).toBeVisible();
    await expect(page.getByRole("radio", { name: /Lanting Aesthetic Clinic/ })).toBeVisible();
}

test("visited lists and details stay readable offline after a restart", async ({ api, openApp }) => {
    const page = await openApp("/");
    await browseToClinicAndTreatment(page);
    await waitUntilSettled(page);

    await setApiReachable(page, api, false);
    await page.goto("/");

    await expect(page.getByText("You’re offline")).toBeVisible();
    await browseToClinicAndTreatment(page);
});

import { expect, test } from "./support/fixtures";

const RISK_WARNING = /Cosmetic surgery carries risk\. Decide with care and consult a doctor/;

test.use({ hasDemoData: false });

test("acceptance check 1: a fresh install shows only public content under a risk banner that cannot be dismissed", async ({
    openApp,
}) => {
    const page = await openApp("/");
    const riskBanner = page.getByText(RISK_WARNING);

    await expect(page.getByRole("button", { name: /Double eyelid surgery/ })).toBeVisible();
    await expect(page.getByRole("heading", { name: "No curated clinics in Shanghai yet" })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Patient diaries" })).toBeHidden();

    await expect(riskBanner.locator("..").getByRole("button")).toHaveCount(0);
    await riskBanner.click();
    await page.getByRole("button", { name: "Change city", exact: true }).scrollIntoViewIfNeeded();
    await expect(riskBanner).toBeInViewport({ ratio: 1 });

    await page.getByRole("tab", { name: "Orders" }).click();
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

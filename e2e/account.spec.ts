import { expect, test } from "./support/fixtures";

test("deleting the account signs the phone out and ends the session", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const page = await openApp("/profile", { account });

    await page.getByRole("button", { name: "Delete account" }).click();
    await page.getByRole("checkbox").click();
    await page.getByRole("button", { name: "Delete my account" }).click();
    await page.getByRole("tab", { name: "Profile" }).click();

    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
    await expect(account.get("/me")).rejects.toThrow("account_deleted");
});

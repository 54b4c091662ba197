import { createPhoneNumber } from "./support/api";
import { expect, test } from "./support/fixtures";

test("a guest signs in by code and resumes on the screen that asked", async ({ api, openApp }) => {
    const phone = createPhoneNumber();
    const page = await openApp("/notifications");

    await page.getByRole("button", { name: "Sign in" }).click();
    await page.getByLabel("Mobile number").fill(phone);
    await page.getByRole("button", { name: "Send code" }).click();
    await expect(page.getByText("Enter your code")).toBeVisible();
    await page.getByLabel("Sign-in code").fill((await api.get(`/dev/sms?phone=${phone}`)).code);

    await expect(page.getByText("Nothing new")).toBeVisible();
});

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

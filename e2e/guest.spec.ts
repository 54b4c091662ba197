import type { Page } from "@playwright/test";
import { createPhoneNumber, getArtworkPath, type Api } from "./support/api";
import { clickButton, clickTab, getButton } from "./support/controls";
import { PORTRAIT_FILE_NAME } from "./support/faceAnalyses";
import { expect, test } from "./support/fixtures";
import { REDEEM_CODE_PATTERN } from "./support/orders";
import { waitForSheet } from "./support/sheets";

/** Completes the open sign-in screen with a new phone number. */
async function signInByCode(page: Page, api: Api) {
    const phone = createPhoneNumber();
    await page.getByLabel("Mobile number").fill(phone);
    await clickButton(page, "Send code");
    await expect(page.getByText("Enter your code")).toBeVisible();
    await page.getByLabel("Sign-in code").fill((await api.get(`/dev/sms?phone=${phone}`)).code);
}

test("a guest goes from Home to a paid order, signing in on the way", async ({ api, openApp }) => {
    const page = await openApp("/");
    await clickButton(page, /^Double eyelid surgery from/);
    await clickButton(page, "Buy");
    await signInByCode(page, api);

    await clickButton(page, /^Pay /);
    await waitForSheet(page);
    await page.getByLabel("Your date of birth").fill("1995-06-15");
    await clickButton(page, "Save date of birth");
    await expect(page.getByRole("dialog")).toBeHidden();
    await page.getByRole("checkbox").click();
    await clickButton(page, /^Pay /);
    await expect(page.getByText(REDEEM_CODE_PATTERN)).toBeVisible();

    await clickButton(page, "Back");
    await clickButton(page, "Back");
    await clickTab(page, "Orders");
    await expect(getButton(page, /Double eyelid.*Paid/)).toBeVisible();
});

test("a guest who consults a clinic's doctor signs in and reaches the chat", async ({ api, openApp }) => {
    const [clinic] = (await api.get("/clinics?cityCode=310000")).items;
    const page = await openApp(`/clinics/${clinic.id}`);
    await clickButton(page, "Consult");
    await waitForSheet(page);
    await page.getByRole("dialog").getByRole("button", { name: /Dr\. / }).first().click();

    await signInByCode(page, api);

    await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
});

test("a guest's favourite is saved after signing in", async ({ api, openApp }) => {
    const [treatment] = (await api.get("/treatments")).items;
    const page = await openApp(`/treatments/${treatment.id}`);
    await clickButton(page, "Add to favourites");

    await signInByCode(page, api);

    await expect(getButton(page, "Remove from favourites")).toBeVisible();
    await clickButton(page, "Back");
    await clickTab(page, "Profile");
    await clickButton(page, /^Favourites/);
    await expect(getButton(page, `Remove ${treatment.name} from favourites`)).toBeVisible();
});

test("a guest's face analysis continues after signing in", async ({ api, openApp }) => {
    const page = await openApp("/face-analysis");
    await page.getByRole("checkbox", { name: /I agree/ }).click();
    await clickButton(page, "Library");

    const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), signInByCode(page, api)]);
    await fileChooser.setFiles(getArtworkPath(PORTRAIT_FILE_NAME));

    await expect(page.getByText("Your beauty type", { exact: true })).toBeVisible();
});

test("a link to a screen that needs an account shows it after signing in", async ({ api, openApp }) => {
    const page = await openApp("/notifications");
    await clickButton(page, "Sign in");

    await signInByCode(page, api);

    await expect(page.getByText("Nothing new")).toBeVisible();
});

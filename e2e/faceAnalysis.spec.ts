import type { Page } from "@playwright/test";
import { getArtworkPath } from "./support/api";
import { createFaceAnalysis, createTwoFacePhoto, PORTRAIT_FILE_NAME } from "./support/faceAnalyses";
import { getButton } from "./support/controls";
import { expect, setApiReachable, test } from "./support/fixtures";
import { pickFromLibrary } from "./support/photoLibrary";

async function agreeAndPick(page: Page, files: Parameters<typeof pickFromLibrary>[1]) {
    await page.getByRole("checkbox", { name: /I agree/ }).click();
    await pickFromLibrary(getButton(page, "Library"), files);
}

test("acceptance check 7: a photo with two faces shows the single-face error and saves nothing", async ({
    api,
    openApp,
}) => {
    const page = await openApp("/face-analysis", { account: await api.createConsumer() });

    await agreeAndPick(page, await createTwoFacePhoto(page));

    await expect(page.getByRole("alert")).toHaveText("Please use a photo with one face.");
    await getButton(page, "Saved analyses").click();
    await expect(page.getByText("No saved analyses")).toBeVisible();
});

test("acceptance check 8: a saved analysis appears under Profile until it is deleted", async ({ api, openApp }) => {
    const page = await openApp("/face-analysis", { account: await api.createConsumer() });
    await agreeAndPick(page, getArtworkPath(PORTRAIT_FILE_NAME));
    await expect(page.getByText("Your beauty type", { exact: true })).toBeVisible();
    await expect(page.getByText("Sample result.")).toBeHidden();

    await getButton(page, /^Save$/).click();
    await expect(page.getByText(/^Saved · /)).toBeVisible();
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "Profile" }).click();
    await getButton(page, "Saved analyses").click();
    await getButton(page, /Upswept eyes|Soft eye line/).click();
    await getButton(page, "Delete analysis").click();

    await expect(page.getByText("No saved analyses")).toBeVisible();
});

test("a saved analysis and its photo are readable offline after a restart", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    await createFaceAnalysis(account, { saved: true });
    const page = await openApp("/face-analyses", { account });
    await getButton(page, /Upswept eyes|Soft eye line/).waitFor();

    await setApiReachable(page, api, false);
    await page.reload();
    await getButton(page, /Upswept eyes|Soft eye line/).click();

    await expect(getButton(page, "View the photo").locator("img")).toHaveJSProperty("naturalWidth", 1080);
});

test("a camera photo is uploaded and analysed", async ({ api, openApp }) => {
    const page = await openApp("/face-analysis", { account: await api.createConsumer() });
    await page.context().grantPermissions(["camera"]);
    await page.getByRole("checkbox", { name: /I agree/ }).click();

    await getButton(page, "Take a photo").click();
    await page.waitForFunction(() => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
    await getButton(page, "Take photo").click();

    // The browser's test camera shows a pattern without a face.
    await expect(page.getByRole("alert")).toHaveText("Please use a photo with one face.");
});

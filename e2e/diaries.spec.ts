import type { Page } from "@playwright/test";
import { getArtworkPath, type Api } from "./support/api";
import { createPaidOrder } from "./support/orders";
import { expect, setApiReachable, test } from "./support/fixtures";
import { pickFromLibrary } from "./support/photoLibrary";
import { waitForSheet } from "./support/sheets";

async function createPatientWithRedeemedOrder(api: Api, nickname?: string) {
    const [patient, operator] = await Promise.all([api.createConsumer(nickname), api.signIn("clinic")]);
    const { redeemCode } = await createPaidOrder(api, patient);
    await operator.post("/clinic/redemptions", { redeemCode });
    return patient;
}

async function chooseFirstSubject(page: Page) {
    await page.getByRole("button", { name: "Choose an order or a treatment" }).click();
    await waitForSheet(page);
    await page.getByRole("dialog").getByRole("radio").first().click();
}

test("acceptance check 9: a diary of a redeemed order is pending and verified, then appears in the feed", async ({
    api,
    openApp,
}) => {
    const text = "Swollen, but not painful.";
    const page = await openApp("/diaries", { account: await createPatientWithRedeemedOrder(api, "Peipei") });

    await page.getByRole("button", { name: "Write" }).click();
    await chooseFirstSubject(page);
    await page.getByLabel("How is it going?").fill(text);
    await page.getByRole("button", { name: "Submit for review" }).click();

    const ownDiary = page.getByRole("button", { name: text });
    await expect(ownDiary).toContainText("In review");
    await expect(ownDiary).toContainText("Verified");

    const guestPage = await openApp("/diaries");
    await expect(guestPage.getByRole("button", { name: "Verified" }).first()).toBeVisible();
    await expect(guestPage.getByText(text)).toHaveCount(0);

    const reviewerPage = await openApp("/review/queues", { account: await api.signIn("reviewer") });
    await reviewerPage.getByRole("tab", { name: "Diaries" }).click();
    await reviewerPage.getByRole("button", { name: "Peipei" }).click();
    await expect(reviewerPage.getByText(text)).toBeVisible();
    await reviewerPage.getByRole("button", { name: "Approve" }).click();
    await expect(reviewerPage.getByText("Decision recorded")).toBeVisible();

    await guestPage.reload();
    await expect(guestPage.getByRole("button", { name: text })).toContainText("Verified");
});

test("acceptance check 10: a draft written offline survives a restart and is submitted once online", async ({
    api,
    openApp,
}) => {
    const text = "Written on the train home, with no signal at all.";
    const page = await openApp("/my-diaries", { account: await createPatientWithRedeemedOrder(api) });
    await expect(page.getByText("No diaries yet")).toBeVisible();
    await setApiReachable(page, api, false);
    await expect(page.getByRole("alert").getByText("You’re offline")).toBeVisible();

    await page.getByRole("button", { name: "Write a diary" }).first().click();
    await chooseFirstSubject(page);
    await page.getByLabel("How is it going?").fill(text);
    await page.getByRole("button", { name: "Add photo" }).click();
    await pickFromLibrary(
        page.getByRole("button", { name: "Choose from library" }),
        ["diary-eye-a-before.webp", "diary-eye-a-day-1.webp", "diary-eye-a-day-7.webp"].map(getArtworkPath),
    );
    await expect(page.getByRole("button", { name: "Remove photo 3" })).toBeVisible();
    await page.getByRole("button", { name: "Close" }).first().click();
    await expect(page.getByRole("button", { name: text })).toContainText("3 photos");

    await page.reload();
    await page.getByRole("button", { name: text }).click();
    await expect(page.getByLabel("How is it going?")).toHaveValue(text);
    await setApiReachable(page, api, true);
    await page.getByRole("button", { name: "Submit for review" }).click();

    await page.getByRole("button", { name: text }).filter({ hasText: "In review" }).click();
    await expect(page.getByText("Only you and our reviewers can see this diary")).toBeVisible();
    // The cover and one thumbnail for each photo.
    await expect(page.getByRole("button", { name: "Open photo" })).toHaveCount(4);
});

test("a reader comments on a diary, reports it and blocks its author", async ({ api, openApp }) => {
    const [diary] = (await api.get("/diaries?isCase=true")).items;
    const page = await openApp("/diaries", { account: await api.createConsumer() });
    await page.getByRole("button", { name: diary.title }).click();

    await page.getByLabel("Add a comment").fill("How long did the bruising last?");
    await page.getByRole("button", { name: "Send comment" }).click();
    await expect(page.getByText("How long did the bruising last?")).toBeInViewport();

    await page.getByRole("button", { name: "More options" }).click();
    await waitForSheet(page);
    await page.getByRole("button", { name: "Report diary" }).click();
    await expect(page.getByRole("button", { name: "Send report" })).toBeInViewport({ ratio: 1 });
    await page.getByRole("radio", { name: "Fake or misleading" }).click();
    await page.getByRole("button", { name: "Send report" }).click();
    await expect(page.getByText("A reviewer will look at this.")).toBeVisible();

    await page.getByRole("button", { name: "More options" }).click();
    await waitForSheet(page);
    await page.getByRole("button", { name: `Block ${diary.author.nickname}` }).click();
    await expect(page.getByRole("heading", { name: "Diaries" })).toBeVisible();
    await expect(page.getByText(diary.title)).toHaveCount(0);
});

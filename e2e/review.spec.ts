import { getArtworkPath } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createPaidOrder } from "./support/orders";
import { pickFromLibrary } from "./support/photoLibrary";
import { createListedClinic, createPendingClinic } from "./support/providers";

test("acceptance check 12: a rejected clinic and its listings disappear from search", async ({ api, openApp }) => {
    await createListedClinic(api, { name: "Juniper Clinic", listingTitle: "Juniper eyelid package" });
    const guestPage = await openApp("/search");
    await guestPage.getByRole("searchbox").fill("Juniper");
    await expect(guestPage.getByText("Juniper eyelid package")).toBeVisible();
    await expect(guestPage.getByText("Juniper Clinic").first()).toBeVisible();

    const page = await openApp("/review/manage", { account: await api.signIn("reviewer") });
    await page.getByRole("button", { name: "Clinics and doctors" }).click();
    await page.getByRole("searchbox").fill("Juniper");
    await page.getByRole("button", { name: "Juniper Clinic" }).click();
    await page.getByRole("button", { name: "Revoke verification" }).click();
    await page.getByRole("textbox", { name: "Reason" }).fill("The health commission suspended the licence.");
    await page.getByRole("button", { name: "Revoke and refund" }).click();
    await expect(page.getByRole("button", { name: "Reinstate", exact: true })).toBeVisible();

    await guestPage.reload();
    await guestPage.getByRole("searchbox").fill("Juniper");
    await expect(guestPage.getByText("Nothing found")).toBeVisible();
});

test("a reviewer rejects an application from the queue, and the applicant gets the reason", async ({
    api,
    openApp,
}) => {
    const { operator } = await createPendingClinic(api, "Larch Clinic");
    const page = await openApp("/review/queues", { account: await api.signIn("reviewer") });

    // The list is virtualized, and the newest application is its last row.
    await page.getByText("Oldest first").hover();
    await page.mouse.wheel(0, 2000);
    await page.getByRole("button", { name: "Larch Clinic" }).click();
    await expect(page.getByText("9 Yunshan Road")).toBeVisible();
    await page.getByRole("button", { name: "Reject", exact: true }).click();
    await page.getByRole("checkbox", { name: "The licence has expired." }).click();
    await page.getByRole("button", { name: "Reject application" }).click();

    await expect(page.getByText("Larch Clinic")).toHaveCount(0);
    expect((await operator.get("/applications")).clinic).toMatchObject({
        verification: "rejected",
        rejectionReason: "The licence has expired.",
    });
});

test("a compensation claim goes from filing to paid", async ({ api, openApp }) => {
    const buyer = await api.createConsumer();
    const order = await createPaidOrder(api, buyer);
    await (await api.signIn("clinic")).post("/clinic/redemptions", { redeemCode: order.redeemCode });

    const buyerPage = await openApp(`/orders/${order.id}`, { account: buyer });
    await buyerPage.getByRole("button", { name: "Claim compensation", exact: true }).click();
    await buyerPage.getByRole("radio", { name: "The result isn’t what was agreed" }).click();
    await buyerPage.getByRole("textbox", { name: "Description" }).fill("The left crease is higher than the right.");
    await buyerPage.getByRole("textbox", { name: "Amount you’re claiming" }).fill("188");
    await buyerPage.getByRole("button", { name: "Add photo" }).click();
    await pickFromLibrary(
        buyerPage.getByRole("button", { name: "Choose from library" }),
        getArtworkPath("diary-eye-a-day-30.webp"),
    );
    await expect(buyerPage.getByRole("button", { name: /^Remove/ })).toBeVisible();
    await buyerPage.getByRole("button", { name: "Submit claim" }).click();
    await expect(buyerPage.getByRole("heading", { name: "Submitted" })).toBeVisible();

    const reviewerPage = await openApp("/review/queues", { account: await api.signIn("reviewer") });
    await reviewerPage.getByRole("tab", { name: "Claims" }).click();
    await reviewerPage.getByRole("button", { name: "Compensation · ¥188" }).click();
    await expect(reviewerPage.getByText("The left crease is higher than the right.")).toBeVisible();
    await reviewerPage.getByRole("button", { name: "Approve", exact: true }).click();
    await reviewerPage.getByRole("textbox", { name: "Amount to pay" }).fill("150");
    await reviewerPage.getByRole("button", { name: "Approve and pay" }).click();

    await expect(buyerPage.getByRole("heading", { name: "Paid", exact: true })).toBeVisible();
    expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
        compensated: 15_000,
        claims: [{ state: "paid", photos: [expect.any(String)] }],
    });
});

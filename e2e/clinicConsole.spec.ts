import { createPaidOrder } from "./support/orders";
import { expect, test } from "./support/fixtures";
import { createListedClinic } from "./support/providers";
import { waitForSheet } from "./support/sheets";

const DAY_MS = 86_400_000;

test("an operator confirms a booking", async ({ api, openApp }) => {
    const operator = await api.signIn("clinic");
    const buyer = await api.createConsumer("Ruolan");
    const order = await createPaidOrder(api, buyer);
    // Later than every demo booking, so that it overlaps none.
    await buyer.put(`/orders/${order.id}/booking`, {
        bookingAt: new Date(Date.now() + 60 * DAY_MS).toISOString(),
    });
    const page = await openApp("/clinic/today", { account: operator });

    await page.getByRole("button", { name: "Confirm Ruolan’s booking" }).click();

    await expect(page.getByText("Booking confirmed")).toBeVisible();
    expect((await buyer.get(`/orders/${order.id}`)).bookingStatus).toBe("confirmed");
});

test("an operator redeems a typed code", async ({ api, openApp }) => {
    const buyer = await api.createConsumer();
    const order = await createPaidOrder(api, buyer);
    const page = await openApp("/clinic/today", { account: await api.signIn("clinic") });

    await page.getByRole("button", { name: /Scan to redeem/ }).click();
    await page.getByLabel("Redemption code").fill(order.redeemCode.toLowerCase());
    await page.getByRole("button", { name: "Check code" }).click();
    await page.getByRole("button", { name: "Redeem order" }).click();

    await expect(page.getByRole("heading", { name: "Order redeemed" })).toBeVisible();
    expect((await buyer.get(`/orders/${order.id}`)).state).toBe("redeemed");
});

test("an operator creates a listing", async ({ api, openApp }) => {
    const page = await openApp("/clinic/listings", { account: await api.signIn("secondClinic") });

    await page.getByRole("button", { name: "New listing" }).click();
    await page.getByRole("button", { name: "Treatment: Choose" }).click();
    await waitForSheet(page);
    await page
        .getByRole("radio", { name: /Double eyelid/ })
        .first()
        .click();
    await page.getByLabel("Listing title").fill("Three-point suture eyelid");
    await page.getByLabel("What the price includes").fill("Local anaesthetic and two follow-up visits");
    await page.getByLabel("Full price").fill("¥３,９８０.5");
    await page.getByLabel("Duration in minutes").fill("45");
    await page.getByRole("checkbox").first().click();
    await page.getByRole("button", { name: "Save" }).click();

    await expect(page.getByRole("button", { name: /Three-point suture eyelid/ })).toContainText("¥3,980.50");
});

test("an operator pauses a listing", async ({ api, openApp }) => {
    const operator = await createListedClinic(api, { name: "Cedar Clinic", listingTitle: "Cedar eyelid package" });
    const page = await openApp("/clinic/listings", { account: operator });
    const listingCard = page.getByRole("button", { name: "Cedar eyelid package" });

    await listingCard.click();
    await page.getByRole("switch", { name: "On sale" }).click();
    await page.getByRole("button", { name: "Save" }).click();

    await expect(listingCard).toContainText("Paused");
});

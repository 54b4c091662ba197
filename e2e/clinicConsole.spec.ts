import { createPaidOrder } from "./support/orders";
import { expect, test } from "./support/fixtures";
import { waitForSheet } from "./support/sheets";

const HOUR_MS = 3_600_000;

test("an operator confirms a booking and redeems its code", async ({ api, openApp }) => {
    const operator = await api.signIn("clinic");
    const buyer = await api.createConsumer("Ruolan");
    const order = await createPaidOrder(api, buyer);
    // Later than every demo booking, so that it overlaps none.
    await buyer.put(`/orders/${order.id}/booking`, {
        bookingAt: new Date(Date.now() + 60 * 24 * HOUR_MS).toISOString(),
    });
    const page = await openApp("/clinic/today", { account: operator });

    await page.getByRole("button", { name: "Confirm Ruolan’s booking" }).click();
    await expect(page.getByText("Booking confirmed")).toBeVisible();
    expect((await buyer.get(`/orders/${order.id}`)).bookingStatus).toBe("confirmed");

    await page.getByRole("button", { name: /Scan to redeem/ }).click();
    await page.getByLabel("Redemption code").fill(order.redeemCode.toLowerCase());
    await page.getByRole("button", { name: "Check code" }).click();
    await expect(page.getByText("Booked for another day.")).toBeVisible();
    await page.getByRole("button", { name: "Redeem order" }).click();

    await expect(page.getByRole("heading", { name: "Order redeemed" })).toBeVisible();
    expect((await buyer.get(`/orders/${order.id}`)).state).toBe("redeemed");
});

test("an operator creates a listing and pauses it", async ({ api, openApp }) => {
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

    const listingCard = page.getByRole("button", { name: /Three-point suture eyelid/ });
    await expect(listingCard).toContainText("¥3,980.50");

    await listingCard.click();
    await page.getByRole("switch", { name: "On sale" }).click();
    await page.getByRole("button", { name: "Save" }).click();

    await expect(listingCard).toContainText("Paused");
});

import { createPhoneNumber } from "./support/api";
import { clickButton } from "./support/controls";
import { expect, setApiReachable, test } from "./support/fixtures";
import { createPaidOrder, findInsuredListing, REDEEM_CODE_PATTERN } from "./support/orders";

const HOUR_MS = 3_600_000;

/** Returns the Beijing time in `hourCount` hours as the value of a datetime-local input. */
function formatBeijingInput(hourCount: number) {
    return new Date(Date.now() + (hourCount + 8) * HOUR_MS).toISOString().slice(0, 16);
}

test("acceptance check 4: buying an insured listing yields a paid order, a code and an active policy", async ({
    api,
    openApp,
}) => {
    const account = await api.signInByPhone(createPhoneNumber());
    const page = await openApp(`/checkout/${(await findInsuredListing(api)).id}`, { account });

    await clickButton(page, "Pay deposit");
    await page.getByLabel("Your date of birth").fill("1995-06-15");
    await clickButton(page, "Save date of birth");
    await expect(page.getByRole("dialog")).toBeHidden();
    await page.getByRole("checkbox").click();
    await clickButton(page, "Pay deposit");

    await expect(page.getByText(REDEEM_CODE_PATTERN)).toBeVisible();
    await expect(page.getByText("Active", { exact: true })).toBeVisible();
    expect((await account.get("/orders")).items).toMatchObject([
        { state: "paid", insurancePolicy: { state: "active" } },
    ]);
});

test("acceptance check 5: a refund before booking is immediate and voids the policy", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const order = await createPaidOrder(api, account);
    const page = await openApp("/orders", { account });
    await page.getByRole("button", { name: order.title }).click();

    await clickButton(page, "Refund");

    await expect(page.getByRole("heading", { name: /^¥[\d,]+ refunded$/ })).toBeVisible();
    await expect(page.getByText("Void", { exact: true })).toBeVisible();
});

test("acceptance check 6: a refund 10 hours before the booking becomes a claim in review", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const order = await createPaidOrder(api, account);
    const page = await openApp(`/orders/${order.id}`, { account });
    await clickButton(page, "Book a time");
    await clickButton(page, "Other time");
    await page.getByLabel("Date and time").fill(formatBeijingInput(10));
    await clickButton(page, "Use this time");
    await clickButton(page, /^Book \w+ \d+/);
    await expect(page.getByText("Waiting for the clinic")).toBeVisible();

    await clickButton(page, "Refund");
    await page.getByRole("radio").first().click();
    await clickButton(page, "Request refund");

    await expect(page.getByRole("heading", { name: "Under review", exact: true })).toBeVisible();
    expect(await account.get(`/orders/${order.id}`)).toMatchObject({
        state: "refund_requested",
        refunded: 0,
        claims: [{ type: "refund", state: "reviewing" }],
    });
});

test("a declined payment can be repeated on the same order", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const page = await openApp(`/checkout/${(await findInsuredListing(api)).id}`, { account });
    await page.getByRole("checkbox").click();
    await api.put("/dev/payment-outcome", { outcome: "decline" });
    try {
        await clickButton(page, "Pay deposit");
        await expect(page.getByText("Payment didn’t go through")).toBeVisible();
    } finally {
        await api.put("/dev/payment-outcome", { outcome: "succeed" });
    }

    await clickButton(page, /^Pay ¥/);

    await expect(page.getByText(REDEEM_CODE_PATTERN)).toBeVisible();
    expect((await account.get("/orders")).items).toHaveLength(1);
});

test("the code and its QR are shown after an offline restart", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const page = await openApp(`/orders/${(await createPaidOrder(api, account)).id}`, { account });
    await expect(page.getByText(REDEEM_CODE_PATTERN)).toBeVisible();
    await setApiReachable(page, api, false);
    await expect(page.getByText("You’re offline").last()).toBeVisible();

    await page.reload();

    await expect(page.getByText(REDEEM_CODE_PATTERN)).toBeVisible();
    await expect(page.getByRole("img", { name: "QR code for the front desk" })).toBeVisible();
});

import type { Api } from "./support/api";
import { clickButton, clickTab, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { createPaidOrder } from "./support/orders";

async function redeemOrder(api: Api, order: { redeemCode: string }) {
    const clinic = await api.signIn("clinic");
    await clinic.post("/clinic/redemptions", { redeemCode: order.redeemCode });
}

test("a notification arrives live and opens its order", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const order = await createPaidOrder(api, account);
    const page = await openApp("/messages", { account });
    await clickButton(page, /^Notifications/);

    await redeemOrder(api, order);
    const [notification] = (await account.get("/notifications")).items;
    await getButton(page, notification.body).click();

    await expect(page.getByRole("heading", { name: "Visit complete" })).toBeVisible();
});

test("a cached order list shows a redemption that happened on another tab", async ({ api, openApp }) => {
    const account = await api.createConsumer();
    const order = await createPaidOrder(api, account);
    const page = await openApp("/orders", { account });
    await expect(getButton(page, order.title)).toContainText("Paid");
    await clickTab(page, "Profile");

    await redeemOrder(api, order);
    await clickTab(page, "Orders");

    await expect(getButton(page, order.title)).toContainText("Redeemed");
});

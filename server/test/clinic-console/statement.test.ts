import { describe, expect, it } from "vitest";
import { createTransfer } from "@/modules/orders/transfers/transfers";
import { lockOrder } from "@/modules/orders/transitions";
import { createListing } from "../factories/catalog";
import { createPaidOrder, createRedeemedOrder, createUnpaidOrder } from "../factories/orders";
import { database, dependencies } from "../support/test-server";

function compensateOrder(orderId: string, amount: number) {
    return database.transaction(async (transaction) => {
        const order = await lockOrder(transaction, orderId);
        await createTransfer(transaction, order, { type: "compensation", amount }, dependencies.clock.now());
    });
}

describe("GET /clinic/statement", () => {
    it("totals the collected, refunded and compensated amounts", async () => {
        const listingFixture = await createListing({ priceCny: 680_000, depositCny: 100_000 });
        await createUnpaidOrder({ listingFixture });
        const refunded = await createPaidOrder({ listingFixture, paymentOption: "deposit" });
        await refunded.buyerClient.post(`/orders/${refunded.order.id}/refund`);
        await compensateOrder((await createRedeemedOrder({ listingFixture })).order.id, 30_000);

        const { body } = await listingFixture.operatorClient.get("/clinic/statement?month=2027-03");

        expect(body).toEqual({
            month: "2027-03",
            orderCount: 2,
            collected: 780_000,
            refunded: 100_000,
            compensated: 30_000,
            net: 650_000,
        });
    });

    it("is zero for a month without payments", async () => {
        const { operatorClient } = await createPaidOrder();

        const { body } = await operatorClient.get("/clinic/statement?month=2027-02");

        expect(body).toMatchObject({ orderCount: 0, collected: 0, net: 0 });
    });
});

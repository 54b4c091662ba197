import { expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createBookedOrder, createPaidOrder } from "../factories/orders";

it("is empty for a new account", async () => {
    const { client } = await createUser();

    expect((await client.get("/me/summary")).body).toEqual({
        orderCount: 0,
        diaryCount: 0,
        activePolicyCount: 0,
        nextVisit: null,
    });
});

it("counts a refunded order but not its voided policy", async () => {
    const buyerFixture = await createUser();
    await createPaidOrder({ buyerFixture });
    const { order } = await createPaidOrder({ buyerFixture });
    await buyerFixture.client.post(`/orders/${order.id}/refund`);

    expect((await buyerFixture.client.get("/me/summary")).body).toMatchObject({ orderCount: 2, activePolicyCount: 1 });
});

it("names the earliest booking as the next visit", async () => {
    const buyerFixture = await createUser();
    await createBookedOrder({ buyerFixture, hoursAhead: 96 });
    const { order } = await createBookedOrder({ buyerFixture, hoursAhead: 48 });

    expect((await buyerFixture.client.get("/me/summary")).body.nextVisit).toMatchObject({
        orderId: order.id,
        bookingAt: order.bookingAt,
    });
});

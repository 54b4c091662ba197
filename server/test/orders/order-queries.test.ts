import { describe, expect, it } from "vitest";
import { orderSchema, orderSummarySchema } from "@/modules/orders/schemas";
import { DAY_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import {
    createBookedOrder,
    createPaidOrder,
    createRedeemedOrder,
    createUnpaidOrder,
    reloadOrder,
} from "../factories/orders";
import { IN_CHINESE } from "../support/api-client";
import { dependencies } from "../support/test-server";

async function createOrderHistory() {
    const options = { buyerFixture: await createUser(), listingFixture: await createListing() };
    await createUnpaidOrder(options);
    await createPaidOrder(options);
    await createBookedOrder(options);
    await createRedeemedOrder(options);
    return options.buyerFixture.client;
}

function getStates(response: { body: { items: { state: string }[] } }) {
    return response.body.items.map(({ state }) => state);
}

describe("GET /orders", () => {
    it("lists only the user's own orders, newest first", async () => {
        const client = await createOrderHistory();
        await createPaidOrder();

        expect(getStates(await client.get("/orders"))).toEqual(["redeemed", "booked", "paid", "pending_payment"]);
    });

    it("filters by state group", async () => {
        const client = await createOrderHistory();

        expect(getStates(await client.get("/orders?group=upcoming"))).toEqual(["booked", "paid"]);
    });

    it("continues from the cursor", async () => {
        const client = await createOrderHistory();
        const { nextCursor } = (await client.get("/orders?limit=3")).body;

        expect(getStates(await client.get(`/orders?limit=3&cursor=${nextCursor}`))).toEqual(["pending_payment"]);
    });

    it("returns exactly the documented fields", async () => {
        const { buyerClient } = await createPaidOrder();

        const [item] = (await buyerClient.get("/orders")).body.items;

        expect(orderSummarySchema.parse(item)).toEqual(item);
    });
});

describe("GET /orders/:id", () => {
    it("returns exactly the documented fields", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 10 });
        await buyerClient.post(`/orders/${order.id}/refund`);

        const { body } = await buyerClient.get(`/orders/${order.id}`);

        expect(orderSchema.parse(body)).toEqual(body);
    });

    it("records each state change in the timeline", async () => {
        const { order } = await createBookedOrder({ isConfirmed: true });

        expect(order.timeline.map(({ type }) => type)).toEqual([
            "created",
            "paid",
            "booking_requested",
            "booking_confirmed",
        ]);
    });

    it("uses the requested language", async () => {
        const { order, buyerClient } = await createPaidOrder();

        const { body } = await buyerClient.get(`/orders/${order.id}`, IN_CHINESE);

        expect(body).toMatchObject({
            title: "切开双眼皮",
            clinic: { name: "兰亭医疗美容" },
            doctor: { name: "沈怡然" },
        });
    });

    it.each([
        [90 * DAY_MS, true],
        [90 * DAY_MS + 1, false],
    ])("reports %i ms after redemption that canClaimCompensation is %s", async (elapsedMs, expected) => {
        const { order } = await createRedeemedOrder();
        dependencies.clock.advance(elapsedMs);

        expect((await reloadOrder(order.id)).canClaimCompensation).toBe(expected);
    });
});

it.each([
    ["GET", ""],
    ["GET", "/booking-slots"],
    ["POST", "/payments"],
    ["POST", "/reconciliation"],
    ["POST", "/cancellation"],
    ["POST", "/refund"],
])("answers 404 to %s /orders/:id%s for another user's order", async (method, suffix) => {
    const { order } = await createUnpaidOrder();
    const { client } = await createUser();

    expect((await client.sendRequest(method, `/orders/${order.id}${suffix}`)).status).toBe(404);
});

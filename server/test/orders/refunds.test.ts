import { describe, expect, it } from "vitest";
import { redeemOrder } from "@/modules/orders/redemption";
import { orders } from "@/modules/orders/tables";
import { HOUR_MS } from "@/utils/time";
import { createReviewer, createUser } from "../factories/accounts";
import { createBookedOrder, createPaidOrder, createRedeemedOrder, createUnpaidOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

describe("an automatic refund", () => {
    it("refunds a paid order and voids its policy", async () => {
        const { order, buyerClient } = await createPaidOrder();

        const { body } = await buyerClient.post(`/orders/${order.id}/refund`);

        expect(body).toMatchObject({
            state: "refunded",
            refunded: 680_000,
            insurancePolicy: { state: "void" },
            claims: [],
        });
    });

    it("returns the deposit once for concurrent requests", async () => {
        const { order, buyerClient } = await createPaidOrder({ paymentOption: "deposit" });

        await Promise.all([1, 2, 3].map(() => buyerClient.post(`/orders/${order.id}/refund`)));
        await runQueuedJobs();

        expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([100_000]);
    });

    it("frees the booked time", async () => {
        const { order, buyerClient } = await createBookedOrder({ isConfirmed: true });

        expect((await buyerClient.post(`/orders/${order.id}/refund`)).body.bookingStatus).toBeNull();
    });

    it("applies once the time of an unanswered booking has passed", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 2 });
        dependencies.clock.advance(2 * HOUR_MS);

        expect((await buyerClient.post(`/orders/${order.id}/refund`)).body.state).toBe("refunded");
    });
});

describe("the 24-hour rule", () => {
    it.each([
        [0, "refunded"],
        [1, "refund_requested"],
    ])("answers a request %i ms into the last 24 hours with the state %s", async (elapsedMs, expectedState) => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 24 });
        dependencies.clock.advance(elapsedMs);

        expect((await buyerClient.post(`/orders/${order.id}/refund`)).body.state).toBe(expectedState);
    });

    // The test clock starts at 18:00 on 28 February in Los Angeles.
    it.each([
        ["20", "2027-03-01T14:00:00-08:00", "reviewed", "refund_requested"],
        ["25", "2027-03-01T19:00:00-08:00", "instant", "refunded"],
    ])(
        "predicts and handles a booking %s hours away sent in Los Angeles time",
        async (_hours, bookingAt, refundMode, state) => {
            const { order, buyerClient } = await createPaidOrder();
            const bookingResponse = await buyerClient.put(`/orders/${order.id}/booking`, { bookingAt });

            const refundResponse = await buyerClient.post(`/orders/${order.id}/refund`);

            expect([bookingResponse.body.refundMode, refundResponse.body.state]).toEqual([refundMode, state]);
        },
    );
});

describe("a reviewed refund", () => {
    it("opens a claim in reviewing and returns nothing yet", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 10 });

        const { body } = await buyerClient.post(`/orders/${order.id}/refund`, { reason: "I have a fever" });

        expect(body).toMatchObject({
            refunded: 0,
            insurancePolicy: { state: "active" },
            claims: [{ type: "refund", state: "reviewing", reason: "I have a fever", amount: 680_000 }],
        });
    });

    it("applies to a redeemed order", async () => {
        const { order, buyerClient } = await createRedeemedOrder();

        expect((await buyerClient.post(`/orders/${order.id}/refund`)).body.state).toBe("refund_requested");
    });

    it("freezes the redemption code", async () => {
        const { order, buyerClient } = await createBookedOrder({ hoursAhead: 10 });
        await buyerClient.post(`/orders/${order.id}/refund`);

        const redemption = redeemOrder(dependencies, { clinicId: order.clinicId, redeemCode: order.redeemCode ?? "" });

        await expect(redemption).rejects.toThrow("redeem_code_frozen");
    });

    it("shows its photos to a reviewer and not to other users", async () => {
        const { order, buyer, buyerClient } = await createRedeemedOrder();
        const photoKey = await createPhoto(buyer.id);
        await buyerClient.post(`/orders/${order.id}/refund`, { photos: [photoKey] });

        const readers = [await createReviewer(), await createUser()];
        const responses = await Promise.all(readers.map(({ client }) => client.get(`/media/${photoKey}`)));

        expect(responses.map(({ status }) => status)).toEqual([200, 404]);
    });

    it("is refused when compensation has returned the whole payment", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        await database.update(orders).set({ compensated: order.paid });

        expect((await buyerClient.post(`/orders/${order.id}/refund`)).body.code).toBe("nothing_to_refund");
    });
});

it("refuses to refund an unpaid order", async () => {
    const { order, buyerClient } = await createUnpaidOrder();

    expect((await buyerClient.post(`/orders/${order.id}/refund`)).status).toBe(409);
});

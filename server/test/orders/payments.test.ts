import { describe, expect, it } from "vitest";
import { clinics } from "@/modules/catalog/tables";
import { cancelExpiredOrders } from "@/modules/orders/cancellation";
import { PAYMENT_WINDOW_MS } from "@/modules/orders/rules";
import { createPaidOrder, createUnpaidOrder, reloadOrder } from "../factories/orders";
import { database, dependencies } from "../support/test-server";

describe("POST /orders/:id/payments", () => {
    it("makes the order paid, with a code and an active policy", async () => {
        const { order } = await createPaidOrder();

        expect(order).toMatchObject({
            state: "paid",
            paid: 680_000,
            redeemCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
            insurancePolicy: { state: "active" },
        });
    });

    it("issues no policy for an uninsured listing", async () => {
        expect((await createPaidOrder({ insured: false })).order.insurancePolicy).toBeNull();
    });

    it("charges only the deposit of a deposit order", async () => {
        await createPaidOrder({ paymentOption: "deposit" });

        expect(dependencies.paymentGateway.listChargedAmounts()).toEqual([100_000]);
    });

    it("answers 402 to a decline and leaves the order unpaid", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("decline");

        const response = await buyerClient.post(`/orders/${order.id}/payments`);

        expect(response.status).toBe(402);
        expect((await reloadOrder(order.id)).state).toBe("pending_payment");
    });

    it("accepts another attempt after a decline", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("decline");
        await buyerClient.post(`/orders/${order.id}/payments`);
        dependencies.paymentGateway.setOutcome("succeed");

        expect((await buyerClient.post(`/orders/${order.id}/payments`)).body.state).toBe("paid");
    });

    it("charges once for concurrent requests", async () => {
        const { order, buyerClient } = await createUnpaidOrder();

        const responses = await Promise.all(
            Array.from({ length: 10 }, () => buyerClient.post(`/orders/${order.id}/payments`)),
        );

        expect(responses.map(({ body }) => body.state)).toEqual(Array(10).fill("paid"));
        expect(dependencies.paymentGateway.listChargedAmounts()).toEqual([680_000]);
    });

    it("charges nothing when the clinic was revoked after the order was placed", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        await database.update(clinics).set({ verification: "rejected" });

        const response = await buyerClient.post(`/orders/${order.id}/payments`);

        expect(response.body.message).toContain("Double eyelid, incisional");
        expect(dependencies.paymentGateway.listChargedAmounts()).toEqual([]);
    });
});

describe("a pending payment", () => {
    async function createPendingPayment() {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("pend");
        return { buyerClient, order: (await buyerClient.post(`/orders/${order.id}/payments`)).body };
    }

    it("returns the URL of the payment page", async () => {
        const { order } = await createPendingPayment();

        expect(order).toMatchObject({
            state: "pending_payment",
            payment: { state: "pending", paymentUrl: expect.stringMatching(/^https:/) },
        });
    });

    it("keeps its URL when Pay is repeated", async () => {
        const { order, buyerClient } = await createPendingPayment();

        expect((await buyerClient.post(`/orders/${order.id}/payments`)).body.payment).toEqual(order.payment);
    });

    it.each([
        ["succeed", "paid", "succeeded"],
        ["decline", "pending_payment", "failed"],
    ] as const)("reconciles the outcome %s on the buyer's return", async (outcome, state, paymentState) => {
        const { order, buyerClient } = await createPendingPayment();
        dependencies.paymentGateway.resolvePendingCharges(outcome);

        const { body } = await buyerClient.post(`/orders/${order.id}/reconciliation`);

        expect(body).toMatchObject({ state, payment: { state: paymentState, paymentUrl: null } });
    });
});

describe("cancellation", () => {
    it.each([
        [PAYMENT_WINDOW_MS - 1, "pending_payment"],
        [PAYMENT_WINDOW_MS, "cancelled"],
    ])("leaves an unpaid order that is %i ms old in the state %s", async (elapsedMs, expectedState) => {
        const { order } = await createUnpaidOrder();
        dependencies.clock.advance(elapsedMs);

        await cancelExpiredOrders(dependencies);

        expect((await reloadOrder(order.id)).state).toBe(expectedState);
    });

    it("refuses payment at the deadline, before the job has run", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.clock.advance(PAYMENT_WINDOW_MS);

        const response = await buyerClient.post(`/orders/${order.id}/payments`);

        expect(response.body.code).toBe("order_expired");
        expect(dependencies.paymentGateway.listChargedAmounts()).toEqual([]);
    });

    it("lets the buyer cancel an unpaid order", async () => {
        const { order, buyerClient } = await createUnpaidOrder();

        expect((await buyerClient.post(`/orders/${order.id}/cancellation`)).body.state).toBe("cancelled");
    });

    it("refuses to cancel a paid order", async () => {
        const { order, buyerClient } = await createPaidOrder();

        expect((await buyerClient.post(`/orders/${order.id}/cancellation`)).status).toBe(409);
    });
});

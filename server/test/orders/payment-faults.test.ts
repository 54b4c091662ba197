import path from "node:path";
import { describe, expect, it } from "vitest";
import type { ChargeResult } from "@/adapters/payment-gateway";
import { cancelExpiredOrders } from "@/modules/orders/cancellation";
import { enqueuePendingPayments } from "@/modules/orders/payments/reconciliation";
import { PAYMENT_WINDOW_MS } from "@/modules/orders/rules";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/utils/time";
import { listNotificationKinds } from "../factories/notification-kinds";
import { createUnpaidOrder, reloadOrder } from "../factories/orders";
import { createFakePaymentGateway } from "../support/fake-payment-gateway";
import { dependencies, runQueuedJobs } from "../support/test-server";

/** Lets the next charge reach the gateway, and withholds its response until `respond` is called. */
function holdNextChargeResponse() {
    const gateway = dependencies.paymentGateway;
    const { charge } = gateway;
    return new Promise<{ respond: (result?: ChargeResult) => void }>((resolveHeld) => {
        gateway.charge = async (request) => {
            gateway.charge = charge;
            const actualResult = await charge(request);
            return new Promise((resolve) => resolveHeld({ respond: (result = actualResult) => resolve(result) }));
        };
    });
}

async function runReconciliation() {
    await enqueuePendingPayments(dependencies);
    await runQueuedJobs();
}

describe("a lost gateway response", () => {
    it("charges once when Pay is tapped again", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        const firstResponse = await buyerClient.post(`/orders/${order.id}/payments`);
        dependencies.paymentGateway.setOutcome("succeed");

        const secondResponse = await buyerClient.post(`/orders/${order.id}/payments`);

        expect([firstResponse.status, secondResponse.body.state]).toEqual([200, "paid"]);
        expect(dependencies.paymentGateway.listChargedAmounts()).toEqual([680_000]);
    });

    it("reports the earlier charge when Pay is tapped again after the listing closed", async () => {
        const { order, listing, buyerClient, operatorClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        await buyerClient.post(`/orders/${order.id}/payments`);
        await operatorClient.patch(`/clinic/listings/${listing.id}`, { active: false });

        const response = await buyerClient.post(`/orders/${order.id}/payments`);

        expect(response).toMatchObject({ status: 200, body: { state: "paid" } });
    });

    it("reports the earlier charge when Pay is tapped again at the deadline", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        await buyerClient.post(`/orders/${order.id}/payments`);
        dependencies.clock.advance(PAYMENT_WINDOW_MS);

        const response = await buyerClient.post(`/orders/${order.id}/payments`);

        expect(response).toMatchObject({ status: 200, body: { state: "paid" } });
    });

    it("notifies the buyer when reconciliation pays the order", async () => {
        const { order, buyer, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        await buyerClient.post(`/orders/${order.id}/payments`);
        dependencies.clock.advance(MINUTE_MS);

        await runReconciliation();

        expect(await listNotificationKinds(buyer.id)).toEqual(["order_paid"]);
    });

    it("reports only the return of a charge that is reconciled after a cancellation", async () => {
        const { order, buyer, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        await buyerClient.post(`/orders/${order.id}/payments`);
        await buyerClient.post(`/orders/${order.id}/cancellation`);
        dependencies.clock.advance(MINUTE_MS);

        await runReconciliation();

        expect(await listNotificationKinds(buyer.id)).toEqual(["surplus_transferred"]);
    });

    it("is reconciled without the buyer", async () => {
        const { order, buyerClient } = await createUnpaidOrder();
        dependencies.paymentGateway.setOutcome("lose_response");
        await buyerClient.post(`/orders/${order.id}/payments`);
        dependencies.clock.advance(MINUTE_MS);

        await runReconciliation();

        expect((await reloadOrder(order.id)).state).toBe("paid");
    });
});

it.each([
    [HOUR_MS - 1, "pending"],
    [HOUR_MS, "failed"],
])("treats a payment that the gateway has not seen after %i ms as %s", async (elapsedMs, expectedState) => {
    const { order, buyerClient } = await createUnpaidOrder();
    dependencies.paymentGateway.setOutcome("lose_request");
    await buyerClient.post(`/orders/${order.id}/payments`);
    dependencies.clock.advance(elapsedMs);

    await runReconciliation();

    expect((await reloadOrder(order.id)).payment?.state).toBe(expectedState);
});

it("keeps the order, code and policy when a stalled attempt fails after a later success", async () => {
    const { order, buyerClient } = await createUnpaidOrder();
    const heldCharge = holdNextChargeResponse();
    const stalledAttempt = buyerClient.post(`/orders/${order.id}/payments`);
    const { respond } = await heldCharge;
    const paidOrder = (await buyerClient.post(`/orders/${order.id}/payments`)).body;

    respond({ status: "declined" });

    expect(paidOrder.state).toBe("paid");
    expect((await stalledAttempt).body).toEqual(paidOrder);
});

it("returns a charge made at 29:58 whose result arrives after the cancellation", async () => {
    const { order, buyerClient } = await createUnpaidOrder();
    dependencies.clock.advance(PAYMENT_WINDOW_MS - 2 * SECOND_MS);
    const heldCharge = holdNextChargeResponse();
    const attempt = buyerClient.post(`/orders/${order.id}/payments`);
    const { respond } = await heldCharge;
    dependencies.clock.advance(5 * SECOND_MS);
    await cancelExpiredOrders(dependencies);

    respond();
    await attempt;
    await runQueuedJobs();

    expect(await reloadOrder(order.id)).toMatchObject({ state: "cancelled", paid: 0, refunded: 0, redeemCode: null });
    expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([680_000]);
});

describe("a server that stops between the charge and the commit", () => {
    /** The request never resumes, and the gateway is rebuilt from its ledger file, as after a restart. */
    async function interruptPayment() {
        const ledgerPath = path.join(dependencies.mediaDirectory, "ledger.jsonl");
        dependencies.paymentGateway = createFakePaymentGateway({ ledgerPath });
        const { order, buyerClient } = await createUnpaidOrder();
        const heldCharge = holdNextChargeResponse();
        void buyerClient.post(`/orders/${order.id}/payments`);
        await heldCharge;
        dependencies.paymentGateway = createFakePaymentGateway({ ledgerPath });
        return order;
    }

    it("makes the order paid after a prompt restart", async () => {
        const order = await interruptPayment();
        dependencies.clock.advance(MINUTE_MS);

        await runReconciliation();

        expect((await reloadOrder(order.id)).state).toBe("paid");
    });

    it("returns the money if the order was cancelled first", async () => {
        await interruptPayment();
        dependencies.clock.advance(HOUR_MS);
        await cancelExpiredOrders(dependencies);

        await runReconciliation();
        await runQueuedJobs();

        expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([680_000]);
    });
});

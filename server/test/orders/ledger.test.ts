import fc from "fast-check";
import { expect, it } from "vitest";
import { cancelExpiredOrders } from "@/modules/orders/cancellation";
import { enqueuePendingPayments } from "@/modules/orders/payments/reconciliation";
import { PAYMENT_WINDOW_MS } from "@/modules/orders/rules";
import { HOUR_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import { createUnpaidOrder, reloadOrder } from "../factories/orders";
import { createFakePaymentGateway } from "../support/fake-payment-gateway";
import { dependencies, runQueuedJobs } from "../support/test-server";

/** The actions of a round are sent concurrently, while the gateway answers with the round's outcome. */
const roundArbitrary = fc.record({
    outcome: fc.constantFrom(...(["succeed", "decline", "pend", "lose_request", "lose_response"] as const)),
    actions: fc.array(fc.constantFrom("payments", "payments", "payments", "reconciliation", "cancellation", "refund"), {
        minLength: 1,
        maxLength: 4,
    }),
    elapsedMs: fc.constantFrom(0, 0, PAYMENT_WINDOW_MS),
});

async function settleOutstandingPayments() {
    dependencies.paymentGateway.resolvePendingCharges("succeed");
    dependencies.clock.advance(HOUR_MS);
    await enqueuePendingPayments(dependencies);
    await runQueuedJobs();
    await runQueuedJobs();
}

function sumAmounts(amounts: number[]) {
    return amounts.reduce((total, amount) => total + amount, 0);
}

it("keeps the order's balance equal to the gateway's under concurrent requests and gateway faults", async () => {
    const options = { buyerFixture: await createUser(), listingFixture: await createListing() };

    await fc.assert(
        fc.asyncProperty(fc.array(roundArbitrary, { minLength: 1, maxLength: 4 }), async (rounds) => {
            const gateway = (dependencies.paymentGateway = createFakePaymentGateway());
            const { order, buyerClient } = await createUnpaidOrder(options);

            for (const { outcome, actions, elapsedMs } of rounds) {
                gateway.setOutcome(outcome);
                const responses = await Promise.all(
                    actions.map((action) => buyerClient.post(`/orders/${order.id}/${action}`)),
                );
                expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
                dependencies.clock.advance(elapsedMs);
                await cancelExpiredOrders(dependencies);
            }
            await settleOutstandingPayments();

            const { paid, refunded } = await reloadOrder(order.id);
            expect(sumAmounts(gateway.listChargedAmounts()) - sumAmounts(gateway.listReturnedAmounts())).toBe(
                paid - refunded,
            );
        }),
        { seed: 2027, numRuns: 40 },
    );
});

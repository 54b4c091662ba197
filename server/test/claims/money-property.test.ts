import fc from "fast-check";
import { expect, it } from "vitest";
import { isClaimOpen } from "@/modules/orders/rules";
import { HOUR_MS } from "@/utils/time";
import { createReviewer } from "../factories/accounts";
import { postClaim } from "../factories/claims";
import { createUnpaidOrder, getTimeInHours, reloadOrder } from "../factories/orders";
import type { ApiClient } from "../support/api-client";
import { createFakePaymentGateway } from "../support/fake-payment-gateway";
import { dependencies, runQueuedJobs } from "../support/test-server";

const SEED = 20_270_301;
const RUN_COUNT = 60;
const TIMEOUT_MS = 180_000;

/** Percent of the amount paid. Values over 100 must be refused. */
const percentArbitrary = fc.integer({ min: 1, max: 120 });

const commandArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant({ type: "pay" as const }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant("book" as const), hoursAhead: fc.constantFrom(10, 72) }) },
    { weight: 2, arbitrary: fc.constant({ type: "refund" as const }) },
    { weight: 5, arbitrary: fc.constant({ type: "redeem" as const }) },
    { weight: 5, arbitrary: fc.record({ type: fc.constant("claim" as const), percent: percentArbitrary }) },
    { weight: 4, arbitrary: fc.constant({ type: "approve" as const }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant("approve_part" as const), percent: percentArbitrary }) },
    { weight: 1, arbitrary: fc.constant({ type: "reject" as const }) },
    { weight: 1, arbitrary: fc.constant({ type: "advance_clock" as const }) },
);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

type Scenario = Awaited<ReturnType<typeof createUnpaidOrder>> & { reviewerClient: ApiClient };

/** Returns the response, or undefined for a command that sends no request. */
async function runCommand(scenario: Scenario, command: Command) {
    const { buyerClient, operatorClient, reviewerClient } = scenario;
    const order = await reloadOrder(scenario.order.id);
    const claimId = (order.claims.find(isClaimOpen) ?? order.claims.at(-1))?.id ?? order.id;
    const decisionPath = `/review/claims/${claimId}/decision`;
    const getAmount = (percent: number) => (order.onlineAmount * percent) / 100;
    switch (command.type) {
        case "pay":
            return buyerClient.post(`/orders/${order.id}/payments`);
        case "book":
            return buyerClient.put(`/orders/${order.id}/booking`, { bookingAt: getTimeInHours(command.hoursAhead) });
        case "refund":
            return buyerClient.post(`/orders/${order.id}/refund`);
        case "redeem":
            return operatorClient.post("/clinic/redemptions", { redeemCode: order.redeemCode });
        case "claim":
            return postClaim(buyerClient, order.id, { amount: getAmount(command.percent) });
        case "approve":
            return reviewerClient.post(decisionPath, { decision: "approve" });
        case "approve_part":
            return reviewerClient.post(decisionPath, { decision: "approve", amount: getAmount(command.percent) });
        case "reject":
            return reviewerClient.post(decisionPath, { decision: "reject", reason: "No evidence." });
        case "advance_clock":
            return dependencies.clock.advance(6 * HOUR_MS);
    }
}

function sumAmounts(amounts: number[]) {
    return amounts.reduce((total, amount) => total + amount, 0);
}

it("never returns more money than was paid", { timeout: TIMEOUT_MS }, async () => {
    // The commands of one batch run concurrently.
    const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 2 }), {
        minLength: 6,
        maxLength: 14,
    });
    const paymentOptionArbitrary = fc.constantFrom("full" as const, "deposit" as const);
    const coveredOutcomes = new Set<string>();

    await fc.assert(
        fc.asyncProperty(paymentOptionArbitrary, batchesArbitrary, async (paymentOption, batches) => {
            dependencies.paymentGateway = createFakePaymentGateway();
            const { client: reviewerClient } = await createReviewer();
            const scenario = { ...(await createUnpaidOrder({ paymentOption })), reviewerClient };

            for (const batch of [[{ type: "pay" } as const], ...batches]) {
                const responses = await Promise.all(batch.map((command) => runCommand(scenario, command)));
                expect(responses.filter((response) => response && response.status >= 500)).toEqual([]);
            }
            await runQueuedJobs();

            const { paid, refunded, compensated } = await reloadOrder(scenario.order.id);
            const chargedAmount = sumAmounts(dependencies.paymentGateway.listChargedAmounts());
            const returnedAmount = sumAmounts(dependencies.paymentGateway.listReturnedAmounts());
            expect(returnedAmount).toBeLessThanOrEqual(chargedAmount);
            expect(chargedAmount - returnedAmount).toBe(paid - refunded - compensated);
            coveredOutcomes.add(`refunded=${refunded > 0},compensated=${compensated > 0}`);
        }),
        { seed: SEED, numRuns: RUN_COUNT },
    );

    // The property would hold trivially if the sequences never returned money in each way.
    expect(coveredOutcomes.size).toBe(4);
});

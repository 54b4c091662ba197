import { expect, it } from "vitest";
import { getSingleRow } from "@/database/rows";
import { orders, transfers } from "@/modules/orders/tables";
import { enqueuePendingTransfers, retryTransfer } from "@/modules/orders/transfers/transfers";
import { MINUTE_MS } from "@/utils/time";
import { createPaidOrder } from "../factories/orders";
import type { TransferOutcome } from "../support/fake-payment-gateway";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

async function refundNewOrder() {
    const { order, buyerClient } = await createPaidOrder();
    await buyerClient.post(`/orders/${order.id}/refund`);
}

async function runTransferJob(outcome: TransferOutcome) {
    dependencies.paymentGateway.setTransferOutcome(outcome);
    await runQueuedJobs();
    return getSingleRow(await database.select().from(transfers));
}

it("keeps a transfer pending after a gateway timeout", async () => {
    await refundNewOrder();

    expect((await runTransferJob("lose_request")).state).toBe("pending");
});

it("returns the money once when a lost response is retried", async () => {
    await refundNewOrder();
    await runTransferJob("lose_response");

    expect((await runTransferJob("succeed")).state).toBe("succeeded");
    expect(dependencies.paymentGateway.listReturnedAmounts()).toEqual([680_000]);
});

it("does not retry a permanent failure by itself", async () => {
    await refundNewOrder();
    await runTransferJob("fail");
    dependencies.clock.advance(MINUTE_MS);
    await enqueuePendingTransfers(dependencies);

    expect((await runTransferJob("succeed")).state).toBe("failed");
});

it("resubmits a permanent failure under a new idempotency key", async () => {
    await refundNewOrder();
    const { id } = await runTransferJob("fail");

    await database.transaction((transaction) => retryTransfer(transaction, id));

    expect((await runTransferJob("succeed")).state).toBe("succeeded");
});

it("recovers a transfer whose job was lost", async () => {
    await refundNewOrder();
    await database.$client.query("select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))");
    dependencies.clock.advance(MINUTE_MS);

    await enqueuePendingTransfers(dependencies);

    expect((await runTransferJob("succeed")).state).toBe("succeeded");
});

it("has a database constraint against returning more than was paid", async () => {
    await refundNewOrder();

    await expect(database.update(orders).set({ compensated: 1 })).rejects.toMatchObject({
        cause: { constraint: "orders_returned_within_paid" },
    });
});

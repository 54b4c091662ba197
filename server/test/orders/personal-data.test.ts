import { expect, it } from "vitest";
import { deleteOrderData, exportOrderData } from "@/modules/orders/personal-data";
import { applyTransition, lockOrder } from "@/modules/orders/transitions";
import {
    createBookedOrder,
    createPaidOrder,
    createRedeemedOrder,
    createUnpaidOrder,
    reloadOrder,
} from "../factories/orders";
import { database, dependencies } from "../support/test-server";

function deleteBuyerData(userId: string) {
    return database.transaction((transaction) => deleteOrderData(transaction, userId, dependencies.clock.now()));
}

it.each([
    ["an unpaid", "cancelled", () => createUnpaidOrder()],
    ["a paid", "refunded", () => createPaidOrder()],
    ["an imminent booked", "refund_requested", () => createBookedOrder({ hoursAhead: 10 })],
    ["a redeemed", "redeemed", () => createRedeemedOrder()],
])("leaves %s order of a deleted account in the state %s", async (_description, state, createOrder) => {
    const { order, buyer } = await createOrder();

    await deleteBuyerData(buyer.id);

    expect(await reloadOrder(order.id)).toMatchObject({ state, userId: null, paymentRef: order.paymentRef });
});

it("removes the buyer's text from claims", async () => {
    const { order, buyer, buyerClient } = await createRedeemedOrder();
    await buyerClient.post(`/orders/${order.id}/refund`, { reason: "My left eye", description: "It is still swollen" });

    await deleteBuyerData(buyer.id);

    expect((await reloadOrder(order.id)).claims).toMatchObject([{ reason: "other", description: "" }]);
});

it("cancels the order of a deleted account when its refund is rejected", async () => {
    const { order, buyer } = await createBookedOrder({ hoursAhead: 10 });
    await deleteBuyerData(buyer.id);

    const { state } = await database.transaction(async (transaction) =>
        applyTransition(
            transaction,
            await lockOrder(transaction, order.id),
            "refund_rejected",
            dependencies.clock.now(),
        ),
    );

    expect(state).toBe("cancelled");
});

it("exports only the user's own records", async () => {
    const { order, buyer } = await createPaidOrder();
    await createPaidOrder();

    expect(await exportOrderData(database, buyer.id)).toMatchObject({
        orders: [{ id: order.id }],
        payments: [{ orderId: order.id }],
        insurancePolicies: [{ orderId: order.id }],
    });
});

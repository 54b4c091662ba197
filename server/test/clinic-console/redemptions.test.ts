import { describe, expect, it } from "vitest";
import { FAILED_LOOKUP_LIMIT } from "@/modules/orders/redemption";
import { transfers } from "@/modules/orders/tables";
import { createClinic } from "../factories/catalog";
import { createBookedOrder, createPaidOrder, reloadOrder } from "../factories/orders";
import type { ApiClient } from "../support/api-client";
import { database } from "../support/test-server";

function redeemCode(client: ApiClient, code: string | null) {
    return client.post("/clinic/redemptions", { redeemCode: code });
}

function previewCode(client: ApiClient, code: string | null) {
    return client.post("/clinic/redemptions/preview", { redeemCode: code });
}

describe("POST /clinic/redemptions/preview", () => {
    it("shows the amounts and leaves the order unredeemed", async () => {
        const { order, operatorClient } = await createPaidOrder({ paymentOption: "deposit" });

        const { body } = await previewCode(operatorClient, order.redeemCode);

        expect(body).toMatchObject({ id: order.id, amount: 680_000, paid: 100_000 });
        expect((await reloadOrder(order.id)).state).toBe("paid");
    });

    it("does not count successful lookups toward the limit", async () => {
        const { order, operatorClient } = await createPaidOrder();
        for (let index = 0; index < FAILED_LOOKUP_LIMIT.maxCount; index++) {
            await previewCode(operatorClient, order.redeemCode);
        }

        expect((await previewCode(operatorClient, order.redeemCode)).status).toBe(200);
    });
});

describe("POST /clinic/redemptions", () => {
    it("treats another clinic's code as unknown", async () => {
        const { order } = await createPaidOrder();
        const { operatorClient } = await createClinic();

        expect((await redeemCode(operatorClient, order.redeemCode)).body.code).toBe("redeem_code_unknown");
    });

    it("refuses a code that a refund request has frozen", async () => {
        const { order, operatorClient, buyerClient } = await createBookedOrder({ hoursAhead: 5 });
        await buyerClient.post(`/orders/${order.id}/refund`);

        expect((await redeemCode(operatorClient, order.redeemCode)).body.code).toBe("redeem_code_frozen");
    });

    it("redeems once when two desks submit one code together", async () => {
        const { order, operatorClient } = await createPaidOrder();

        const responses = await Promise.all([1, 2].map(() => redeemCode(operatorClient, order.redeemCode)));

        expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual(["redeem_code_used", "redeemed"]);
    });

    it("never both redeems and automatically refunds an order", { repeats: 9 }, async () => {
        const { order, operatorClient, buyerClient } = await createPaidOrder();

        const [redemption] = await Promise.all([
            redeemCode(operatorClient, order.redeemCode),
            buyerClient.post(`/orders/${order.id}/refund`),
        ]);

        expect(await database.$count(transfers)).toBe(redemption.status === 200 ? 0 : 1);
    });

    it("refuses even a valid code after too many failed lookups", async () => {
        const { order, operatorClient } = await createPaidOrder();
        for (let index = 0; index < FAILED_LOOKUP_LIMIT.maxCount; index++) {
            await previewCode(operatorClient, "AAAA2222");
        }

        expect((await redeemCode(operatorClient, order.redeemCode)).status).toBe(429);
    });
});

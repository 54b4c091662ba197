import { describe, expect, it } from "vitest";
import { rebuildTreatmentPopularity } from "@/modules/orders/feedback/popularity";
import { treatmentPopularity } from "@/modules/orders/feedback/tables";
import { DAY_MS } from "@/utils/time";
import { createListing } from "../factories/catalog";
import { createPaidOrder, createRedeemedOrder, createUnpaidOrder } from "../factories/orders";
import { database, dependencies, SHANGHAI } from "../support/test-server";

async function rebuildAndRead() {
    await rebuildTreatmentPopularity(dependencies);
    return database.select().from(treatmentPopularity);
}

describe("treatment popularity", () => {
    it("counts paid and redeemed orders, but not unpaid ones or those refunded before a visit", async () => {
        const listingFixture = await createListing();
        await createPaidOrder({ listingFixture });
        await createRedeemedOrder({ listingFixture });
        await createUnpaidOrder({ listingFixture });
        const { order, buyerClient } = await createPaidOrder({ listingFixture });
        await buyerClient.post(`/orders/${order.id}/refund`);

        const expectedRow = { cityCode: SHANGHAI, treatmentId: listingFixture.treatment.id, orderCount: 2 };
        expect(await rebuildAndRead()).toEqual([expectedRow]);
    });

    it("drops an order 90 days after its payment", async () => {
        await createPaidOrder();

        dependencies.clock.advance(90 * DAY_MS - 1);
        expect(await rebuildAndRead()).toHaveLength(1);

        dependencies.clock.advance(1);
        expect(await rebuildAndRead()).toHaveLength(0);
    });
});

import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { users } from "@/modules/accounts/tables";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { ORDER_STATES, orders } from "@/modules/orders/tables";
import { seedMarketplace } from "../../dev/demo-data/marketplace/seed";
import { seedOrders } from "../../dev/demo-data/orders/seed";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { database, dependencies } from "../support/test-server";

it("seeds an order in every state for the test consumer", async () => {
    await loadReferenceData(dependencies);
    await seedMarketplace(dependencies);

    await seedOrders(dependencies);

    const rows = await database
        .selectDistinct({ state: orders.state })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.userId))
        .where(eq(users.phone, TEST_ACCOUNTS.consumer.phone));
    expect(rows.map(({ state }) => state).sort()).toEqual([...ORDER_STATES].sort());
});

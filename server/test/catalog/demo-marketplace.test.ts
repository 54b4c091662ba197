import { beforeEach, expect, it } from "vitest";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { seedMarketplace } from "../../dev/demo-data/marketplace/seed";
import { guestClient } from "../support/api-client";
import { dependencies, SHANGHAI } from "../support/test-server";

beforeEach(async () => {
    await loadReferenceData(dependencies);
    await seedMarketplace(dependencies);
});

it("offers every reference treatment in Shanghai", async () => {
    const response = await guestClient.get(`/treatments?cityCode=${SHANGHAI}&limit=100`);

    expect(response.body.items).toHaveLength(25);
    expect(response.body.items).not.toContainEqual(expect.objectContaining({ priceRange: null }));
});

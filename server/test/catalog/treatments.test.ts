import { describe, expect, it } from "vitest";
import { treatmentPopularity } from "@/modules/orders/feedback/tables";
import { createClinic, createListing, createTreatment, insertListing } from "../factories/catalog";
import { guestClient, IN_CHINESE } from "../support/api-client";
import { listAllIds } from "../support/list-ids";
import { BEIJING, database, SHANGHAI } from "../support/test-server";

async function createOffersInTwoCities() {
    const { treatment, clinic } = await createListing({ priceCny: 680_000 });
    const beijingClinic = (await createClinic({ cityCode: BEIJING })).clinic;
    await insertListing({ clinicId: clinic.id, treatmentId: treatment.id, priceCny: 460_000 });
    await insertListing({
        clinicId: beijingClinic.id,
        treatmentId: treatment.id,
        cityCode: BEIJING,
        priceCny: 900_000,
    });
    return treatment;
}

describe("GET /treatments", () => {
    it("pages through treatments by their popularity in the city", async () => {
        const [first, second, popular] = [await createTreatment(), await createTreatment(), await createTreatment()];
        await database.insert(treatmentPopularity).values([
            { cityCode: SHANGHAI, treatmentId: popular.id, orderCount: 3 },
            { cityCode: BEIJING, treatmentId: second.id, orderCount: 9 },
        ]);

        expect(await listAllIds(`/treatments?cityCode=${SHANGHAI}&limit=1`)).toEqual([popular.id, first.id, second.id]);
    });

    it("filters by category", async () => {
        await createTreatment({ category: "eye" });
        const skinTreatment = await createTreatment({ category: "skin" });

        expect(await listAllIds("/treatments?category=skin")).toEqual([skinTreatment.id]);
    });

    it("filters by the clinic that offers them", async () => {
        await createListing();
        const { clinic, treatment } = await createListing();

        expect(await listAllIds(`/treatments?clinicId=${clinic.id}`)).toEqual([treatment.id]);
    });
});

describe("GET /treatments/:id", () => {
    it("gives the price range of the requested city", async () => {
        const treatment = await createOffersInTwoCities();

        const response = await guestClient.get(`/treatments/${treatment.id}?cityCode=${SHANGHAI}`);

        expect(response.body.priceRange).toEqual({ min: 460_000, max: 680_000 });
    });

    it("gives the national price range without a city", async () => {
        const treatment = await createOffersInTwoCities();

        const response = await guestClient.get(`/treatments/${treatment.id}`);

        expect(response.body.priceRange).toEqual({ min: 460_000, max: 900_000 });
    });

    it.each([true, false])("reports insured=%s like its only offer", async (insured) => {
        const { treatment } = await createListing({ insured });

        expect((await guestClient.get(`/treatments/${treatment.id}`)).body.insured).toBe(insured);
    });

    it("answers in the requested language", async () => {
        const { id } = await createTreatment();

        expect((await guestClient.get(`/treatments/${id}`)).body.risks).toBe("Swelling and asymmetry.");
        expect((await guestClient.get(`/treatments/${id}`, IN_CHINESE)).body.risks).toBe("肿胀、不对称。");
    });
});

import { describe, expect, it } from "vitest";
import { deactivateListings, removeMembership } from "@/modules/catalog/management/withdrawal";
import { listingPriceHistory } from "@/modules/catalog/tables";
import { createClinic, createDoctor, createListing, insertListing } from "../factories/catalog";
import { guestClient } from "../support/api-client";
import { database } from "../support/test-server";

async function postListing(overrides: object = {}) {
    const { treatment, doctor, operatorClient } = await createListing();
    return operatorClient.post("/clinic/listings", {
        treatmentId: treatment.id,
        doctorIds: [doctor.id],
        title: "埋线双眼皮",
        inclusions: "麻醉、复诊",
        durationMinutes: 45,
        priceCny: 398_000,
        depositCny: 50_000,
        insured: true,
        ...overrides,
    });
}

describe("POST /clinic/listings", () => {
    it("puts the listing on sale", async () => {
        const { body } = await postListing();

        expect((await guestClient.get(`/listings/${body.id}`)).body.priceCny).toBe(398_000);
    });

    it("refuses a deposit above the price", async () => {
        expect((await postListing({ depositCny: 398_001 })).body.code).toBe("deposit_exceeds_price");
    });

    it("refuses a doctor outside the team", async () => {
        const { doctor } = await createDoctor();

        expect((await postListing({ doctorIds: [doctor.id] })).body.code).toBe("listing_doctor_not_in_team");
    });

    it("refuses an unknown treatment", async () => {
        expect((await postListing({ treatmentId: crypto.randomUUID() })).body.code).toBe("listing_treatment_unknown");
    });
});

describe("PATCH /clinic/listings/:id", () => {
    it("records the replaced price", async () => {
        const { listing, operatorClient } = await createListing({ priceCny: 680_000 });

        await operatorClient.patch(`/clinic/listings/${listing.id}`, { priceCny: 720_000 });

        expect(await database.select().from(listingPriceHistory)).toMatchObject([{ priceCny: 680_000 }]);
    });

    it("records no history when the price is unchanged", async () => {
        const { listing, operatorClient } = await createListing();

        await operatorClient.patch(`/clinic/listings/${listing.id}`, { priceCny: listing.priceCny, title: "新标题" });

        expect(await database.$count(listingPriceHistory)).toBe(0);
    });

    it("refuses a price below the stored deposit", async () => {
        const { listing, operatorClient } = await createListing({ depositCny: 100_000 });

        const response = await operatorClient.patch(`/clinic/listings/${listing.id}`, { priceCny: 99_999 });

        expect(response.body.code).toBe("deposit_exceeds_price");
    });

    it("hides a deactivated listing from the public", async () => {
        const { listing, operatorClient } = await createListing();

        await operatorClient.patch(`/clinic/listings/${listing.id}`, { active: false });

        expect((await guestClient.get(`/listings/${listing.id}`)).status).toBe(404);
    });

    it("refuses to reactivate a listing whose doctor left", async () => {
        const { listing, clinic, doctor, operatorClient } = await createListing();
        await removeMembership(database, { clinicId: clinic.id, doctorId: doctor.id });
        await deactivateListings(database, { clinicId: clinic.id, doctorId: doctor.id });

        const response = await operatorClient.patch(`/clinic/listings/${listing.id}`, { active: true });

        expect(response.body.code).toBe("listing_doctor_not_in_team");
    });

    it("answers 404 for another clinic's listing", async () => {
        const { listing } = await createListing();
        const { operatorClient } = await createClinic();

        expect((await operatorClient.patch(`/clinic/listings/${listing.id}`, { priceCny: 1 })).status).toBe(404);
    });
});

describe("GET /clinic/listings", () => {
    it("omits an archived listing", async () => {
        const { listing, operatorClient } = await createListing();

        await operatorClient.delete(`/clinic/listings/${listing.id}`);

        expect((await operatorClient.get("/clinic/listings")).body.items).toEqual([]);
    });

    it("filters by active", async () => {
        const { clinic, treatment, operatorClient } = await createListing();
        const inactive = await insertListing({ clinicId: clinic.id, treatmentId: treatment.id, active: false });

        expect((await operatorClient.get("/clinic/listings?active=false")).body.items).toMatchObject([
            { id: inactive.id },
        ]);
    });

    it("continues from the cursor to older listings", async () => {
        const { listing, clinic, treatment, operatorClient } = await createListing();
        await insertListing({ clinicId: clinic.id, treatmentId: treatment.id });
        const firstPage = await operatorClient.get("/clinic/listings?limit=1");

        const { body } = await operatorClient.get(`/clinic/listings?limit=1&cursor=${firstPage.body.nextCursor}`);

        expect(body).toMatchObject({ items: [{ id: listing.id }], nextCursor: null });
    });
});

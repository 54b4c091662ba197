import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { clinics, doctors } from "@/modules/catalog/tables";
import { createListing } from "../factories/catalog";
import { guestClient } from "../support/api-client";
import { listAllIds } from "../support/list-ids";
import { database, SHANGHAI } from "../support/test-server";

describe.each(["pending", "rejected"] as const)("a %s clinic with an active listing", (verification) => {
    async function createHiddenClinicListing() {
        const fixture = await createListing();
        await database.update(clinics).set({ verification, curated: true }).where(eq(clinics.id, fixture.clinic.id));
        return fixture;
    }

    it("appears in no list", async () => {
        const { clinic, listing } = await createHiddenClinicListing();
        const paths = [
            "/clinics",
            `/clinics?ids=${clinic.id}`,
            `/cities/${SHANGHAI}/clinic-locations`,
            "/listings",
            `/listings?ids=${listing.id}`,
            `/treatments?clinicId=${clinic.id}`,
            `/doctors?clinicId=${clinic.id}`,
            `/doctors?cityCode=${SHANGHAI}`,
        ];

        for (const path of paths) expect(await listAllIds(path), path).toEqual([]);
    });

    it("has no detail, and neither has its listing", async () => {
        const { clinic, listing } = await createHiddenClinicListing();

        expect((await guestClient.get(`/clinics/${clinic.id}`)).status).toBe(404);
        expect((await guestClient.get(`/listings/${listing.id}`)).status).toBe(404);
    });

    it("contributes to no price range or insurance badge", async () => {
        const { treatment } = await createHiddenClinicListing();

        const response = await guestClient.get(`/treatments/${treatment.id}?cityCode=${SHANGHAI}`);

        expect(response.body).toMatchObject({ priceRange: null, insured: false });
    });

    it("is not named on its doctor's profile", async () => {
        const { doctor } = await createHiddenClinicListing();

        const response = await guestClient.get(`/doctors/${doctor.id}`);

        expect(response.body).toMatchObject({ clinicName: null, clinicIds: [], clinics: [] });
    });

    it("is not on Home", async () => {
        await createHiddenClinicListing();

        expect((await guestClient.get(`/home?cityCode=${SHANGHAI}`)).body.curatedClinics).toEqual([]);
    });

    it("does not mark its city as having clinics", async () => {
        await createHiddenClinicListing();

        const response = await guestClient.get("/cities");

        expect(response.body.items).toContainEqual(expect.objectContaining({ code: SHANGHAI, hasClinics: false }));
    });
});

describe.each(["pending", "rejected"] as const)("a %s doctor", (verification) => {
    async function createHiddenDoctorListing() {
        const fixture = await createListing();
        await database.update(doctors).set({ verification }).where(eq(doctors.id, fixture.doctor.id));
        return fixture;
    }

    it("appears in no list", async () => {
        const { doctor } = await createHiddenDoctorListing();

        expect(await listAllIds("/doctors")).toEqual([]);
        expect(await listAllIds(`/doctors?ids=${doctor.id}`)).toEqual([]);
    });

    it("has no detail", async () => {
        const { doctor } = await createHiddenDoctorListing();

        expect((await guestClient.get(`/doctors/${doctor.id}`)).status).toBe(404);
    });

    it("is not among the doctors of a clinic or a listing", async () => {
        const { clinic, listing } = await createHiddenDoctorListing();

        expect((await guestClient.get(`/clinics/${clinic.id}`)).body.doctors).toEqual([]);
        expect((await guestClient.get(`/listings/${listing.id}`)).body.doctors).toEqual([]);
    });
});

describe("an inactive listing", () => {
    it("has no detail", async () => {
        const { listing } = await createListing({ active: false });

        expect((await guestClient.get(`/listings/${listing.id}`)).status).toBe(404);
    });

    it("contributes to none of its clinic's figures", async () => {
        const { clinic } = await createListing({ active: false });

        const response = await guestClient.get(`/clinics/${clinic.id}`);

        expect(response.body).toMatchObject({ listingCount: 0, minPrice: null, insured: false });
    });
});

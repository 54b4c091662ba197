import { describe, expect, it } from "vitest";
import { clinicDiaryTotals } from "@/modules/diaries/tables";
import { clinicFeedbackTotals } from "@/modules/orders/feedback/tables";
import { createClinic, createListing, createTreatment, insertListing } from "../factories/catalog";
import { guestClient } from "../support/api-client";
import { listAllIds } from "../support/list-ids";
import { BEIJING, database, SHANGHAI } from "../support/test-server";

async function createClinicWithTotals(totals: Omit<typeof clinicFeedbackTotals.$inferInsert, "clinicId">) {
    const { clinic } = await createClinic();
    await database.insert(clinicFeedbackTotals).values({ clinicId: clinic.id, ...totals });
    return clinic;
}

async function getClinicBody(clinicId: string) {
    return (await guestClient.get(`/clinics/${clinicId}`)).body;
}

describe("GET /clinics", () => {
    it("pages through clinics by rating, with the unrated last", async () => {
        const best = await createClinicWithTotals({ ratingCount: 3, ratingSum: 14 });
        const unrated = (await createClinic()).clinic;
        const worst = await createClinicWithTotals({ ratingCount: 3, ratingSum: 7 });

        expect(await listAllIds("/clinics?limit=1")).toEqual([best.id, worst.id, unrated.id]);
    });

    it("lists only the curated clinics of the city", async () => {
        const { clinic } = await createClinic({ curated: true });
        await createClinic({ curated: false });
        await createClinic({ curated: true, cityCode: BEIJING });

        expect(await listAllIds(`/clinics?cityCode=${SHANGHAI}&curated=true`)).toEqual([clinic.id]);
    });

    it("filters by an offered treatment or its category", async () => {
        await createListing();
        const { clinic } = await createClinic();
        const treatment = await createTreatment({ category: "skin" });
        await insertListing({ clinicId: clinic.id, treatmentId: treatment.id });

        expect(await listAllIds(`/clinics?treatmentId=${treatment.id}`)).toEqual([clinic.id]);
        expect(await listAllIds("/clinics?category=skin")).toEqual([clinic.id]);
    });
});

describe("GET /clinics/:id", () => {
    it("gives the mean rating to one decimal, with its count", async () => {
        const { id } = await createClinicWithTotals({ ratingCount: 3, ratingSum: 14 });

        expect(await getClinicBody(id)).toMatchObject({ rating: 4.7, ratingCount: 3 });
    });

    it("follows a change of the rating totals", async () => {
        const { id } = await createClinicWithTotals({ ratingCount: 1, ratingSum: 5 });

        await database.update(clinicFeedbackTotals).set({ ratingCount: 2, ratingSum: 7 });

        expect((await getClinicBody(id)).rating).toBe(3.5);
    });

    it("has no rating without answers", async () => {
        const { clinic } = await createClinic();

        expect(await getClinicBody(clinic.id)).toMatchObject({ rating: null, ratingCount: 0 });
    });

    it("withholds both match rates at 4 answers", async () => {
        const totals = { priceSampleCount: 4, priceMatchCount: 4, doctorSampleCount: 4, doctorMatchCount: 4 };
        const { id } = await createClinicWithTotals(totals);

        expect(await getClinicBody(id)).toMatchObject({ priceMatchRate: null, doctorMatchRate: null });
    });

    it("shows both match rates at 5 answers", async () => {
        const totals = { priceSampleCount: 5, priceMatchCount: 3, doctorSampleCount: 5, doctorMatchCount: 4 };
        const { id } = await createClinicWithTotals(totals);

        expect(await getClinicBody(id)).toMatchObject({
            priceMatchRate: { matchCount: 3, sampleCount: 5 },
            doctorMatchRate: { matchCount: 4, sampleCount: 5 },
        });
    });

    it("gives the diary count", async () => {
        const { clinic } = await createClinic();
        await database.insert(clinicDiaryTotals).values({ clinicId: clinic.id, diaryCount: 12 });

        expect((await getClinicBody(clinic.id)).diaryCount).toBe(12);
    });

    it("describes only its own doctors and listings", async () => {
        await createListing({ priceCny: 200_000 });
        const { clinic, doctor } = await createListing({ priceCny: 680_000 });

        expect(await getClinicBody(clinic.id)).toMatchObject({
            minPrice: 680_000,
            listingCount: 1,
            doctors: [{ id: doctor.id, name: "Shen Yiran", specialties: ["eye"] }],
        });
    });

    it("falls back to the entered text when there is no English version", async () => {
        const { clinic } = await createClinic({ nameEn: null });

        expect((await getClinicBody(clinic.id)).name).toBe("兰亭医疗美容");
    });

    it("does not expose the licence documents", async () => {
        const licencePhotoKey = crypto.randomUUID();
        const { clinic } = await createClinic({ licencePhotoKeys: [licencePhotoKey] });

        expect(JSON.stringify(await getClinicBody(clinic.id))).not.toContain(licencePhotoKey);
    });
});

it("lists the coordinates of one city's clinics", async () => {
    const { clinic } = await createClinic({ lat: 31.2, lng: 121.4 });
    await createClinic({ cityCode: BEIJING });

    const response = await guestClient.get(`/cities/${SHANGHAI}/clinic-locations`);

    expect(response.body.items).toEqual([{ id: clinic.id, curated: false, lat: 31.2, lng: 121.4 }]);
});

import { expect, it } from "vitest";
import { treatmentPopularity } from "@/modules/orders/feedback/tables";
import { createClinic, createListing, createTreatment } from "../factories/catalog";
import { createPendingDiary, createPublishedDiary, createVerifiedDiary } from "../factories/diaries";
import { guestClient } from "../support/api-client";
import { BEIJING, database, SHANGHAI } from "../support/test-server";

async function getHomeBody() {
    return (await guestClient.get(`/home?cityCode=${SHANGHAI}`)).body;
}

it("has empty sections on an empty marketplace", async () => {
    expect(await getHomeBody()).toEqual({ popularTreatments: [], curatedClinics: [], cases: [], diaries: [] });
});

it("leads with the city's most popular treatment and its prices", async () => {
    await createTreatment();
    const { treatment } = await createListing({ priceCny: 460_000 });
    await database.insert(treatmentPopularity).values({ cityCode: SHANGHAI, treatmentId: treatment.id, orderCount: 2 });

    expect((await getHomeBody()).popularTreatments[0]).toMatchObject({
        id: treatment.id,
        priceRange: { min: 460_000 },
    });
});

it("shows only the curated clinics of the city", async () => {
    const { clinic } = await createClinic({ curated: true });
    await createClinic({ curated: false });
    await createClinic({ curated: true, cityCode: BEIJING });

    expect((await getHomeBody()).curatedClinics).toMatchObject([{ id: clinic.id }]);
});

it("shows published diaries and no pending one", async () => {
    await createPendingDiary();
    const { diary } = await createPublishedDiary();

    expect((await getHomeBody()).diaries).toMatchObject([{ id: diary.id }]);
});

it("shows a case among the cases only", async () => {
    const { diary } = await createVerifiedDiary([{ dayNumber: 1 }, { dayNumber: 7 }, { dayNumber: 30 }]);

    expect(await getHomeBody()).toMatchObject({ cases: [{ id: diary.id }], diaries: [] });
});

import { describe, expect, it } from "vitest";
import { createReviewer, createUser } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import { createPublishedDiary, createVerifiedDiary, publishEntries } from "../factories/diaries";
import { createRedeemedOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { BEIJING, dependencies, runQueuedJobs, SHANGHAI } from "../support/test-server";
import { searchAllPages, searchIds } from "./search-requests";

const ENTRY = { dayNumber: 7, text: "我上周做了双眼皮手术，今天拆线，整体感觉比想象中轻松很多。" };

/** The treatment's names share no character with the queries, so a match can only come from the entry. */
async function createUnverifiedDiary() {
    const treatment = await createTreatment({ name: "光子嫩肤", nameEn: "IPL", category: "skin" });
    const { user, client } = await createUser();
    const diaryId = await publishEntries(client, { treatmentId: treatment.id, entries: [ENTRY] });
    return { diaryId, author: user, treatment };
}

async function createDiaryInCity(cityCode: string) {
    const { order, buyerClient } = await createRedeemedOrder({ cityCode });
    return publishEntries(buyerClient, { orderId: order.id, entries: [ENTRY] });
}

describe("GET /search: diaries", () => {
    it.each(["双眼皮", "眼"])("finds a diary by %s inside a sentence", async (query) => {
        const { diaryId } = await createUnverifiedDiary();

        expect(await searchIds({ query, type: "diary" })).toEqual([diaryId]);
    });

    it("does not treat % as a wildcard", async () => {
        await createUnverifiedDiary();

        expect(await searchIds({ query: "%", type: "diary" })).toEqual([]);
    });

    it("omits a diary that awaits review", async () => {
        const { order, buyerClient } = await createRedeemedOrder();
        const headers = { "idempotency-key": "first" };
        const response = await buyerClient.post("/diaries", { orderId: order.id, entries: [ENTRY] }, { headers });

        expect(response.body.status).toBe("pending");
        expect(await searchIds({ query: "双眼皮", type: "diary" })).toEqual([]);
    });

    it("omits the diaries of a blocked author", async () => {
        const { author } = await createUnverifiedDiary();
        const { client } = await createUser();
        await client.put(`/me/blocks/${author.id}`);

        expect(await searchIds({ query: "双眼皮", type: "diary" }, client)).toEqual([]);
    });

    it("lists the filtered city's diaries before those without a city, and none of another city", async () => {
        const shanghaiDiaryId = await createDiaryInCity(SHANGHAI);
        await createDiaryInCity(BEIJING);
        const { diaryId } = await createUnverifiedDiary();

        const ids = await searchAllPages({ query: "拆线", type: "diary", cityCode: SHANGHAI, limit: 1 });

        expect(ids).toEqual([shanghaiDiaryId, diaryId]);
    });

    it("pages through diaries published a millisecond apart, newest first", async () => {
        const expectedIds: string[] = [];
        for (let diaryIndex = 0; diaryIndex < 3; diaryIndex++) {
            dependencies.clock.advance(1);
            expectedIds.unshift((await createUnverifiedDiary()).diaryId);
        }

        expect(await searchAllPages({ query: "拆线", type: "diary", limit: 1 })).toEqual(expectedIds);
    });
});

describe("after a name changes", () => {
    it("finds a diary by an alias that is added to its treatment", async () => {
        const { diary } = await createPublishedDiary();
        const reviewer = await createReviewer();

        await reviewer.client.patch(`/review/treatments/${diary.treatmentId}`, { aliases: ["blepharoplasty"] });
        await runQueuedJobs();

        expect(await searchIds({ query: "blepharoplasty", type: "diary" })).toEqual([diary.id]);
    });

    it("finds a diary by its doctor's new name", async () => {
        const { diary, doctor, doctorUser, doctorClient } = await createVerifiedDiary();
        const licencePhotoKeys = [await createPhoto(doctorUser.id)];
        await doctorClient.put("/doctor/identity-change", {
            name: "沈若溪",
            nameEn: "Shen Ruoxi",
            licenceNo: doctor.licenceNo,
            licencePhotoKeys,
        });
        const reviewer = await createReviewer();

        await reviewer.client.post(`/review/doctors/${doctor.id}/identity-change/decision`, { decision: "approve" });
        await runQueuedJobs();

        expect(await searchIds({ query: "ruoxi", type: "diary" })).toEqual([diary.id]);
    });
});

import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { clinics, doctors } from "@/modules/catalog/tables";
import { createUser } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import {
    approveDiary,
    buildEntry,
    createPendingDiary,
    createPublishedDiary,
    createVerifiedDiary,
    decideDiary,
    listDiaryIds,
} from "../factories/diaries";
import { createPhoto } from "../factories/photos";
import { guestClient, IN_CHINESE } from "../support/api-client";
import { database } from "../support/test-server";

function buildEntries(dayNumbers: number[]) {
    return dayNumbers.map((dayNumber) => ({ dayNumber }));
}

describe("GET /diaries", () => {
    it("lists a diary only after approval", async () => {
        const { diary } = await createPendingDiary();
        expect(await listDiaryIds(guestClient)).toEqual([]);

        await approveDiary(diary.id);

        expect(await listDiaryIds(guestClient)).toEqual([diary.id]);
    });

    it.each(["verified", "treatmentId", "clinicId", "doctorId"])("filters by %s", async (filterName) => {
        const { diary } = await createVerifiedDiary();
        await createPublishedDiary();

        expect(await listDiaryIds(guestClient, `${filterName}=${diary[filterName]}`)).toEqual([diary.id]);
    });

    it("filters by category", async () => {
        const { diary } = await createPublishedDiary({ treatmentId: (await createTreatment({ category: "nose" })).id });
        await createPublishedDiary();

        expect(await listDiaryIds(guestClient, "category=nose")).toEqual([diary.id]);
    });

    it("pages through diaries of one timestamp without a gap or repeat", async () => {
        const fixtures = [await createPublishedDiary(), await createPublishedDiary(), await createPublishedDiary()];
        const { body: firstPage } = await guestClient.get("/diaries?limit=2");

        const remainingIds = await listDiaryIds(guestClient, `limit=2&cursor=${firstPage.nextCursor}`);

        expect([firstPage.items[0].id, firstPage.items[1].id, ...remainingIds]).toEqual(
            fixtures.map(({ diary }) => diary.id).reverse(),
        );
    });

    it("uses the latest photo as the cover and the day 0 photo as the before photo", async () => {
        const author = await createUser();
        const [beforePhotoKey, coverPhotoKey] = [await createPhoto(author.user.id), await createPhoto(author.user.id)];
        await createPublishedDiary({
            author,
            entries: [
                { dayNumber: 7, photoKeys: [coverPhotoKey] },
                { dayNumber: 9 },
                { dayNumber: 0, photoKeys: [beforePhotoKey] },
            ],
        });

        const [summary] = (await guestClient.get("/diaries")).body.items;

        expect(summary).toMatchObject({ coverPhotoKey, coverDayNumber: 7, beforePhotoKey, lastDayNumber: 9 });
    });

    it("names the treatment in the request's language", async () => {
        await createPublishedDiary();

        expect((await guestClient.get("/diaries", IN_CHINESE)).body.items[0].treatment.name).toBe("双眼皮手术");
    });

    it("omits the diaries of a blocked author for the blocker alone", async () => {
        const { diary, author } = await createPublishedDiary();
        const { client } = await createUser();

        await client.put(`/me/blocks/${author.id}`);

        expect(await listDiaryIds(client)).toEqual([]);
        expect(await listDiaryIds((await createUser()).client)).toEqual([diary.id]);
    });
});

describe("cases", () => {
    it.each([
        [[0, 7, 14], 1],
        [[0, 7, 13], 0],
        [[0, 14], 0],
    ])(
        "counts a verified diary with days %j as %i case at a recovery time of 14 days",
        async (dayNumbers, caseCount) => {
            await createVerifiedDiary(buildEntries(dayNumbers));

            expect(await listDiaryIds(guestClient, "isCase=true")).toHaveLength(caseCount);
        },
    );

    it("excludes an unverified diary", async () => {
        await createPublishedDiary({ entries: buildEntries([0, 7, 30]) });

        expect(await listDiaryIds(guestClient, "isCase=true")).toEqual([]);
    });

    it("does not count a pending entry", async () => {
        const { diary, buyerClient } = await createVerifiedDiary(buildEntries([0, 7]));

        await buyerClient.patch(`/diaries/${diary.id}`, { entries: [buildEntry({ dayNumber: 30 })] });

        expect(await listDiaryIds(guestClient, "isCase=true")).toEqual([]);
    });
});

describe("GET /diaries/:id", () => {
    it("lists entries in day order", async () => {
        const { diary } = await createPublishedDiary({ entries: buildEntries([7, 0, 3]) });

        expect((await guestClient.get(`/diaries/${diary.id}`)).body.entries).toMatchObject(buildEntries([0, 3, 7]));
    });

    it("gives readers the same approved entries as the author", async () => {
        const { diary } = await createPublishedDiary();

        expect((await guestClient.get(`/diaries/${diary.id}`)).body.entries).toEqual(diary.entries);
    });

    it("labels a revoked clinic and doctor as no longer listed", async () => {
        const { diary, clinic, doctor } = await createVerifiedDiary();
        await database.update(clinics).set({ verification: "rejected" }).where(eq(clinics.id, clinic.id));
        await database.update(doctors).set({ verification: "rejected" }).where(eq(doctors.id, doctor.id));

        const response = await guestClient.get(`/diaries/${diary.id}`);

        expect(response.body).toMatchObject({
            verified: true,
            clinic: { isListed: false },
            doctor: { isListed: false },
        });
    });
});

describe("a clinic's diary count", () => {
    async function getDiaryCount(clinicId: string) {
        return (await guestClient.get(`/clinics/${clinicId}`)).body.diaryCount;
    }

    it("counts a verified diary once, however many entries are approved", async () => {
        const { diary, clinic, buyerClient } = await createVerifiedDiary();
        await buyerClient.patch(`/diaries/${diary.id}`, { entries: [buildEntry({ dayNumber: 7 })] });

        await approveDiary(diary.id);

        expect(await getDiaryCount(clinic.id)).toBe(1);
    });

    it("decreases when the diary is hidden", async () => {
        const { diary, clinic } = await createVerifiedDiary();

        await decideDiary(diary.id, { decision: "reject", reason: "It is an advertisement." });

        expect(await getDiaryCount(clinic.id)).toBe(0);
    });

    it("decreases when the diary is deleted", async () => {
        const { diary, clinic, buyerClient } = await createVerifiedDiary();

        await buyerClient.delete(`/diaries/${diary.id}`);

        expect(await getDiaryCount(clinic.id)).toBe(0);
    });
});

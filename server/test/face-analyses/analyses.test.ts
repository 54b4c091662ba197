import { describe, expect, it } from "vitest";
import { SKIN_CARE_SLUG, TREATMENT_SLUGS } from "@/adapters/face/assessment";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { treatments } from "@/modules/catalog/tables";
import { purgeUnsavedAnalyses, UNSAVED_LIFETIME_MS } from "@/modules/face-analyses/retention";
import { faceAnalyses } from "@/modules/face-analyses/tables";
import { ORIGINAL_VARIANT } from "@/modules/media/variants";
import { DAY_MS } from "@/utils/time";
import { createReviewer, createUser } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import { createFaceAnalysis } from "../factories/face-analyses";
import { createPhoto } from "../factories/photos";
import { createSolidImage, uploadPhoto } from "../media/uploads";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

async function isPhotoStored(photoKey: string) {
    await runQueuedJobs();
    return (await dependencies.photoStore.read(photoKey, ORIGINAL_VARIANT)) !== undefined;
}

async function analyzeTwoFacePhoto() {
    const { client } = await createUser();
    const { photoKey } = (await uploadPhoto(client, await createSolidImage().jpeg().toBuffer(), "two-faces.jpg")).body;
    return { photoKey, response: await client.post("/face-analyses", { photoKey, consentVersion: 1 }) };
}

describe("POST /face-analyses", () => {
    it("labels the fake analyzer's fixed result as a sample", async () => {
        const { analysis } = await createFaceAnalysis();

        expect(analysis).toMatchObject({ beautyType: "soft_classic", isSample: true, saved: false });
    });

    it("describes the suggested treatments", async () => {
        await createTreatment({ slug: SKIN_CARE_SLUG, nameEn: "Skin booster" });

        expect((await createFaceAnalysis()).analysis.suggestedTreatments).toMatchObject([{ name: "Skin booster" }]);
    });

    it("suggests only treatments of the reference catalogue", async () => {
        await loadReferenceData(dependencies);

        const slugs = (await database.select().from(treatments)).map(({ slug }) => slug);

        expect(slugs).toEqual(expect.arrayContaining([SKIN_CARE_SLUG, ...Object.values(TREATMENT_SLUGS)]));
    });

    it("returns the single-face error for a photo named two-faces", async () => {
        const { response } = await analyzeTwoFacePhoto();

        expect(response.body.message).toBe("Please use a photo with one face.");
    });

    it("keeps no record and no photo after an error", async () => {
        const { photoKey } = await analyzeTwoFacePhoto();

        expect(await database.$count(faceAnalyses)).toBe(0);
        expect(await isPhotoStored(photoKey)).toBe(false);
    });

    it("returns the first analysis when the request is retried", async () => {
        const { analysis, client } = await createFaceAnalysis();

        const response = await client.post("/face-analyses", { photoKey: analysis.photoKey, consentVersion: 1 });

        expect(response.body.id).toBe(analysis.id);
    });

    it("neither analyses nor deletes another user's photo", async () => {
        const photoKey = await createPhoto((await createUser()).user.id);

        const response = await (await createUser()).client.post("/face-analyses", { photoKey, consentVersion: 1 });

        expect(response.body.code).toBe("photo_unavailable");
        expect(await isPhotoStored(photoKey)).toBe(true);
    });
});

describe("saved analyses", () => {
    it("lists a saved analysis and omits an unsaved one", async () => {
        const account = await createUser();
        const { analysis } = await createFaceAnalysis({ account, saved: true });
        await createFaceAnalysis({ account });

        expect((await account.client.get("/face-analyses")).body.items).toMatchObject([{ id: analysis.id }]);
    });

    it("deletes the record and the photo file", async () => {
        const { analysis, client } = await createFaceAnalysis({ saved: true });

        await client.delete(`/face-analyses/${analysis.id}`);

        expect((await client.get("/face-analyses")).body.items).toEqual([]);
        expect(await isPhotoStored(analysis.photoKey)).toBe(false);
    });

    it("answers 404 to a reviewer on every route", async () => {
        const { analysis } = await createFaceAnalysis({ saved: true });
        const { client } = await createReviewer();

        const responses = await Promise.all([
            client.get(`/face-analyses/${analysis.id}`),
            client.post(`/face-analyses/${analysis.id}/save`),
            client.delete(`/face-analyses/${analysis.id}`),
            client.get(`/media/${analysis.photoKey}`),
        ]);

        expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    });
});

describe("purgeUnsavedAnalyses", () => {
    it.each([
        { saved: false, elapsedMs: UNSAVED_LIFETIME_MS - 1, isKept: true },
        { saved: false, elapsedMs: UNSAVED_LIFETIME_MS, isKept: false },
        { saved: true, elapsedMs: DAY_MS, isKept: true },
    ])("with saved=$saved after $elapsedMs ms, kept=$isKept", async ({ saved, elapsedMs, isKept }) => {
        const { analysis } = await createFaceAnalysis({ saved });
        dependencies.clock.advance(elapsedMs);

        await purgeUnsavedAnalyses(dependencies);

        expect(await database.$count(faceAnalyses)).toBe(isKept ? 1 : 0);
        expect(await isPhotoStored(analysis.photoKey)).toBe(isKept);
    });
});

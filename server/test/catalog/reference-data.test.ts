import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { loadReferenceData, REFERENCE_TREATMENTS } from "@/modules/catalog/reference-data/load";
import { CATEGORIES, treatments } from "@/modules/catalog/tables";
import { photos } from "@/modules/media/tables";
import { guestClient, IN_CHINESE } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

it("has treatments in every category", () => {
    expect(new Set(REFERENCE_TREATMENTS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

it("serves a treatment's image to guests", async () => {
    await loadReferenceData(dependencies);
    const [treatment] = (await guestClient.get("/treatments")).body.items;

    expect((await guestClient.get(`/media/${treatment.photoKey}`)).status).toBe(200);
});

it("lists a city with its name in both languages and in pinyin", async () => {
    await loadReferenceData(dependencies);

    const response = await guestClient.get("/cities", IN_CHINESE);

    expect(response.body.items).toContainEqual(
        expect.objectContaining({ code: "230100", name: "哈尔滨", nameEn: "Harbin", pinyin: "haerbin" }),
    );
});

it("stores each treatment and image once when two loads run concurrently", async () => {
    await Promise.all([loadReferenceData(dependencies), loadReferenceData(dependencies)]);

    expect(await database.$count(treatments)).toBe(REFERENCE_TREATMENTS.length);
    expect(await database.$count(photos)).toBe(REFERENCE_TREATMENTS.length);
});

it("keeps a reviewer's edit on the next load", async () => {
    const isRhinoplasty = eq(treatments.slug, "rhinoplasty");
    await loadReferenceData(dependencies);
    await database.update(treatments).set({ risksEn: "Revised risks." }).where(isRhinoplasty);

    await loadReferenceData(dependencies);

    expect(await database.select().from(treatments).where(isRhinoplasty)).toMatchObject([
        { risksEn: "Revised risks." },
    ]);
});

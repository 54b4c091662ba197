import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { indexTreatments } from "@/modules/catalog/search-index";
import { clinics, doctors, listings, treatments } from "@/modules/catalog/tables";
import { createClinic, createDoctor, createListing, createTreatment, insertListing } from "../factories/catalog";
import { BEIJING, database, SHANGHAI } from "../support/test-server";
import { requestSearch, searchAllPages, searchIds } from "./search-requests";

describe("GET /search: matching", () => {
    it.each(["双眼皮", "眼", "shuangyanpi", "shuang yan pi", "double eyelid", "doub", "eyelid DOUBLE", "兰亭 双眼皮"])(
        "finds a double eyelid listing by %s",
        async (query) => {
            const { listing } = await createListing();

            expect(await searchIds({ query, type: "listing" })).toEqual([listing.id]);
        },
    );

    it("finds a treatment by full-width letters", async () => {
        const treatment = await createTreatment({ name: "肉毒素", nameEn: "Botulinum toxin", aliases: ["Botox"] });

        expect(await searchIds({ query: "ＢＯＴＯＸ" })).toEqual([treatment.id]);
    });

    it("finds existing listings by an alias that is added to their treatment", async () => {
        const { listing, treatment } = await createListing();
        await database.update(treatments).set({ aliases: ["重睑术"] });
        await indexTreatments(database, [treatment.id]);

        expect(await searchIds({ query: "重睑", type: "listing" })).toEqual([listing.id]);
    });

    it.each(["%", "_", "'", "\\", "!&|:*()", "双%皮肤", "double nose"])("finds nothing for %s", async (query) => {
        await createListing();

        expect(await searchIds({ query })).toEqual([]);
    });

    it("ranks a title match before an older listing that matches only by its treatment", async () => {
        const { listing, clinic, treatment } = await createListing({ title: "三点定位", titleEn: null });
        const titleMatch = await insertListing({ clinicId: clinic.id, treatmentId: treatment.id, title: "切开双眼皮" });

        expect(await searchIds({ query: "双眼皮", type: "listing" })).toEqual([titleMatch.id, listing.id]);
    });

    it("finds only the clinics and doctors that offer a matching treatment", async () => {
        const { treatment, clinic, doctor, listing } = await createListing();
        await createClinic();
        await createDoctor({ clinicId: clinic.id });

        const { body } = await requestSearch({ query: "eyelid" });

        expect(body.items).toMatchObject([
            { type: "treatment", id: treatment.id },
            { type: "clinic", id: clinic.id },
            { type: "doctor", id: doctor.id },
            { type: "listing", id: listing.id },
        ]);
    });

    it("finds a clinic by its address when no name matches", async () => {
        const { clinic } = await createClinic({ address: "愚园路 88 号" });

        expect(await searchIds({ query: "愚园路" })).toEqual([clinic.id]);
    });

    it("finds a doctor by the pinyin of their name", async () => {
        const { doctor } = await createDoctor({ nameEn: null });

        expect(await searchIds({ query: "shenyiran" })).toEqual([doctor.id]);
    });
});

describe("GET /search: visibility", () => {
    it("omits a rejected clinic and its listings", async () => {
        await createListing();
        await database.update(clinics).set({ verification: "rejected" });

        expect(await searchIds({ query: "兰亭" })).toEqual([]);
    });

    it("omits a doctor who is not verified", async () => {
        const { doctor } = await createListing();
        await database.update(doctors).set({ verification: "pending" }).where(eq(doctors.id, doctor.id));

        expect(await searchIds({ query: "沈怡然" })).toEqual([]);
    });

    it("omits an inactive listing and the providers that only it matched", async () => {
        const { treatment } = await createListing({ active: false });

        expect(await searchIds({ query: "双眼皮" })).toEqual([treatment.id]);
    });
});

describe("GET /search: filters", () => {
    it("keeps the treatment but no provider or listing of another city", async () => {
        const { treatment } = await createListing({ cityCode: BEIJING });

        expect(await searchIds({ query: "双眼皮", cityCode: SHANGHAI })).toEqual([treatment.id]);
    });

    it.each([
        { filters: { category: "eye" }, expectedCount: 4 },
        { filters: { category: "nose" }, expectedCount: 0 },
        { filters: { minPrice: 680_000, maxPrice: 680_000 }, expectedCount: 4 },
        { filters: { minPrice: 680_001 }, expectedCount: 0 },
        { filters: { maxPrice: 679_999 }, expectedCount: 0 },
    ])("returns $expectedCount results for $filters", async ({ filters, expectedCount }) => {
        await createListing({ priceCny: 680_000 });

        expect(await searchIds({ query: "双眼皮", cityCode: SHANGHAI, ...(filters as object) })).toHaveLength(
            expectedCount,
        );
    });

    it("applies the filters alone when there is no query", async () => {
        const { listing } = await createListing({ cityCode: BEIJING });
        await createListing();

        expect(await searchIds({ type: "listing", cityCode: BEIJING })).toEqual([listing.id]);
    });

    it.each([{ query: "a\u0000" }, { type: "order" }, { minPrice: "-1" }, { cursor: "abc" }])(
        "answers 400 for %o",
        async (parameters) => {
            expect((await requestSearch({ query: "眼", ...(parameters as object) })).status).toBe(400);
        },
    );
});

describe("GET /search: pages", () => {
    it.each([1, 3, 20])("returns each result of every type and tier once with limit %i", async (limit) => {
        const expectedIds: string[] = [];
        for (const title of ["切开双眼皮", "三点定位", "埋线双眼皮", "韩式微创"]) {
            const { treatment, clinic, doctor, listing } = await createListing({ title, titleEn: null });
            expectedIds.push(treatment.id, clinic.id, doctor.id, listing.id);
        }

        expect((await searchAllPages({ query: "双眼皮", limit })).sort()).toEqual(expectedIds.sort());
    });

    it("pages through the doctors of one city in the order in which they joined", async () => {
        const first = await createListing({ cityCode: SHANGHAI });
        await createListing({ cityCode: BEIJING });
        const second = await createListing({ cityCode: SHANGHAI });

        const ids = await searchAllPages({ query: "医生", type: "doctor", cityCode: SHANGHAI, limit: 1 });

        expect(ids).toEqual([first.doctor.id, second.doctor.id]);
    });

    it("finds a rare term that lies beyond the bounded scan", async () => {
        const { id: _id, ...values } = (await createListing()).listing;
        await database.insert(listings).values(Array.from({ length: 500 }, () => values));
        const rareListing = await insertListing({ ...values, title: "泪沟填充" });

        expect(await searchIds({ query: "泪沟", type: "listing", limit: 2 })).toEqual([rareListing.id]);
    });
});

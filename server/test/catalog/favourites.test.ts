import { describe, expect, it } from "vitest";
import { clinics } from "@/modules/catalog/tables";
import { SECOND_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { createClinic, createListing, createTreatment } from "../factories/catalog";
import { database, dependencies } from "../support/test-server";

describe("favourites", () => {
    it.each(["treatment", "clinic", "doctor"] as const)("lists a %s that was added twice once", async (type) => {
        const { id } = (await createListing())[type];
        const { client } = await createUser();

        await client.put(`/favourites/${type}/${id}`);
        await client.put(`/favourites/${type}/${id}`);

        expect((await client.get(`/favourites?type=${type}`)).body.items).toMatchObject([{ type, id }]);
    });

    it("pages from the most recently added", async () => {
        const [first, second] = [await createTreatment(), await createTreatment()];
        const { client } = await createUser();
        await client.put(`/favourites/treatment/${second.id}`);
        dependencies.clock.advance(SECOND_MS);
        await client.put(`/favourites/treatment/${first.id}`);

        const firstPage = (await client.get("/favourites?type=treatment&limit=1")).body;
        const secondPage = (await client.get(`/favourites?type=treatment&limit=1&cursor=${firstPage.nextCursor}`)).body;

        expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ id: first.id }, { id: second.id }]);
    });

    it("removes a favourite", async () => {
        const path = `/favourites/treatment/${(await createTreatment()).id}`;
        const { client } = await createUser();
        await client.put(path);

        await client.delete(path);

        expect((await client.get(path)).body).toEqual({ isFavourite: false });
    });

    it("keeps each user's favourites separate", async () => {
        const path = `/favourites/treatment/${(await createTreatment()).id}`;
        const [owner, otherUser] = [await createUser(), await createUser()];

        await owner.client.put(path);

        expect((await owner.client.get(path)).body.isFavourite).toBe(true);
        expect((await otherUser.client.get(path)).body.isFavourite).toBe(false);
    });

    it("omits a clinic that lost its verification", async () => {
        const { clinic } = await createClinic();
        const { client } = await createUser();
        await client.put(`/favourites/clinic/${clinic.id}`);

        await database.update(clinics).set({ verification: "rejected" });

        expect((await client.get("/favourites?type=clinic")).body.items).toEqual([]);
    });

    it("answers 404 when adding an unverified clinic", async () => {
        const { clinic } = await createClinic({ verification: "pending" });
        const { client } = await createUser();

        expect((await client.put(`/favourites/clinic/${clinic.id}`)).status).toBe(404);
    });
});

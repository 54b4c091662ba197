import { describe, expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import { publishEntries } from "../factories/diaries";
import { createRedeemedOrder } from "../factories/orders";
import { guestClient } from "../support/api-client";

function createEntries(dayNumbers: number[]) {
    return dayNumbers.map((dayNumber) => ({ dayNumber, text: `The swelling is easing on day ${dayNumber}.` }));
}

/** Publishes one verified diary of the same treatment for each list of days. */
async function publishVerifiedDiaries(...dayNumberLists: number[][]) {
    const listingFixture = await createListing();
    const authorIds: string[] = [];
    for (const dayNumbers of dayNumberLists) {
        const { order, buyer, buyerClient } = await createRedeemedOrder({ listingFixture });
        await publishEntries(buyerClient, { orderId: order.id, entries: createEntries(dayNumbers) });
        authorIds.push(buyer.id);
    }
    const treatmentId = listingFixture.treatment.id;
    return { treatmentId, authorIds, path: `/treatments/${treatmentId}/recovery-entries` };
}

function listDayNumbers(page: { items: { dayNumber: number }[] }) {
    return page.items.map(({ dayNumber }) => dayNumber);
}

describe("GET /treatments/:id/recovery-entries", () => {
    it("lists the entries of days 5 to 9 for day 7, nearest first", async () => {
        const { path } = await publishVerifiedDiaries([4, 5, 7], [8, 9, 10]);

        const { body } = await guestClient.get(`${path}?dayNumber=7`);

        expect(listDayNumbers(body)).toEqual([7, 8, 5, 9]);
    });

    it("does not mix records from before the treatment into day 1", async () => {
        const { path } = await publishVerifiedDiaries([0, 1, 2]);

        expect(listDayNumbers((await guestClient.get(`${path}?dayNumber=1`)).body)).toEqual([1, 2]);
    });

    it("counts the diaries that reach the day", async () => {
        const { path } = await publishVerifiedDiaries([1, 6], [7], [1, 30]);

        expect((await guestClient.get(`${path}?dayNumber=7`)).body.diaryCount).toBe(2);
    });

    it("omits unverified diaries from the entries and the count", async () => {
        const { treatmentId, path } = await publishVerifiedDiaries();
        await publishEntries((await createUser()).client, { treatmentId, entries: createEntries([7]) });

        expect((await guestClient.get(`${path}?dayNumber=7`)).body).toMatchObject({ items: [], diaryCount: 0 });
    });

    it("omits the entries of a blocked author", async () => {
        const { path, authorIds } = await publishVerifiedDiaries([7], [8]);
        const { client } = await createUser();
        await client.put(`/me/blocks/${authorIds[0]}`);

        expect(listDayNumbers((await client.get(`${path}?dayNumber=7`)).body)).toEqual([8]);
    });

    it("continues a page in the middle of a day", async () => {
        const { path } = await publishVerifiedDiaries([6, 7], [6, 7]);

        const firstPage = (await guestClient.get(`${path}?dayNumber=7&limit=3`)).body;
        const secondPage = (await guestClient.get(`${path}?dayNumber=7&limit=3&cursor=${firstPage.nextCursor}`)).body;

        expect([listDayNumbers(firstPage), listDayNumbers(secondPage)]).toEqual([[7, 7, 6], [6]]);
    });
});

import { describe, expect, it } from "vitest";
import { SECOND_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { guestClient, type ApiClient } from "../support/api-client";
import { dependencies } from "../support/test-server";
import { requestSearch } from "./search-requests";

async function saveSearches(client: ApiClient, queries: string[]) {
    for (const query of queries) {
        dependencies.clock.advance(SECOND_MS);
        await client.post("/search/history", { query });
    }
}

async function listQueries(client: ApiClient): Promise<string[]> {
    const { body } = await client.get("/search/history");
    return body.items.map(({ query }: { query: string }) => query);
}

describe("search history", () => {
    it("moves a repeated search to the top", async () => {
        const { client } = await createUser();

        await saveSearches(client, ["双眼皮", "botox", " 双眼皮 "]);

        expect(await listQueries(client)).toEqual(["双眼皮", "botox"]);
    });

    it("keeps the latest 20 searches", async () => {
        const { client } = await createUser();
        const queries = Array.from({ length: 21 }, (_query, index) => `query ${index}`);

        await saveSearches(client, queries);

        expect(await listQueries(client)).toEqual(queries.slice(1).reverse());
    });

    it("does not record a search that was only typed", async () => {
        const { client } = await createUser();

        await requestSearch({ query: "双" }, client);

        expect(await listQueries(client)).toEqual([]);
    });

    it("clears the history of the requesting user alone", async () => {
        const [{ client }, { client: otherClient }] = [await createUser(), await createUser()];
        await saveSearches(client, ["双眼皮"]);
        await saveSearches(otherClient, ["botox"]);

        await client.delete("/search/history");

        expect([await listQueries(client), await listQueries(otherClient)]).toEqual([[], ["botox"]]);
    });

    it("requires sign-in", async () => {
        expect((await guestClient.get("/search/history")).status).toBe(401);
    });
});

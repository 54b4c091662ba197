import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { createApp } from "@/app";
import { createPhoto } from "../factories/photos";
import { createUser } from "../factories/accounts";
import { guestClient } from "../support/api-client";
import { database, dependencies, listenOnFreePort } from "../support/test-server";

it("sends the security headers", async () => {
    const { headers } = await fetch(`${await listenOnFreePort()}/health`);

    expect(Object.fromEntries(headers)).toMatchObject({
        "x-content-type-options": "nosniff",
        "cache-control": "no-store",
    });
});

it("lets a public photo replace the default Cache-Control", async () => {
    const { user, client } = await createUser();
    const { avatarUrl } = (await client.patch("/me", { avatarKey: await createPhoto(user.id) })).body;

    const { headers } = await fetch(`${await listenOnFreePort()}${avatarUrl}`);

    expect(headers.get("cache-control")).toMatch(/^public/);
});

it.each([
    ["proxy-id-1", /^proxy-id-1$/],
    ["not an id", /^[0-9a-f-]{36}$/],
])("answers the request id %j with %s", async (requestId, expectedPattern) => {
    const { headers } = await fetch(`${await listenOnFreePort()}/health`, { headers: { "x-request-id": requestId } });

    expect(headers.get("x-request-id")).toMatch(expectedPattern);
});

it("limits the request rate of each address separately", async () => {
    const app = createApp({ ...dependencies, settings: { ...dependencies.settings, requestsPerMinute: 2 } });
    const statuses = [];

    for (const remoteAddress of ["127.0.0.1", "127.0.0.1", "127.0.0.1", "127.0.0.2"]) {
        statuses.push((await app.request("/health", {}, { incoming: { socket: { remoteAddress } } })).status);
    }

    expect(statuses).toEqual([200, 200, 429, 200]);
});

it("is ready when every migration has been applied", async () => {
    expect((await guestClient.get("/ready")).status).toBe(200);
});

it("sets a statement timeout on every connection", async () => {
    expect((await database.execute(sql`show statement_timeout`)).rows).toEqual([{ statement_timeout: "10s" }]);
});

import { once } from "node:events";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { createDatabase } from "@/database/client";
import { isDatabaseUnavailable } from "@/database/unavailability";
import { createLogger } from "@/logger";
import { createApiClient, guestClient } from "../support/api-client";
import { findFreePort } from "../support/free-port";
import { database, databaseUrl, dependencies } from "../support/test-server";

function createSingleConnectionDatabase(url: string) {
    const result = createDatabase(url, { logger: createLogger("silent"), poolSize: 1 });
    onTestFinished(() => result.$client.end());
    return result;
}

describe("an unreachable database", () => {
    it.each([
        ["the health check", () => guestClient.get("/health")],
        ["the readiness check", () => guestClient.get("/ready")],
        ["a session lookup", () => createApiClient("token").get("/me")],
        ["a rate limit", () => guestClient.post("/auth/codes", { phone: "13800138000" })],
    ])("answers %s with 503", async (_description, sendRequest) => {
        dependencies.database = createSingleConnectionDatabase(`postgres://127.0.0.1:${await findFreePort()}/mingyan`);

        expect(await sendRequest()).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
    });
});

describe("isDatabaseUnavailable", () => {
    it("is true for a transaction whose connection is terminated", async () => {
        const error = await createSingleConnectionDatabase(databaseUrl)
            .transaction((transaction) => transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`))
            .catch((reason) => reason);

        expect(isDatabaseUnavailable(error)).toBe(true);
    });

    it("is false for an invalid query", async () => {
        expect(isDatabaseUnavailable(await database.execute(sql`select 1 / 0`).catch((reason) => reason))).toBe(false);
    });
});

describe("the connection pool", () => {
    it("reclaims a checked-out client whose connection ends", async () => {
        const pool = createSingleConnectionDatabase(databaseUrl).$client;
        const client = await pool.connect();
        const removal = once(pool, "remove");

        await client.query("select pg_terminate_backend(pg_backend_pid())").catch(() => undefined);
        await removal;

        expect((await pool.query("select")).rowCount).toBe(1);
    });
});

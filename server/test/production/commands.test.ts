import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import pg from "pg";
import { describe, expect, it } from "vitest";
import { users } from "@/modules/accounts/tables";
import { REFERENCE_TREATMENTS } from "@/modules/catalog/reference-data/load";
import { findFreePort } from "../support/free-port";
import { database, databaseUrl } from "../support/test-server";
import { buildForTestFile, createDeployment, createEmptyDatabase } from "./deployment";

const build = await buildForTestFile();

describe("the production bundle", () => {
    it("contains no module from outside src/ except the migration journal", async () => {
        const fileNames = (await readdir(build.outputDirectory)).filter((fileName) => fileName.endsWith(".map"));
        const sourcePaths = new Set<string>();
        for (const fileName of fileNames) {
            const { sources } = JSON.parse(await readFile(path.join(build.outputDirectory, fileName), "utf8"));
            for (const source of sources) sourcePaths.add(path.relative(".", path.join(build.outputDirectory, source)));
        }

        expect([...sourcePaths].filter((sourcePath) => !sourcePath.startsWith("src/"))).toEqual([
            "migrations/meta/_journal.json",
        ]);
    });
});

describe("the start command", () => {
    it("names every missing variable in one line", async () => {
        const { exitCode, stderr } = await build.runCommand("main", {});

        expect(exitCode).toBe(1);
        expect(stderr).toMatch(
            /^.*DATABASE_URL.*MEDIA_DIRECTORY.*SMS_URL.*SMS_SECRET.*PAYMENT_URL.*PAYMENT_SECRET.*\n$/,
        );
    });

    it("reports an unreachable database in one line", async () => {
        const unreachableUrl = `postgres://mingyan@127.0.0.1:${await findFreePort()}/mingyan`;
        const { environment } = await createDeployment(build, { DATABASE_URL: unreachableUrl, PORT: "0" });

        const { exitCode, stderr } = await build.runCommand("main", environment);

        expect(exitCode).toBe(1);
        expect(stderr).toMatch(/^.*ECONNREFUSED.*\n$/);
    });
});

describe("the migrate command", () => {
    it("loads the reference data once when it runs twice at the same time", async () => {
        const { environment } = await createDeployment(build, { DATABASE_URL: await createEmptyDatabase() });

        const results = await Promise.all([1, 2].map(() => build.runCommand("migrate", environment)));

        const client = new pg.Client(environment.DATABASE_URL);
        await client.connect();
        const { rowCount } = await client.query("select from treatments").finally(() => client.end());
        expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
        expect(rowCount).toBe(REFERENCE_TREATMENTS.length);
    });

    it("makes a running server ready", async () => {
        const { environment, startServer } = await createDeployment(build, {
            DATABASE_URL: await createEmptyDatabase(),
        });
        const server = await startServer();
        const initialResponse = await server.sendRequest("/ready");

        await build.runCommand("migrate", environment);

        expect(initialResponse).toMatchObject({ status: 503, body: { code: "not_ready" } });
        expect((await server.sendRequest("/ready")).status).toBe(200);
    });
});

describe("the create-reviewer command", () => {
    it("creates a reviewer for the phone number", async () => {
        const { exitCode } = await build.runCommand("create-reviewer", { DATABASE_URL: databaseUrl }, "138 0013 8000");

        expect(exitCode).toBe(0);
        expect(await database.select().from(users)).toMatchObject([{ phone: "+8613800138000", role: "reviewer" }]);
    });
});

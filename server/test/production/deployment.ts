import { mkdtemp } from "node:fs/promises";
import path from "node:path";
import { afterAll, inject, onTestFinished } from "vitest";
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from "../../dev/databases";
import { sendHttpRequest, type HttpRequest } from "../support/http-client";
import { startMockEndpoints } from "../support/mock-endpoints";
import { createProductionBuild, type ProductionBuild } from "../support/production-build";
import { databaseUrl } from "../support/test-server";

/** Builds the bundle for the calling test file, and removes it after that file's tests. */
export async function buildForTestFile() {
    const build = await createProductionBuild();
    afterAll(build.remove);
    return build;
}

/** The global teardown drops it, because its name starts with the template's. */
export async function createEmptyDatabase() {
    const url = replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_${crypto.randomUUID().slice(0, 8)}`);
    await createDatabaseIfMissing(url);
    return url;
}

/** Prepares mock endpoints and the variables of a server that uses them and, by default, the test database. */
export async function createDeployment(build: ProductionBuild, overrides: Record<string, string> = {}) {
    const endpoints = await startMockEndpoints();
    onTestFinished(endpoints.stop);
    const environment = {
        ...endpoints.environment,
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: "4",
        MEDIA_DIRECTORY: await mkdtemp(path.join(inject("temporaryDirectory"), "production-media-")),
        ...overrides,
    };

    async function startServer() {
        const server = await build.startServer(environment);
        onTestFinished(async () => void (await server.stop("SIGKILL")));
        const sendRequest = (route: string, request?: HttpRequest) => sendHttpRequest(server.url + route, request);
        return { ...server, sendRequest };
    }

    return { endpoints, environment, startServer };
}

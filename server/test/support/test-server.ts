import { mkdtempSync } from "node:fs";
import path from "node:path";
import { runOnce } from "graphile-worker";
import { inject, onTestFinished } from "vitest";
import { createDiskPhotoStore } from "@/adapters/photo-store";
import { createApp } from "@/app";
import { createDatabase } from "@/database/client";
import { createSocketServer } from "@/http/socket-server";
import { createWorkerOptions } from "@/jobs/worker";
import { createLogger } from "@/logger";
import { cities } from "@/modules/catalog/tables";
import { serverJobs } from "@/server-modules";
import { startHttpServer } from "@/start-server";
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from "../../dev/databases";
import { createFakeFaceAnalyzer } from "../../dev/fake-face-analyzer";
import { createFakeSmsSender } from "../../dev/fake-sms-sender";
import { createFakePaymentGateway } from "./fake-payment-gateway";
import { createTestClock } from "./test-clock";

export const SHANGHAI = "310000";
export const BEIJING = "110000";

const templateUrl = inject("templateDatabaseUrl");
const templateName = getDatabaseName(templateUrl);

export const databaseUrl = replaceDatabaseName(templateUrl, `${templateName}_${process.pid}`);
await createDatabaseIfMissing(databaseUrl, templateName);

export const database = createDatabase(databaseUrl, { logger: createLogger("silent"), poolSize: 12 });

function createTestDependencies() {
    const mediaDirectory = mkdtempSync(path.join(inject("temporaryDirectory"), "media-"));
    return {
        database,
        mediaDirectory,
        clock: createTestClock(),
        logger: createLogger(process.env.LOG_LEVEL ?? "error"),
        socketServer: createSocketServer(),
        smsSender: createFakeSmsSender(),
        paymentGateway: createFakePaymentGateway(),
        faceAnalyzer: createFakeFaceAnalyzer(),
        photoStore: createDiskPhotoStore(mediaDirectory),
        settings: { trustedProxyCount: 0, requestsPerMinute: 10_000_000, signInCodeKey: "test key" },
    };
}

/** The app's dependencies. Each test starts with fresh ones, and may replace any of them by assignment. */
export const dependencies = createTestDependencies();

export const app = createApp(dependencies);

export async function resetTestServer() {
    Object.assign(dependencies, createTestDependencies());
    const { rows } = await database.$client.query(
        "select relid::regclass::text as name from pg_stat_user_tables where schemaname = 'public' and pg_relation_size(relid) > 0",
    );
    await database.$client.query(
        `truncate ${[...rows.map(({ name }) => name), "graphile_worker._private_jobs"].join(", ")} cascade`,
    );
    await database.insert(cities).values([
        { code: SHANGHAI, name: "上海", nameEn: "Shanghai", pinyin: "shanghai", lat: 31.23, lng: 121.47 },
        { code: BEIJING, name: "北京", nameEn: "Beijing", pinyin: "beijing", lat: 39.9, lng: 116.41 },
    ]);
}

/** Runs every queued job once, including delayed jobs and retries. */
export async function runQueuedJobs() {
    await database.$client.query(
        "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())",
    );
    await runOnce(createWorkerOptions(dependencies, serverJobs));
}

/** Serves the app and its sockets on a free port until the test ends, and returns the base URL. */
export async function listenOnFreePort() {
    const server = await startHttpServer(dependencies, app, 0);
    onTestFinished(server.stop);
    return `http://127.0.0.1:${server.port}`;
}

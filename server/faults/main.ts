import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { createDiskPhotoStore } from "@/adapters/photo-store";
import { baseEnvironmentSchema, parseEnvironment } from "@/config";
import { createDependencies } from "@/create-dependencies";
import { runCommand, stopOnSignal } from "@/utils/run-command";
import { createFakeFaceAnalyzer } from "../dev/fake-face-analyzer";
import { createFakeSmsSender } from "../dev/fake-sms-sender";
import { startMockEndpoints } from "../test/support/mock-endpoints";
import { createProductionBuild } from "../test/support/production-build";
import type { Check } from "./check";
import { runFaults } from "./fault-run";
import { createFixtures } from "./fixtures";
import { checkFullDisk } from "./full-disk";
import { startPostgresCluster } from "./postgres-cluster";
import { startServerGroup } from "./server-group";

const cleanupSteps: (() => Promise<void>)[] = [];

async function cleanUp(): Promise<void> {
    await Promise.all(cleanupSteps.splice(0).map((runStep) => runStep()));
}

async function collectChecks(killCount: number): Promise<Check[]> {
    const build = await createProductionBuild();
    cleanupSteps.push(build.remove);
    const cluster = await startPostgresCluster();
    cleanupSteps.push(cluster.remove);
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), "mingyan-faults-media-"));
    cleanupSteps.push(() => rm(mediaDirectory, { recursive: true, force: true }));

    const endpoints = await startMockEndpoints();
    const environment = {
        ...endpoints.environment,
        DATABASE_URL: cluster.databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        // The whole load has one client address.
        REQUESTS_PER_MINUTE: "1000000",
    };
    const migration = await build.runCommand("migrate", environment);
    if (migration.exitCode !== 0) throw new Error(`The migration failed: ${migration.stderr}`);

    // These dependencies only seed and inspect the database. The servers under test build their own.
    const dependencies = createDependencies(
        parseEnvironment(baseEnvironmentSchema, { ...environment, LOG_LEVEL: "silent" }),
        {
            smsSender: createFakeSmsSender(),
            paymentGateway: endpoints.gateway,
            faceAnalyzer: createFakeFaceAnalyzer(),
            photoStore: createDiskPhotoStore(mediaDirectory),
        },
        environment.SMS_SECRET,
    );
    const fixtures = await createFixtures(dependencies);
    const servers = await startServerGroup(build, environment);

    return [
        ...(await runFaults({ dependencies, cluster, servers, endpoints, fixtures, mediaDirectory, killCount })),
        ...(await checkFullDisk({ build, environment, database: dependencies.database, account: fixtures.reviewer })),
    ];
}

stopOnSignal(cleanUp);
await runCommand(async () => {
    const { values } = parseArgs({ options: { kills: { type: "string", default: "50" } } });
    const checks = await collectChecks(z.coerce.number().int().min(0).parse(values.kills)).finally(cleanUp);
    const results = checks.map((check) => ({ ...check, passed: check.actual === check.expected }));
    console.table(results);
    process.exit(results.every(({ passed }) => passed) ? 0 : 1);
});

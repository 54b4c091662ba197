import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runCommand, stopOnSignal } from "@/utils/run-command";
import { dropDatabase, replaceDatabaseName } from "./databases";
import { loadDevelopmentEnvironment } from "./environment";
import { startDevelopmentServer } from "./start-development-server";

// The server of the end-to-end tests: a free port, and a database and media directory that are deleted on exit.
await runCommand(async () => {
    const environment = loadDevelopmentEnvironment();
    const databaseUrl = replaceDatabaseName(environment.DATABASE_URL, `mingyan_e2e_${crypto.randomUUID().slice(0, 8)}`);
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), "mingyan-e2e-"));
    const server = await startDevelopmentServer({
        ...environment,
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        PORT: 0,
    });

    stopOnSignal(async () => {
        await server.stop();
        await dropDatabase(databaseUrl);
        await rm(mediaDirectory, { recursive: true, force: true });
    });
    console.log(JSON.stringify({ url: `http://127.0.0.1:${server.port}`, databaseUrl }));
});

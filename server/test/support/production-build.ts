import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { text as readText } from "node:stream/consumers";
import { promisify } from "node:util";

type Environment = Record<string, string>;

/** The child receives `environment` alone, and no variable of this process. */
function spawnEntryPoint(filePath: string, environment: Environment, commandArguments: string[] = []) {
    return spawn(process.execPath, [filePath, ...commandArguments], { env: environment, stdio: "pipe" });
}

async function startServerProcess(filePath: string, environment: Environment) {
    const child = spawnEntryPoint(filePath, { PORT: "0", ...environment });
    const killChild = () => child.kill("SIGKILL");
    process.once("exit", killChild);
    const stderr = readText(child.stderr);
    const exit = once(child, "close").then(async ([exitCode]) => {
        process.off("exit", killChild);
        return { exitCode: exitCode as number | null, stderr: await stderr };
    });

    const logLines: string[] = [];
    const port = await new Promise<number>((resolve, reject) => {
        createInterface(child.stdout).on("line", (line) => {
            // SIGKILL can truncate the last line, so not every line is valid JSON.
            if (line.includes('"msg":"Server listening"')) resolve(JSON.parse(line).port);
            if (!line.includes('"msg":"Request completed"')) logLines.push(line);
        });
        void exit.then((result) => reject(new Error(`The server exited on startup: ${result.stderr}`)));
    });

    return {
        url: `http://127.0.0.1:${port}`,
        /** Every log line except the one per request. */
        logLines,
        exit,
        stop(signal: "SIGTERM" | "SIGKILL") {
            child.kill(signal);
            return exit;
        },
    };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Builds into a new directory under dist/, from which the bundle resolves its packages as in a deployment. */
export async function createProductionBuild() {
    const outputDirectory = path.resolve("dist", `temporary-${crypto.randomUUID().slice(0, 8)}`);
    await promisify(execFile)(process.execPath, ["--import", "tsx", "scripts/build.ts", outputDirectory]);

    return {
        outputDirectory,
        async runCommand(name: "main" | "migrate" | "create-reviewer", environment: Environment, ...rest: string[]) {
            const child = spawnEntryPoint(path.join(outputDirectory, `${name}.js`), environment, rest);
            const [stdout, stderr, [exitCode]] = await Promise.all([
                readText(child.stdout),
                readText(child.stderr),
                once(child, "close"),
            ]);
            return { exitCode, stdout, stderr };
        },
        /** Resolves once the server listens, on a free port. */
        startServer: (environment: Environment) =>
            startServerProcess(path.join(outputDirectory, "main.js"), environment),
        remove: () => rm(outputDirectory, { recursive: true, force: true }),
    };
}

export type ProductionBuild = Awaited<ReturnType<typeof createProductionBuild>>;

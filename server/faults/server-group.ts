import { setTimeout as sleep } from "node:timers/promises";
import { sendHttpRequest, type HttpRequest, type HttpResponse } from "../test/support/http-client";
import type { ProductionBuild, ServerProcess } from "../test/support/production-build";
import { createCounter, type Counter } from "./counter";
import { pickRandom, sleepRandomly } from "./random";

const PROCESS_COUNT = 2;
const MAX_ATTEMPT_COUNT = 100;
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** The production processes, behind the equivalent of a supervisor and a load balancer. */
export interface ServerGroup {
    listUrls(): string[];
    /** Sends `request` to a random process. Returns undefined if the connection fails. */
    sendOnce(path: string, request: HttpRequest): Promise<HttpResponse | undefined>;
    /** Repeats `request` until it receives a status below 500. */
    sendWithRetry(path: string, request: HttpRequest): Promise<HttpResponse>;
    /** Sends SIGKILL to a random process and waits for its replacement. */
    killRandomProcess(): Promise<void>;
    /** Sends SIGTERM to each process and returns the count that did not exit with code 0 in time. */
    stopGracefully(): Promise<number>;
    responses: Counter;
    /** The stderr of each process that exited without a signal. */
    crashes: string[];
    listLogLines(): string[];
}

export async function startServerGroup(
    build: ProductionBuild,
    environment: Record<string, string>,
): Promise<ServerGroup> {
    const runningServers = new Set<ServerProcess>();
    const startedServers: ServerProcess[] = [];
    const responses = createCounter();
    const crashes: string[] = [];

    async function startProcess(): Promise<void> {
        const server = await build.startServer(environment);
        runningServers.add(server);
        startedServers.push(server);
        void server.exit.then(({ stderr }) => runningServers.delete(server) && crashes.push(stderr));
    }

    async function startMissingProcesses(): Promise<void> {
        await Promise.all(Array.from({ length: PROCESS_COUNT - runningServers.size }, startProcess));
    }

    function stopProcess(server: ServerProcess, signal: "SIGTERM" | "SIGKILL"): ServerProcess["exit"] {
        runningServers.delete(server);
        return server.stop(signal);
    }

    const group: ServerGroup = {
        responses,
        crashes,
        listUrls: () => [...runningServers].map(({ url }) => url),
        listLogLines: () => startedServers.flatMap(({ logLines }) => logLines),
        async sendOnce(path, request) {
            if (runningServers.size === 0) return undefined;
            const response = await sendHttpRequest(pickRandom(group.listUrls()) + path, request).catch(() => undefined);
            responses.increment(response ? `${response.status} ${response.body.code ?? ""}`.trim() : "no response");
            return response;
        },
        async sendWithRetry(path, request) {
            for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
                const response = await group.sendOnce(path, request);
                if (response && response.status < 500) return response;
                await sleepRandomly(200, 800);
            }
            throw new Error(`${path} failed ${MAX_ATTEMPT_COUNT} times; crashes: ${crashes.join("\n")}`);
        },
        async killRandomProcess() {
            await startMissingProcesses();
            await stopProcess(pickRandom([...runningServers]), "SIGKILL");
            await startMissingProcesses();
        },
        async stopGracefully() {
            const timeout = sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
            const results = await Promise.all(
                [...runningServers].map((server) => Promise.race([stopProcess(server, "SIGTERM"), timeout])),
            );
            return results.filter((result) => result?.exitCode !== 0).length;
        },
    };
    await startMissingProcesses();
    return group;
}

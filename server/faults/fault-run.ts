import { setTimeout as sleep } from "node:timers/promises";
import type { Dependencies } from "@/dependencies";
import type { MockEndpoints } from "../test/support/mock-endpoints";
import { runChatLoad } from "./chat-load";
import { expectZero, type Check } from "./check";
import { checkJobEffects, checkLedger, checkMessages, checkOrders } from "./consistency";
import { injectEndpointFaults } from "./endpoint-faults";
import type { Fixtures } from "./fixtures";
import { retryFailedTransfers, runOrderLoad } from "./order-load";
import type { PostgresCluster } from "./postgres-cluster";
import { sleepRandomly } from "./random";
import { measureRestartRecovery } from "./restart-recovery";
import type { ServerGroup } from "./server-group";
import { checkUnfinishedRows, monitorJobLocks, waitForSettlement } from "./settlement";

const RESTART_MODES = ["immediate", "fast", "immediate"] as const;
const POSTGRES_DOWNTIME_MS = 3000;

interface FaultRun {
    dependencies: Dependencies;
    cluster: PostgresCluster;
    servers: ServerGroup;
    endpoints: MockEndpoints;
    fixtures: Fixtures;
    mediaDirectory: string;
    killCount: number;
}

/** The restarts come last, so that the processes that settle the run are those that lost their connections. */
async function injectProcessFaults({ dependencies, cluster, servers, fixtures, killCount }: FaultRun): Promise<void> {
    for (let killIndex = 1; killIndex <= killCount; killIndex++) {
        await sleepRandomly(200, 1500);
        await servers.killRandomProcess();
        if (killIndex % 10 === 0) console.log(`Killed ${killIndex} of ${killCount} processes`);
    }
    for (const mode of RESTART_MODES) {
        await sleepRandomly(3000, 5000);
        const { chatMs, jobsMs } = await measureRestartRecovery(dependencies, servers, fixtures, async () => {
            await cluster.stop(mode);
            await sleep(POSTGRES_DOWNTIME_MS);
            await cluster.start();
        });
        console.log(`Restarted PostgreSQL (${mode}); chat worked after ${chatMs} ms, jobs after ${jobsMs} ms`);
    }
}

/** Injects every fault under load, waits for the server to settle, stops it, and checks the stored data. */
export async function runFaults(run: FaultRun): Promise<Check[]> {
    const { dependencies, servers, endpoints, fixtures } = run;
    const { database } = dependencies;
    const load = new AbortController();
    const endpointFaults = injectEndpointFaults(endpoints);
    const stopLockMonitor = monitorJobLocks(database);

    const [orderAcknowledgements, messageIds] = await Promise.all([
        runOrderLoad(servers, fixtures, load.signal),
        runChatLoad(servers, fixtures, load.signal),
        injectProcessFaults(run).finally(() => load.abort()),
    ]);
    await endpointFaults.stop();
    console.log("Endpoint faults:", endpointFaults.counter.getCounts());
    console.log("Responses:", servers.responses.getCounts());

    const settlementStartTime = Date.now();
    // After a timeout, the checks below show what is unfinished.
    await waitForSettlement(database, endpoints.gateway, () => retryFailedTransfers(servers, fixtures.reviewer)).then(
        () => console.log(`Settled in ${Math.round((Date.now() - settlementStartTime) / 1000)} s`),
        (error: unknown) => console.error(String(error)),
    );
    console.log(`The longest job lock lasted ${stopLockMonitor()} s`);

    const internalErrors = servers.listLogLines().filter((line) => line.includes('"msg":"Request failed"'));
    for (const text of [...internalErrors.slice(0, 5), ...servers.crashes]) console.error(text);

    return [
        ...(await checkUnfinishedRows(database)),
        expectZero("Requests and chat events with an internal error", internalErrors.length),
        expectZero("Responses with status 500", servers.responses.getCounts()["500 internal_error"] ?? 0),
        expectZero("Processes that crashed", servers.crashes.length),
        expectZero("Processes that failed to stop on SIGTERM", await servers.stopGracefully()),
        ...(await checkLedger(database, endpoints.gateway)),
        ...(await checkOrders(database, orderAcknowledgements)),
        ...(await checkMessages(database, messageIds)),
        ...(await checkJobEffects(database, endpoints, run.mediaDirectory)),
    ];
}

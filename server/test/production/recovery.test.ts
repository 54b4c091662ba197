import { EventEmitter, once } from "node:events";
import { beforeEach, describe, expect, it } from "vitest";
import { enqueueJob } from "@/jobs/job";
import { payments } from "@/modules/orders/tables";
import { MINUTE_MS, addMilliseconds } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { connectSocket, waitForEvent } from "../factories/consultations";
import type { MockEndpoints } from "../support/mock-endpoints";
import { database, databaseUrl } from "../support/test-server";
import { waitUntil } from "../support/wait-until";
import { serverJobs } from "@/server-modules";
import { buildForTestFile, createDeployment } from "./deployment";
import { createPayableOrder, synchronizeTestClock } from "./fixtures";

const build = await buildForTestFile();

beforeEach(synchronizeTestClock);

/** The endpoint processes its next request and withholds the response until `sendResponse` is called. */
function withholdNextResponse(endpoints: MockEndpoints) {
    const events = new EventEmitter();
    endpoints.setInterceptor(async (_request, handleRequest) => {
        endpoints.setInterceptor();
        const result = await handleRequest();
        events.emit("processed");
        await once(events, "send");
        return result;
    });
    return { requestProcessed: once(events, "processed"), sendResponse: () => events.emit("send") };
}

/** Runs a recurring job now, in the production process. */
async function enqueueRecurringJob(name: string) {
    const job = serverJobs.find((candidate) => candidate.name === name);
    if (!job) throw new Error(`No job is named ${name}`);
    await enqueueJob(database, job, {});
}

describe("on SIGTERM, a production server", () => {
    it("finishes the request in progress and exits with code 0", async () => {
        const { endpoints, startServer } = await createDeployment(build);
        const server = await startServer();
        const { token, orderPath } = await createPayableOrder();
        const { requestProcessed, sendResponse } = withholdNextResponse(endpoints);
        const payment = server.sendRequest(`${orderPath}/payments`, { token, body: {} });
        await requestProcessed;

        const exit = server.stop("SIGTERM");
        await waitUntil("the server is stopping", () => server.logLines.join().includes("Server stopping"));
        sendResponse();

        expect((await payment).body.state).toBe("paid");
        expect((await exit).exitCode).toBe(0);
    });
});

describe("after a kill between the charge and its commit, another production server", () => {
    it("records the payment without a request from the buyer", async () => {
        const { endpoints, startServer } = await createDeployment(build);
        const killedServer = await startServer();
        const { token, orderPath } = await createPayableOrder();
        const { requestProcessed } = withholdNextResponse(endpoints);
        const payment = killedServer.sendRequest(`${orderPath}/payments`, { token, body: {} }).catch(() => undefined);
        await requestProcessed;
        await Promise.all([killedServer.stop("SIGKILL"), payment]);
        await database.update(payments).set({ createdAt: addMilliseconds(new Date(), -MINUTE_MS) });

        const { sendRequest } = await startServer();
        await enqueueRecurringJob("enqueue_pending_payments");
        await waitUntil(
            "the order is paid",
            async () => (await sendRequest(orderPath, { token })).body.state === "paid",
        );

        expect(endpoints.gateway.listChargedAmounts()).toEqual([680_000]);
    });
});

describe("after losing its database connections, a production server", () => {
    async function startNamedServer() {
        const url = new URL(databaseUrl);
        const applicationName = crypto.randomUUID();
        url.searchParams.set("application_name", applicationName);
        const { startServer } = await createDeployment(build, { DATABASE_URL: url.href });
        const terminateConnections = () =>
            database.$client.query(
                "select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1",
                [applicationName],
            );
        return { ...(await startServer()), terminateConnections };
    }

    it("closes its sockets' transports, so that the clients reconnect and catch up", async () => {
        const server = await startNamedServer();
        const socket = await connectSocket(server.url, { token: (await createUser()).token });
        const disconnection = waitForEvent(socket, "disconnect");

        await server.terminateConnections();

        expect(await disconnection).toBe("transport close");
    });

    it("still exits with code 0 on SIGTERM", async () => {
        const server = await startNamedServer();
        await server.terminateConnections();
        await waitUntil("the loss is logged", () => server.logLines.join().includes("Database connection failed"));

        expect((await server.stop("SIGTERM")).exitCode).toBe(0);
    });
});

import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Hono } from "hono";
import type { Dependencies } from "@/dependencies";
import { createRequestListener } from "@/http/request-listener";
import { attachSocketAdapter } from "@/http/socket-adapter";
import { startWorker } from "@/jobs/worker";
import { serverJobs } from "@/server-modules";
import { registerSocketHandlers } from "@/sockets";

/** Longer than a proxy's usual 60 seconds, so that the proxy never reuses a connection that this server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
    port: number;
    stop: () => Promise<void>;
}

type FetchHandler = Pick<Hono, "fetch">;

/** Serves HTTP and Socket.IO on `port`. Stopping waits for requests in progress. */
export async function startHttpServer(
    dependencies: Dependencies,
    app: FetchHandler,
    port: number,
): Promise<RunningServer> {
    const { socketServer } = dependencies;
    const handleRequest = createRequestListener(app);
    const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
        if (!httpServer.listening) response.setHeader("connection", "close");
        handleRequest(request, response);
    });
    attachSocketAdapter(dependencies);
    socketServer.attach(httpServer);
    registerSocketHandlers(dependencies);
    await once(httpServer.listen(port), "listening");

    async function stopHttpServer(): Promise<void> {
        // Closing the server leaves a keep-alive connection open if it has a request in progress at that moment.
        const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_INTERVAL_MS);
        await socketServer.close();
        clearInterval(timer);
    }

    return { port: (httpServer.address() as AddressInfo).port, stop: stopHttpServer };
}

/** Starts the HTTP server and the job worker. Stopping waits for the requests and jobs in progress. */
export async function startServer(dependencies: Dependencies, app: FetchHandler, port: number): Promise<RunningServer> {
    const httpServer = await startHttpServer(dependencies, app, port);
    const worker = await startWorker(dependencies, serverJobs);

    async function stopServer(): Promise<void> {
        dependencies.logger.info("Server stopping");
        await Promise.all([httpServer.stop(), worker.stop()]);
        await dependencies.faceAnalyzer.close();
        await dependencies.database.$client.end();
        dependencies.logger.info("Server stopped");
    }

    dependencies.logger.info({ port: httpServer.port }, "Server listening");
    return { port: httpServer.port, stop: stopServer };
}

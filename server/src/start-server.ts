import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Hono } from "hono";
import type { Dependencies } from "@/dependencies";
import { createRequestListener } from "@/http/request-listener";
import { startWorker } from "@/jobs/worker";
import { serverJobs } from "@/server-modules";
import { registerSocketHandlers } from "@/sockets";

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
    const { socketServer, database, logger } = dependencies;
    const httpServer = createServer(createRequestListener(app));
    socketServer.adapter(
        createAdapter(database.$client, { errorHandler: (error) => logger.error({ error }, "Socket adapter failed") }),
    );
    socketServer.attach(httpServer);
    registerSocketHandlers(dependencies);
    await once(httpServer.listen(port), "listening");
    return { port: (httpServer.address() as AddressInfo).port, stop: () => socketServer.close() };
}

/** Starts the HTTP server and the job worker. Stopping waits for the requests and jobs in progress. */
export async function startServer(dependencies: Dependencies, app: FetchHandler, port: number): Promise<RunningServer> {
    const httpServer = await startHttpServer(dependencies, app, port);
    const worker = await startWorker(dependencies, serverJobs);

    async function stopServer(): Promise<void> {
        await Promise.all([httpServer.stop(), worker.stop()]);
        await dependencies.faceAnalyzer.close();
        await dependencies.database.$client.end();
        dependencies.logger.info("Server stopped");
    }

    dependencies.logger.info({ port: httpServer.port }, "Server listening");
    return { port: httpServer.port, stop: stopServer };
}

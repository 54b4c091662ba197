import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { sql } from "drizzle-orm";
import { collectDefaultMetrics, Gauge, register } from "prom-client";
import type { Dependencies } from "@/dependencies";
import { transfers } from "@/modules/orders/tables";

/** A gauge whose value cannot be read reports NaN, so that the other metrics survive a database outage. */
function registerGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    new Gauge({
        name,
        help,
        async collect() {
            this.set(await Promise.resolve(readValue()).catch(() => NaN));
        },
    });
}

/** Serves the Prometheus metrics on their own port, which the public proxy does not forward. */
export async function startMetricsServer({ database, socketServer }: Dependencies, port: number): Promise<Server> {
    collectDefaultMetrics();
    registerGauge("socket_connections", "Connected Socket.IO clients", () => socketServer.sockets.sockets.size);
    registerGauge("database_pool_waiting", "Queries waiting for a connection", () => database.$client.waitingCount);
    registerGauge("jobs_overdue", "Queued jobs that were due over a minute ago", () =>
        database.$count(
            sql`graphile_worker.jobs`,
            sql`run_at < now() - interval '1 minute' and attempts < max_attempts and locked_at is null`,
        ),
    );
    registerGauge("transfers_unsettled", "Refunds and payouts that are pending or failed", () =>
        database.$count(transfers, sql`${transfers.state} <> 'succeeded'`),
    );

    const server = createServer(async (_request, response) => {
        response.setHeader("content-type", register.contentType).end(await register.metrics());
    });
    await once(server.listen(port), "listening");
    return server;
}

import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Dependencies } from "@/dependencies";

/** Fans Socket.IO events out to every process through LISTEN and NOTIFY. */
export function attachSocketAdapter({ database, socketServer, logger }: Dependencies): void {
    const pool = database.$client;

    /**
     * The adapter calls `connect` for its LISTEN connection only. Events published while it had none are lost, so the
     * local transports are closed: each client then reconnects and fetches what it missed.
     */
    async function connectListener(): Promise<PoolClient> {
        const client = await pool.connect();
        // The adapter releases the client with its subscription and listener in place, so it must not be reused.
        const { release } = client;
        client.release = () => release(true);
        for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
        return client;
    }

    const adapterPool: Pick<Pool, "query" | "connect"> = { query: pool.query.bind(pool), connect: connectListener };
    socketServer.adapter(
        createAdapter(adapterPool as Pool, {
            errorHandler: (error) => logger.error({ error }, "Socket adapter failed"),
        }),
    );
}

import pg from "pg";

type ConnectCallback = Parameters<pg.Pool["connect"]>[0];

/** Releases `client` when its connection ends, and makes a later `release` call by its holder a no-op. */
function releaseOnDisconnection(client: pg.PoolClient): pg.PoolClient {
    const { release } = client;
    const releaseEndedClient = (): void => {
        client.release = () => undefined;
        release(true);
    };
    client.once("end", releaseEndedClient);
    client.release = (error) => {
        client.off("end", releaseEndedClient);
        release(error);
    };
    return client;
}

/**
 * Drizzle does not release a client whose BEGIN fails, nor the Socket.IO adapter one whose LISTEN connection ends.
 * In a plain pool, each PostgreSQL restart would therefore consume slots for good, and `end` would never resolve.
 */
export class ReclaimingPool extends pg.Pool {
    override connect(): Promise<pg.PoolClient>;
    override connect(callback: ConnectCallback): void;
    override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | undefined {
        if (!callback) return super.connect().then(releaseOnDisconnection);
        // `query` uses this form, and always releases its client.
        super.connect(callback);
        return undefined;
    }
}

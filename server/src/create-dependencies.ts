import type { BaseEnvironment } from "@/config";
import { createDatabase } from "@/database/client";
import type { Adapters, Dependencies } from "@/dependencies";
import { createSocketServer } from "@/http/socket-server";
import { createLogger } from "@/logger";
import { systemClock } from "@/utils/time";

export function createDependencies(
    environment: BaseEnvironment,
    adapters: Adapters,
    signInCodeKey: string,
): Dependencies {
    const logger = createLogger(environment.LOG_LEVEL);
    const database = createDatabase(environment.DATABASE_URL, { logger, poolSize: environment.DATABASE_POOL_SIZE });
    return {
        ...adapters,
        database,
        logger,
        clock: systemClock,
        socketServer: createSocketServer(),
        settings: {
            trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
            requestsPerMinute: environment.REQUESTS_PER_MINUTE,
            signInCodeKey,
        },
    };
}

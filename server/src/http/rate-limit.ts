import { lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { PooledDatabase } from "@/database/client";
import { rateLimits } from "@/database/tables";
import type { Job } from "@/jobs/job";
import { MINUTE_MS } from "@/utils/time";
import { ApiError } from "./api-error";

export interface RateLimitPolicy {
    name: string;
    maxCount: number;
    windowSeconds: number;
}

function createLimiter(database: PooledDatabase, policy: RateLimitPolicy): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: policy.name,
        points: policy.maxCount,
        duration: policy.windowSeconds,
    });
}

/** Counts one use of `policy` by `key` across all processes, and throws `rate_limited` above the limit. */
export async function consumeRateLimit(database: PooledDatabase, policy: RateLimitPolicy, key: string): Promise<void> {
    try {
        await createLimiter(database, policy).consume(key);
    } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError("rate_limited", { minutes: Math.ceil(error.msBeforeNext / MINUTE_MS) });
    }
}

/** Reverses one `consumeRateLimit` call, for a policy that counts failed attempts only. */
export async function revertRateLimit(database: PooledDatabase, policy: RateLimitPolicy, key: string): Promise<void> {
    await createLimiter(database, policy).reward(key);
}

export const purgeRateLimitsJob: Job = {
    name: "purge_rate_limits",
    schedule: "17 * * * *",
    async run({ database }) {
        await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
};

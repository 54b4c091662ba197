import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { except } from "hono/combine";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "./api-error";
import { getClientAddress } from "./client-address";
import type { AppEnvironment } from "./router";

const MAX_JSON_BODY_BYTES = 256 * 1024;

/** POST /media enforces its own, larger limit. */
export const limitBodySize = except(
    "/media",
    bodyLimit({
        maxSize: MAX_JSON_BODY_BYTES,
        onError: () => {
            throw new ApiError("request_too_large");
        },
    }),
);

/** Counts in this process's memory: the limit protects the database, so it cannot itself cost a query per request. */
export function limitRequestRate(requestsPerMinute: number): MiddlewareHandler<AppEnvironment> {
    const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
    return async (context, next) => {
        await limiter.consume(getClientAddress(context)).catch(() => {
            throw new ApiError("rate_limited", { minutes: 1 });
        });
        await next();
    };
}

import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import { getRequestId } from "./request-listener";
import { requestDuration } from "./request-metrics";
import type { AppEnvironment } from "./router";

/** Logs and measures each request by its route pattern. The URL can hold search text and record ids, and is left out. */
export const observeRequest: MiddlewareHandler<AppEnvironment> = async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = performance.now() - startTime;
    const labels = { method: context.req.method, route: routePath(context), status: context.res.status };
    requestDuration.observe(labels, durationMs / 1000);
    context.var.dependencies.logger.info(
        { ...labels, requestId: getRequestId(context), durationMs: Math.round(durationMs) },
        "Request completed",
    );
};

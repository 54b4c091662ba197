import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { AppEnvironment } from "./router";

/** Logs the route pattern and not the URL, which can hold search text and record ids. */
export const logRequest: MiddlewareHandler<AppEnvironment> = async (context, next) => {
    const startTime = performance.now();
    await next();
    context.var.dependencies.logger.info(
        {
            method: context.req.method,
            route: routePath(context),
            status: context.res.status,
            durationMs: Math.round(performance.now() - startTime),
        },
        "Request completed",
    );
};

import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { isMissingUserViolation } from "@/database/rows";
import { isDatabaseUnavailable } from "@/database/unavailability";
import { ApiError } from "./api-error";
import { getRequestId } from "./request-listener";
import type { AppEnvironment } from "./router";

/** Maps any thrown value to the error that the client receives, and logs unexpected ones. */
export function toApiError(error: unknown, logger: Logger, requestId?: string): ApiError {
    if (error instanceof ApiError) return error;
    if (isMissingUserViolation(error)) return new ApiError("not_found");
    if (error instanceof HTTPException && error.status < 500) return new ApiError("malformed_request");
    if (isDatabaseUnavailable(error)) {
        logger.warn({ error, requestId }, "Database unavailable");
        return new ApiError("service_unavailable");
    }
    logger.error({ error, requestId }, "Request failed");
    return new ApiError("internal_error");
}

export function handleError(error: Error, context: Context<AppEnvironment>): Response {
    const apiError = toApiError(error, context.var.dependencies.logger, getRequestId(context));
    return context.json(apiError.toBody(context.var.locale), apiError.status);
}

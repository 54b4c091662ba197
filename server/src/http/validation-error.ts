import type { z } from "zod";
import { isErrorCode } from "@/locales";
import { ApiError } from "./api-error";

/** Converts the first issue of `error`. A schema selects a specific message by using an error code as its `error`. */
export function toValidationError(error: z.ZodError): ApiError {
    const [issue] = error.issues;
    const field = issue?.path.join(".") || "request";
    if (issue && isErrorCode(issue.message)) return new ApiError(issue.message, { field });
    if (issue?.code === "too_small") return new ApiError("input_too_small", { field, limit: String(issue.minimum) });
    if (issue?.code === "too_big") return new ApiError("input_too_large", { field, limit: String(issue.maximum) });
    return new ApiError("invalid_input", { field });
}

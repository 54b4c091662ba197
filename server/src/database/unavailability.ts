import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Connection exceptions, shutdown and startup, and too_many_connections. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08(?!P01)|57P0[123]|53300)/;

const NETWORK_ERROR_CODES = [
    "EAI_AGAIN",
    "ECONNREFUSED",
    "ECONNRESET",
    "EHOSTUNREACH",
    "ENETUNREACH",
    "ENOTFOUND",
    "EPIPE",
    "ETIMEDOUT",
];

/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True if `error` means that no connection to PostgreSQL could be made or kept, so that a retry may succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    if (cause instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? "");
    if (!(cause instanceof Error)) return false;
    const { code = "", message }: NodeJS.ErrnoException = cause;
    return NETWORK_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(message);
}

import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

/** Database errors quote query parameters and row values, which can hold personal data; only their structure is kept. */
function serializeError(error: unknown): object {
    if (error instanceof DrizzleQueryError) {
        return { type: "DrizzleQueryError", query: error.query, cause: serializeError(error.cause) };
    }
    if (error instanceof DatabaseError) {
        const { code, constraint, table, column, routine } = error;
        return { type: "DatabaseError", code, constraint, table, column, routine };
    }
    if (error instanceof Error) {
        return { type: error.name, message: error.message, stack: error.stack };
    }
    return { type: typeof error };
}

/** Log errors under the `error` key, so that they pass through `serializeError`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { error: serializeError }, redact: ["phone", "token"] }, destination);
}

import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { destination, pino, type DestinationStream, type Logger } from "pino";

const OUTPUT_BUFFER_BYTES = 8192;
const OUTPUT_FLUSH_INTERVAL_MS = 100;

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
        const cause = error.cause === undefined ? undefined : serializeError(error.cause);
        return { type: error.name, message: error.message, stack: error.stack, cause };
    }
    return { type: typeof error };
}

/** Writes to standard output in batches, which saves a system call per request. The rest is written on exit. */
function createBufferedOutput(): DestinationStream {
    return destination({ sync: false, minLength: OUTPUT_BUFFER_BYTES, periodicFlush: OUTPUT_FLUSH_INTERVAL_MS });
}

/** Log errors under the `error` key, so that they pass through `serializeError`. */
export function createLogger(level: string, output: DestinationStream = createBufferedOutput()): Logger {
    return pino({ level, serializers: { error: serializeError }, redact: ["phone", "token"] }, output);
}

/** A failed API call. `message` is ready to show; `code` is the server's, or `network_error` when no response arrived. */
export class ApiError extends Error {
    constructor(
        message: string,
        readonly code: string,
        readonly status?: number,
    ) {
        super(message);
    }
}

export function hasErrorCode(error: unknown, code: string): boolean {
    return error instanceof ApiError && error.code === code;
}

/** True for a 4xx status. Repeating the request at once would give the same result. */
export function isClientError(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** True when a later request would also give the same result. A rate limit expires. */
export function isPermanentError(error: unknown): boolean {
    return isClientError(error) && error.status !== 429;
}

/** Returns the query's data, unless a refusal outranks it: the record was withdrawn, or is no longer this user's to see. */
export function getAvailableData<Data>(query: { data: Data | undefined; error: unknown }): Data | undefined {
    return isPermanentError(query.error) ? undefined : query.data;
}

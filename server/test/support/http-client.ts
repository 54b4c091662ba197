const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpRequest {
    method?: string;
    token?: string;
    /** FormData is sent unchanged; any other value is sent as JSON. */
    body?: unknown;
    headers?: Record<string, string>;
}

/** Calls a server in another process. The method defaults to POST with a `body`, and to GET without one. */
export async function sendHttpRequest(url: string, { method, token, body, headers }: HttpRequest = {}) {
    const isFormData = body instanceof FormData;
    const response = await fetch(url, {
        method: method ?? (body === undefined ? "GET" : "POST"),
        body: isFormData ? body : JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        headers: {
            ...(body !== undefined && !isFormData && { "content-type": "application/json" }),
            ...(token && { authorization: `Bearer ${token}` }),
            ...headers,
        },
    });
    const text = await response.text();
    const isJson = response.headers.get("content-type")?.includes("json");
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
}

export type HttpResponse = Awaited<ReturnType<typeof sendHttpRequest>>;

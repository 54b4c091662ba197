import { app } from "./test-server";

interface RequestOptions {
    headers?: Record<string, string>;
    remoteAddress?: string;
}

/** Calls the app in process. A string or FormData `body` is sent unchanged; any other value is sent as JSON. */
export function createApiClient(token?: string) {
    async function sendRequest(method: string, path: string, body?: unknown, options: RequestOptions = {}) {
        const isFormData = body instanceof FormData;
        const response = await app.request(
            path,
            {
                method,
                body: isFormData || typeof body === "string" ? body : JSON.stringify(body),
                headers: {
                    ...(body !== undefined && !isFormData && { "content-type": "application/json" }),
                    ...(token && { authorization: `Bearer ${token}` }),
                    ...options.headers,
                },
            },
            { incoming: { socket: { remoteAddress: options.remoteAddress ?? "127.0.0.1" } } },
        );
        const bytes = Buffer.from(await response.arrayBuffer());
        const isJson = response.headers.get("content-type")?.includes("json");
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            body: isJson ? JSON.parse(bytes.toString()) : undefined,
        };
    }

    return {
        sendRequest,
        get: (path: string, options?: RequestOptions) => sendRequest("GET", path, undefined, options),
        post: (path: string, body: unknown = {}, options?: RequestOptions) => sendRequest("POST", path, body, options),
        put: (path: string, body: unknown = {}, options?: RequestOptions) => sendRequest("PUT", path, body, options),
        patch: (path: string, body: unknown = {}, options?: RequestOptions) =>
            sendRequest("PATCH", path, body, options),
        delete: (path: string, options?: RequestOptions) => sendRequest("DELETE", path, undefined, options),
    };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export const guestClient = createApiClient();

export const IN_CHINESE = { headers: { "accept-language": "zh-Hans-CN" } };

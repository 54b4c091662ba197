import type { RequestListener } from "node:http";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import type { Context, Hono } from "hono";

const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;

/** A route may replace any of them, as the photo route does with Cache-Control. */
const DEFAULT_HEADERS = new Map([
    ["cache-control", "no-store"],
    ["content-security-policy", "default-src 'none'; frame-ancestors 'none'"],
    ["strict-transport-security", "max-age=31536000"],
    ["x-content-type-options", "nosniff"],
]);

/** Sets the request id and security headers on Node's response, which costs far less than a Fetch Headers object. */
export function createRequestListener(app: Pick<Hono, "fetch">): RequestListener {
    const handleRequest = getRequestListener(app.fetch);
    return (request, response) => {
        const receivedId = request.headers["x-request-id"];
        const isReceivedIdValid = typeof receivedId === "string" && REQUEST_ID_PATTERN.test(receivedId);
        response
            .setHeaders(DEFAULT_HEADERS)
            .setHeader("x-request-id", isReceivedIdValid ? receivedId : crypto.randomUUID());
        void handleRequest(request, response);
    };
}

export function getRequestId(context: Context): string | undefined {
    const { outgoing }: Partial<HttpBindings> = context.env;
    return outgoing?.getHeader("x-request-id")?.toString();
}

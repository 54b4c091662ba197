import { Webhook } from "standardwebhooks";

const REQUEST_TIMEOUT_MS = 10_000;

export interface SignedEndpoint {
    url: string;
    secret: string;
    timeoutMs?: number;
}

/** POSTs `payload` as JSON with Standard Webhooks headers. Rejects on a timeout or a non-2xx status. */
export async function postSignedRequest(
    endpoint: SignedEndpoint,
    messageId: string,
    payload: object,
): Promise<Response> {
    const body = JSON.stringify(payload);
    const timestamp = new Date();
    const response = await fetch(endpoint.url, {
        method: "POST",
        body,
        redirect: "error",
        signal: AbortSignal.timeout(endpoint.timeoutMs ?? REQUEST_TIMEOUT_MS),
        headers: {
            "content-type": "application/json",
            "webhook-id": messageId,
            "webhook-timestamp": String(Math.floor(timestamp.getTime() / 1000)),
            "webhook-signature": new Webhook(endpoint.secret).sign(messageId, timestamp, body),
        },
    });
    if (!response.ok) {
        throw new Error(`Signed request ${messageId} failed with status ${response.status}`);
    }
    return response;
}

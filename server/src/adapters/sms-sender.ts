import { postSignedRequest, type SignedEndpoint } from "./signed-request";

export interface SmsMessage {
    /** Idempotency key: a retried message keeps its id. */
    id: string;
    /** E.164. */
    phone: string;
    /** Chinese carriers deliver registered templates only, so the template and its parameters accompany the text. */
    template: string;
    parameters: Record<string, string>;
    text: string;
}

export interface SmsSender {
    send(message: SmsMessage): Promise<void>;
}

export function createHttpSmsSender(endpoint: SignedEndpoint): SmsSender {
    return {
        async send(message) {
            await postSignedRequest(endpoint, message.id, { type: "sms.send", ...message });
        },
    };
}

import type { SmsMessage, SmsSender } from "@/adapters/sms-sender";

export interface FakeSmsSender extends SmsSender {
    messages: SmsMessage[];
    getLastCode(phone: string): string | undefined;
}

export function createFakeSmsSender(printLine?: (line: string) => void): FakeSmsSender {
    const messages: SmsMessage[] = [];
    return {
        messages,
        async send(message) {
            messages.push(message);
            printLine?.(`SMS to ${message.phone}: ${message.text}`);
        },
        getLastCode: (phone) =>
            messages.findLast((message) => message.phone === phone && message.template === "sign_in_code")?.parameters
                .code,
    };
}

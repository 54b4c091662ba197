import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { Webhook, WebhookVerificationError } from "standardwebhooks";
import type { ChargeRequest, TransferRequest } from "@/adapters/payment-gateway";
import type { SmsMessage } from "@/adapters/sms-sender";
import { createFakePaymentGateway } from "./fake-payment-gateway";

type EndpointRequest =
    | ({ type: "sms.send" } & SmsMessage)
    | { type: "charge.create"; data: ChargeRequest }
    | { type: "charge.get"; data: { paymentId: string } }
    | { type: "transfer.create"; data: TransferRequest };

/** Runs around each verified request. It may delay or skip `handleRequest`; a rejection is answered with 503. */
type Interceptor = (request: EndpointRequest, handleRequest: () => Promise<object>) => Promise<object>;

const passThrough: Interceptor = (_request, handleRequest) => handleRequest();

function generateSecret() {
    return `whsec_${randomBytes(24).toString("base64")}`;
}

/** Serves the operator's SMS and payment endpoints on a free loopback port. An invalid signature is answered with 401. */
export async function startMockEndpoints() {
    const secrets = { sms: generateSecret(), payment: generateSecret() };
    const gateway = createFakePaymentGateway();
    const smsMessages: SmsMessage[] = [];
    let interceptor = passThrough;

    async function handleRequest(request: EndpointRequest): Promise<object> {
        switch (request.type) {
            case "sms.send":
                smsMessages.push(request);
                return {};
            case "charge.create":
                return gateway.charge(request.data);
            case "charge.get":
                return gateway.getCharge(request.data.paymentId);
            case "transfer.create":
                return gateway.transfer(request.data);
        }
    }

    async function verifyRequest(incoming: IncomingMessage) {
        const webhook = new Webhook(incoming.url === "/sms" ? secrets.sms : secrets.payment);
        return webhook.verify(await readText(incoming), incoming.headers as Record<string, string>) as EndpointRequest;
    }

    const server = createServer(async (incoming, response) => {
        try {
            const request = await verifyRequest(incoming);
            const result = await interceptor(request, () => handleRequest(request));
            response.setHeader("content-type", "application/json").end(JSON.stringify(result));
        } catch (error) {
            response.writeHead(error instanceof WebhookVerificationError ? 401 : 503).end();
        }
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    return {
        /** The variables that point a production server at this mock. */
        environment: {
            SMS_URL: `${baseUrl}/sms`,
            SMS_SECRET: secrets.sms,
            PAYMENT_URL: `${baseUrl}/payments`,
            PAYMENT_SECRET: secrets.payment,
        },
        gateway,
        smsMessages,
        /** Replaces the interceptor, or removes it when called without an argument. */
        setInterceptor(nextInterceptor = passThrough) {
            interceptor = nextInterceptor;
        },
        stop() {
            server.close().closeAllConnections();
        },
    };
}

export type MockEndpoints = Awaited<ReturnType<typeof startMockEndpoints>>;

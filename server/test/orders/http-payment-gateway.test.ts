import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";
import { expect, it, onTestFinished } from "vitest";
import { createHttpPaymentGateway } from "@/adapters/http-payment-gateway";

const SECRET = `whsec_${Buffer.from("payment gateway test secret").toString("base64")}`;
const CHARGE = { paymentId: "payment-1", orderId: "order-1", amount: 100_000, expiresAt: "2027-03-01T02:30:00.000Z" };

/** Starts a mock of the operator's endpoint, which records each request after verifying its signature. */
async function startMockEndpoint(respond: (response: ServerResponse) => void, timeoutMs?: number) {
    const requests: { messageId: unknown; payload: unknown }[] = [];
    const server = createServer(async (request, response) => {
        const payload = new Webhook(SECRET).verify(await readText(request), request.headers as Record<string, string>);
        requests.push({ messageId: request.headers["webhook-id"], payload });
        respond(response);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => {
        server.close().closeAllConnections();
    });
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return { requests, gateway: createHttpPaymentGateway({ url, secret: SECRET, timeoutMs }) };
}

function respondWithJson(body: object) {
    return (response: ServerResponse) => response.end(JSON.stringify(body));
}

it("signs a charge and uses the payment id as the message id", async () => {
    const { gateway, requests } = await startMockEndpoint(respondWithJson({ status: "declined" }));

    await gateway.charge(CHARGE);

    expect(requests).toEqual([{ messageId: "payment-1", payload: { type: "charge.create", data: CHARGE } }]);
});

it.each([
    { status: "succeeded", reference: "charge-1" },
    { status: "declined" },
    { status: "pending", paymentUrl: "https://pay.example.test/1" },
])("returns the charge result $status", async (result) => {
    const { gateway } = await startMockEndpoint(respondWithJson(result));

    expect(await gateway.charge(CHARGE)).toEqual(result);
});

it("looks up a charge by payment id", async () => {
    const { gateway, requests } = await startMockEndpoint(respondWithJson({ status: "not_found" }));

    expect(await gateway.getCharge("payment-1")).toEqual({ status: "not_found" });
    expect(requests).toMatchObject([{ payload: { type: "charge.get", data: { paymentId: "payment-1" } } }]);
});

it("signs a transfer and uses the transfer id as the message id", async () => {
    const { gateway, requests } = await startMockEndpoint(respondWithJson({ status: "failed" }));
    const transfer = { transferId: "transfer-1", type: "refund", paymentReference: "charge-1", amount: 500 } as const;

    expect(await gateway.transfer(transfer)).toEqual({ status: "failed" });
    expect(requests).toEqual([{ messageId: "transfer-1", payload: { type: "transfer.create", data: transfer } }]);
});

it.each([
    ["a 503 status", (response: ServerResponse) => response.writeHead(503).end(), /status 503/],
    ["a success without a reference", respondWithJson({ status: "succeeded" }), /reference/],
    ["a payment URL with another scheme", respondWithJson({ status: "pending", paymentUrl: "tel:120" }), /paymentUrl/],
])("rejects on %s", async (_description, respond, expectedMessage) => {
    const { gateway } = await startMockEndpoint(respond);

    await expect(gateway.charge(CHARGE)).rejects.toThrow(expectedMessage);
});

it("rejects when the endpoint exceeds the timeout", async () => {
    const { gateway } = await startMockEndpoint(() => undefined, 50);

    await expect(gateway.charge(CHARGE)).rejects.toMatchObject({ name: "TimeoutError" });
});

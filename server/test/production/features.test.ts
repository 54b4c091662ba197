import { readFile } from "node:fs/promises";
import { beforeEach, describe, expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import { createUploadForm } from "../media/uploads";
import { findFreePort } from "../support/free-port";
import { sendHttpRequest } from "../support/http-client";
import { waitUntil } from "../support/wait-until";
import { buildForTestFile, createDeployment } from "./deployment";
import { createPayableOrder, synchronizeTestClock } from "./fixtures";

const build = await buildForTestFile();

beforeEach(synchronizeTestClock);

async function startDeployment(overrides?: Record<string, string>) {
    const { endpoints, startServer } = await createDeployment(build, overrides);
    return { endpoints, ...(await startServer()) };
}

describe("a production server", () => {
    it("signs in with the code that it sent to the SMS endpoint", async () => {
        const { endpoints, sendRequest } = await startDeployment();
        await sendRequest("/auth/codes", { body: { phone: "13800138000" } });
        const [message] = endpoints.smsMessages;

        const response = await sendRequest("/auth/sessions", {
            body: { phone: "13800138000", code: message?.parameters.code },
        });

        expect(message).toMatchObject({ phone: "+8613800138000", template: "sign_in_code" });
        expect((await sendRequest("/me", { token: response.body.token })).status).toBe(200);
    });

    it("charges a purchase and returns its refund through the payment endpoint", async () => {
        const { endpoints, sendRequest } = await startDeployment();
        const { token } = await createUser();
        const { listing } = await createListing();
        const { body: order } = await sendRequest("/orders", {
            token,
            body: { listingId: listing.id, paymentOption: "deposit", expectedPrice: listing.priceCny },
            headers: { "idempotency-key": "purchase" },
        });

        await sendRequest(`/orders/${order.id}/payments`, { token, body: {} });
        await sendRequest(`/orders/${order.id}/refund`, { token, body: {} });
        await waitUntil("the refund is sent", () => endpoints.gateway.listReturnedAmounts().length > 0);

        expect(endpoints.gateway.listChargedAmounts()).toEqual([100_000]);
        expect(endpoints.gateway.listReturnedAmounts()).toEqual([100_000]);
    });

    it("returns the URL of a pending payment, and its outcome when the buyer returns", async () => {
        const { endpoints, sendRequest } = await startDeployment();
        const { token, orderPath } = await createPayableOrder();
        endpoints.gateway.setOutcome("pend");

        const pendingResponse = await sendRequest(`${orderPath}/payments`, { token, body: {} });
        endpoints.gateway.resolvePendingCharges("succeed");
        const finalResponse = await sendRequest(`${orderPath}/reconciliation`, { token, body: {} });

        expect(pendingResponse.body.state).toBe("pending_payment");
        expect(pendingResponse.body.payment.paymentUrl).toMatch(/^https:/);
        expect(finalResponse.body.state).toBe("paid");
    });

    it("analyses a face with the bundled worker", async () => {
        const { sendRequest } = await startDeployment();
        const { token } = await createUser();
        const portrait = await readFile("dev/demo-data/artwork/face-analysis-sample.webp");
        const { photoKey } = (await sendRequest("/media", { token, body: createUploadForm(portrait) })).body;

        const response = await sendRequest("/face-analyses", { token, body: { photoKey, consentVersion: 1 } });

        expect(response).toMatchObject({ status: 200, body: { isSample: false } });
        expect(response.body.contours).not.toEqual([]);
    });

    it("has no /dev route", async () => {
        const { sendRequest } = await startDeployment();

        expect((await sendRequest("/dev/accounts")).status).toBe(404);
    });

    it("serves metrics on METRICS_PORT", async () => {
        const metricsPort = await findFreePort();
        const { sendRequest } = await startDeployment({ METRICS_PORT: String(metricsPort) });
        await sendRequest("/health");

        const { body } = await sendHttpRequest(`http://127.0.0.1:${metricsPort}/metrics`);

        expect(body).toContain('route="/health"');
        expect(body).toContain("jobs_overdue 0");
    });

    it("serves no metrics on PORT", async () => {
        const { sendRequest } = await startDeployment({ METRICS_PORT: String(await findFreePort()) });

        expect((await sendRequest("/metrics")).status).toBe(404);
    });
});

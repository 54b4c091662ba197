import { expect, it } from "vitest";
import { createApp } from "@/app";
import { users } from "@/modules/accounts/tables";
import { createDevRoutes } from "../dev/routes";
import { TEST_ACCOUNTS } from "../dev/test-accounts";
import { createUser } from "./factories/accounts";
import { createClinic } from "./factories/catalog";
import { createUnpaidOrder } from "./factories/orders";
import { createApiClient, guestClient } from "./support/api-client";
import { database, dependencies } from "./support/test-server";

async function requestDevRoute(method: string, path: string, body?: object) {
    const app = createApp(dependencies).route(
        "/dev",
        createDevRoutes(dependencies.smsSender, dependencies.paymentGateway),
    );
    const bindings = { incoming: { socket: { remoteAddress: "127.0.0.1" } } };
    const response = await app.request(path, { method, body: JSON.stringify(body) }, bindings);
    return response.status === 204 ? undefined : response.json();
}

it("lists a test operator with their clinic, and no other account", async () => {
    const { clinic } = await createClinic();
    await database.update(users).set({ phone: TEST_ACCOUNTS.clinic.phone });
    await createUser();

    const { items } = await requestDevRoute("GET", "/dev/accounts");

    expect(items).toMatchObject([{ ...TEST_ACCOUNTS.clinic, clinicId: clinic.id }]);
});

it("signs an unknown number in as a new consumer", async () => {
    const { token } = await requestDevRoute("POST", "/dev/sessions", { phone: "136 1234 5678" });

    expect((await createApiClient(token).get("/me")).body).toMatchObject({ role: "consumer", phone: "+8613612345678" });
});

it("returns the sign-in code that was last sent", async () => {
    const phone = "13612345678";
    await guestClient.post("/auth/codes", { phone });

    const { code } = await requestDevRoute("GET", `/dev/sms?phone=${phone}`);

    expect((await guestClient.post("/auth/sessions", { phone, code })).status).toBe(200);
});

it("makes the gateway decline the next payment", async () => {
    const { order, buyerClient } = await createUnpaidOrder();

    await requestDevRoute("PUT", "/dev/payment-outcome", { outcome: "decline" });

    expect((await buyerClient.post(`/orders/${order.id}/payments`)).status).toBe(402);
});

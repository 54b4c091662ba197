import { expect, it } from "vitest";
import { endExpiredSessions } from "@/modules/accounts/sessions";
import { DAY_MS } from "@/utils/time";
import { createUser } from "../factories/accounts";
import { connectSocket, waitForEvent } from "../factories/consultations";
import { dependencies, listenOnFreePort } from "../support/test-server";

async function createConnectedUser() {
    const account = await createUser();
    const socket = await connectSocket(await listenOnFreePort(), { token: account.token });
    return { ...account, disconnection: waitForEvent(socket, "disconnect") };
}

it.each([
    [90 * DAY_MS - 1, 200],
    [90 * DAY_MS, 401],
])("answers a session that is %i ms old with %i", async (elapsedMs, expectedStatus) => {
    const { client } = await createUser();
    dependencies.clock.advance(elapsedMs);

    expect((await client.get("/me")).status).toBe(expectedStatus);
});

it("rejects the token after sign-out", async () => {
    const { client } = await createUser();

    await client.delete("/auth/sessions/current");

    expect((await client.get("/me")).body.code).toBe("unauthorized");
});

it("closes the session's socket on sign-out", async () => {
    const { client, disconnection } = await createConnectedUser();

    await client.delete("/auth/sessions/current");

    expect(await disconnection).toBe("io server disconnect");
});

it("closes the session's socket on expiry", async () => {
    const { disconnection } = await createConnectedUser();
    dependencies.clock.advance(90 * DAY_MS);

    await endExpiredSessions(dependencies);

    expect(await disconnection).toBe("io server disconnect");
});

it("closes the account's socket on deletion", async () => {
    const { client, disconnection } = await createConnectedUser();

    await client.delete("/me");

    expect(await disconnection).toBe("io server disconnect");
});

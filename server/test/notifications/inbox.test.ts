import { expect, it } from "vitest";
import { createNotification } from "@/modules/notifications/create-notification";
import { createUser } from "../factories/accounts";
import { connectSocket, waitForEvent } from "../factories/consultations";
import { IN_CHINESE } from "../support/api-client";
import { database, dependencies, listenOnFreePort, runQueuedJobs } from "../support/test-server";

function notifyUser(userId: string, deduplicationKey?: string) {
    const parameters = { clinic: "Lanting", time: "14:30", title: "Rhinoplasty" };
    return createNotification(
        database,
        { userId, kind: "booking_confirmed", parameters, deduplicationKey },
        dependencies.clock.now(),
    );
}

it("renders a notification in the request's language", async () => {
    const { user, client } = await createUser();
    await notifyUser(user.id);

    expect((await client.get("/notifications", IN_CHINESE)).body.items).toMatchObject([
        { title: "预约已确认", isRead: false },
    ]);
});

it("creates one notification for a repeated deduplication key", async () => {
    const { user, client } = await createUser();

    await notifyUser(user.id, "reminder");
    await notifyUser(user.id, "reminder");

    expect((await client.get("/notifications/unread-count")).body.count).toBe(1);
});

it("marks only the named notification as read", async () => {
    const { user, client } = await createUser();
    await notifyUser(user.id);
    await notifyUser(user.id);
    const [newest] = (await client.get("/notifications")).body.items;

    await client.post("/notifications/read-marks", { id: newest.id });

    expect((await client.get("/notifications")).body.items).toMatchObject([{ isRead: true }, { isRead: false }]);
});

it("leaves another user's notifications unread when all are marked", async () => {
    const { user, client } = await createUser();
    await notifyUser(user.id);

    await (await createUser()).client.post("/notifications/read-marks");

    expect((await client.get("/notifications/unread-count")).body.count).toBe(1);
});

it("announces a notification on the user's socket", async () => {
    const { user, token } = await createUser();
    const announcement = waitForEvent(await connectSocket(await listenOnFreePort(), { token }), "notification:new");

    await notifyUser(user.id);
    await runQueuedJobs();

    expect(await announcement).toEqual({ id: expect.any(String) });
});

it("keeps the treatment's name out of the SMS request", async () => {
    await notifyUser((await createUser()).user.id);

    await runQueuedJobs();

    expect(dependencies.smsSender.messages).toHaveLength(1);
    expect(JSON.stringify(dependencies.smsSender.messages)).not.toContain("Rhinoplasty");
});

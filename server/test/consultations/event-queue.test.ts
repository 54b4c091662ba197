import { expect, it } from "vitest";
import { createEventQueue, MAX_PENDING_EVENT_COUNT } from "@/modules/consultations/event-queue";

it("runs the next event after one that failed", async () => {
    const enqueueEvent = createEventQueue();

    const results = await Promise.allSettled([
        enqueueEvent(() => Promise.reject(new Error("Failed"))),
        enqueueEvent(async () => "Done"),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }, { value: "Done" }]);
});

it("refuses events only while the queue is full", async () => {
    const enqueueEvent = createEventQueue();
    const handleEvent = async () => "Done";

    const pendingEvents = Array.from({ length: MAX_PENDING_EVENT_COUNT }, () => enqueueEvent(handleEvent));

    expect(() => enqueueEvent(handleEvent)).toThrow("rate_limited");
    await Promise.all(pendingEvents);
    expect(await enqueueEvent(handleEvent)).toBe("Done");
});

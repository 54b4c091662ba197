import { ApiError } from "@/http/api-error";

export const MAX_PENDING_EVENT_COUNT = 1000;

/**
 * Returns a function that runs one socket's events in arrival order, so that messages sent without awaiting an
 * acknowledgement keep their order. It throws `rate_limited` above MAX_PENDING_EVENT_COUNT, which bounds memory.
 */
export function createEventQueue(): <Result>(handleEvent: () => Promise<Result>) => Promise<Result> {
    let lastEvent: Promise<unknown> = Promise.resolve();
    let pendingCount = 0;
    return (handleEvent) => {
        if (pendingCount >= MAX_PENDING_EVENT_COUNT) throw new ApiError("rate_limited", { minutes: 1 });
        pendingCount++;
        const result = lastEvent.then(handleEvent).finally(() => pendingCount--);
        lastEvent = result.catch(() => undefined);
        return result;
    };
}

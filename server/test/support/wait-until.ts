import { setTimeout as sleep } from "node:timers/promises";

/** Polls `isSatisfied` until it returns true, and throws an error that names `description` after `timeoutMs`. */
export async function waitUntil(
    description: string,
    isSatisfied: () => boolean | Promise<boolean>,
    { timeoutMs = 30_000, intervalMs = 50 } = {},
) {
    const deadline = Date.now() + timeoutMs;
    while (!(await isSatisfied())) {
        if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
        await sleep(intervalMs);
    }
}

import { setTimeout as sleep } from "node:timers/promises";
import type { MockEndpoints } from "../test/support/mock-endpoints";
import { createCounter, type Counter } from "./counter";
import { pickWeighted, sleepRandomly } from "./random";

/** Longer than the server's 10-second timeout. */
const LATE_DELAY_MS = 11_000;

/** Percentages of the requests to the SMS and payment endpoints. */
const FAULT_WEIGHTS = {
    none: 80,
    slow_response: 6,
    error_before_processing: 4,
    error_after_processing: 4,
    timeout_without_processing: 2,
    response_after_timeout: 2,
    processing_after_timeout: 2,
};

interface EndpointFaults {
    counter: Counter;
    /** Ends the faults, waits for the delayed requests, and resolves the charges that are pending. */
    stop(): Promise<void>;
}

/** Makes the mock time out, fail and answer late, and gives each charge and transfer a random outcome. */
export function injectEndpointFaults({ gateway, setInterceptor }: MockEndpoints): EndpointFaults {
    const counter = createCounter();

    setInterceptor(async (_request, handleRequest) => {
        const fault = pickWeighted(FAULT_WEIGHTS);
        counter.increment(fault);
        if (fault === "timeout_without_processing" || fault === "processing_after_timeout") await sleep(LATE_DELAY_MS);
        if (fault === "timeout_without_processing" || fault === "error_before_processing") throw new Error(fault);

        gateway.setOutcome(pickWeighted({ succeed: 8, decline: 1, pend: 1 }));
        gateway.setTransferOutcome(pickWeighted({ succeed: 9, fail: 1 }));
        const result = await handleRequest();

        if (fault === "error_after_processing") throw new Error(fault);
        if (fault === "response_after_timeout") await sleep(LATE_DELAY_MS);
        if (fault === "slow_response") await sleepRandomly(500, 2000);
        return result;
    });

    const resolvePendingCharges = (): void => gateway.resolvePendingCharges(pickWeighted({ succeed: 3, decline: 1 }));
    const resolutionTimer = setInterval(resolvePendingCharges, 2000);

    return {
        counter,
        async stop() {
            setInterceptor();
            await sleep(LATE_DELAY_MS);
            clearInterval(resolutionTimer);
            gateway.setOutcome("succeed");
            gateway.setTransferOutcome("succeed");
            resolvePendingCharges();
        },
    };
}

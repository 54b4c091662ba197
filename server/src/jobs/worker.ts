import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type Runner,
    type RunnerOptions,
    type Task,
} from "graphile-worker";
import { isDatabaseUnavailable } from "@/database/unavailability";
import type { Dependencies } from "@/dependencies";
import type { Job } from "./job";

const WORKER_CONCURRENCY = 4;

/** Lower runs first. The recurring jobs enforce deadlines, so they precede a backlog of deliveries and transfers. */
const CRON_OPTIONS = { backfillPeriod: 0, maxAttempts: 1, priority: -1 };

function createTask(dependencies: Dependencies, job: Job): Task {
    return async (payload) => {
        try {
            await job.run(dependencies, payload);
        } catch (error) {
            dependencies.logger.error({ error, job: job.name }, "Job failed");
            // The queue stores and logs the thrown message, and the original one can quote query parameters.
            throw new Error(`Job ${job.name} failed`);
        }
    };
}

export function createWorkerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
    return {
        pgPool: dependencies.database.$client,
        noHandleSignals: true,
        logger: new WorkerLogger(() => (level, message) => {
            dependencies.logger[level === "error" ? "warn" : "debug"](message);
        }),
        taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    };
}

/**
 * The queue does not await the statement that records a job's result, so its failure would terminate the process.
 * The job stays locked, and `unlock_abandoned_jobs` releases it. Any other unhandled rejection remains fatal.
 */
function tolerateLostJobResults({ logger }: Dependencies): void {
    process.on("unhandledRejection", (error) => {
        if (!isDatabaseUnavailable(error)) throw error;
        logger.warn({ error }, "Recording a job result failed");
    });
}

export function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
    tolerateLostJobResults(dependencies);
    const cronItems = jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: CRON_OPTIONS }] : [],
    );
    return run({
        ...createWorkerOptions(dependencies, jobs),
        concurrency: WORKER_CONCURRENCY,
        parsedCronItems: parseCronItems(cronItems),
    });
}

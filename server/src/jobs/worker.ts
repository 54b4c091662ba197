import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type Runner,
    type RunnerOptions,
    type Task,
} from "graphile-worker";
import type { Dependencies } from "@/dependencies";
import type { Job } from "./job";

const WORKER_CONCURRENCY = 4;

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

export function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
    const cronItems = jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
    );
    return run({
        ...createWorkerOptions(dependencies, jobs),
        concurrency: WORKER_CONCURRENCY,
        parsedCronItems: parseCronItems(cronItems),
    });
}

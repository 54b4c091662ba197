import { sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Dependencies } from "@/dependencies";

/** A task of the job queue. It may run more than once, so `run` is idempotent. */
export interface Job<Payload = unknown> {
    name: string;
    /** A crontab expression, in UTC, for a recurring job. */
    schedule?: string;
    run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Enqueues `job`; inside a transaction it commits or rolls back with it. `payload` holds ids, never personal data. */
export async function enqueueJob<Payload extends object>(
    database: Database,
    job: Job<Payload>,
    payload: Payload,
    options: { runAt?: Date; jobKey?: string } = {},
): Promise<void> {
    await database.execute(sql`
        select graphile_worker.add_job(
            ${job.name}, ${JSON.stringify(payload)}::json,
            run_at => ${options.runAt ?? null}::timestamptz, job_key => ${options.jobKey ?? null}::text
        )`);
}

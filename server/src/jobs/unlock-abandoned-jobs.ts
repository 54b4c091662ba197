import { sql } from "drizzle-orm";
import type { Job } from "./job";

/**
 * The queue keeps a killed worker's jobs locked for 4 hours. A job that can be retried makes at most one call with a
 * 10-second timeout or processes one small batch, so a lock older than a minute is abandoned. Recurring jobs have one
 * attempt and may run longer.
 */
export const unlockAbandonedJobsJob: Job = {
    name: "unlock_abandoned_jobs",
    schedule: "* * * * *",
    async run({ database }) {
        await database.execute(sql`
            select graphile_worker.force_unlock_workers(array(
                select distinct locked_by from graphile_worker.jobs
                where locked_at < now() - interval '1 minute' and attempts < max_attempts
            ))`);
    },
};

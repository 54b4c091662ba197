import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { enqueueJob } from "@/jobs/job";
import { unlockAbandonedJobsJob } from "@/jobs/unlock-abandoned-jobs";
import { deletePhotoFilesJob } from "@/modules/media/attachments";
import { database, dependencies } from "../support/test-server";

describe("unlock_abandoned_jobs", () => {
    it.each([
        { lockSeconds: 50, expectedLockedCount: 1 },
        { lockSeconds: 70, expectedLockedCount: 0 },
    ])(
        "leaves $expectedLockedCount job locked after $lockSeconds seconds",
        async ({ lockSeconds, expectedLockedCount }) => {
            await enqueueJob(database, deletePhotoFilesJob, { photoKeys: [] });
            await database.execute(sql`
            update graphile_worker._private_jobs
            set attempts = 1, locked_by = 'killed', locked_at = now() - make_interval(secs => ${lockSeconds})`);

            await unlockAbandonedJobsJob.run(dependencies, {});

            expect(await database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`)).toBe(
                expectedLockedCount,
            );
        },
    );
});

import { ne } from "drizzle-orm";
import { expect, it } from "vitest";
import { INDEXING_BATCH_SIZE, indexDiariesJob } from "@/modules/diaries/search-index";
import { diaries } from "@/modules/diaries/tables";
import { createUser } from "../factories/accounts";
import { createTreatment } from "../factories/catalog";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

/** Stores one diary more than a batch, each with a vector that indexing empties, and returns the job's payload. */
async function createOutdatedDiaries() {
    const { id } = await createTreatment();
    const { user } = await createUser();
    const diary = { authorId: user.id, treatmentId: id, verified: false, createdAt: dependencies.clock.now() };
    const length = INDEXING_BATCH_SIZE + 1;
    await database.insert(diaries).values(Array.from({ length }, () => ({ ...diary, searchVector: "outdated" })));
    return { reference: "treatmentId", id } as const;
}

function countOutdatedDiaries() {
    return database.$count(diaries, ne(diaries.searchVector, ""));
}

it("indexes one batch in a run, so that the job's lock is not taken for abandoned", async () => {
    await indexDiariesJob.run(dependencies, await createOutdatedDiaries());

    expect(await countOutdatedDiaries()).toBe(1);
});

it("enqueues the indexing of the remaining diaries", async () => {
    await indexDiariesJob.run(dependencies, await createOutdatedDiaries());

    await runQueuedJobs();

    expect(await countOutdatedDiaries()).toBe(0);
});

import { describe, expect, it } from "vitest";
import { photos } from "@/modules/media/tables";
import { sendAftercareReminders } from "@/modules/orders/feedback/aftercare-reminders";
import { orders } from "@/modules/orders/tables";
import { DAY_MS } from "@/utils/time";
import { createReviewer, createUser } from "../factories/accounts";
import { submitDoctorApplication } from "../factories/applications";
import { createListing } from "../factories/catalog";
import { createPublishedDiary } from "../factories/diaries";
import { listNotificationKinds } from "../factories/notification-kinds";
import { createRedeemedOrder, postOrder } from "../factories/orders";
import { createPhoto } from "../factories/photos";
import { createSolidImage, uploadPhoto } from "../media/uploads";
import { guestClient } from "../support/api-client";
import { raceRequests } from "../support/race-requests";
import { listStoredFiles } from "../support/stored-files";
import { database, dependencies, runQueuedJobs } from "../support/test-server";

/** Calls `sendRequest` while the deletion of `account` is suspended at one of its last steps, the photos. */
async function runDuringDeletion<Result>(
    account: Awaited<ReturnType<typeof createUser>>,
    sendRequest: () => Promise<Result>,
) {
    await createPhoto(account.user.id);
    const [deletion, result] = await raceRequests(
        "select from photos for update",
        () => account.client.delete("/me"),
        sendRequest,
    );
    expect(deletion.status).toBe(204);
    return result;
}

describe("during an account's deletion", () => {
    it("a checkout from its other phone creates no order", async () => {
        const account = await createUser();
        const { listing } = await createListing();

        const response = await runDuringDeletion(account, () => postOrder(account.client, listing));

        expect(response.status).toBe(404);
        expect(await database.$count(orders)).toBe(0);
    });

    it("a like from its other phone is not counted", async () => {
        const account = await createUser();
        const { diary } = await createPublishedDiary();

        await runDuringDeletion(account, () => account.client.put(`/diaries/${diary.id}/like`));

        expect((await guestClient.get(`/diaries/${diary.id}`)).body.likeCount).toBe(0);
    });

    it("an upload from its other phone is not stored", async () => {
        const account = await createUser();
        const bytes = await createSolidImage().jpeg().toBuffer();

        await runDuringDeletion(account, () => uploadPhoto(account.client, bytes));

        expect(await database.$count(photos)).toBe(0);
    });

    it("a job that notifies it still notifies the other users", async () => {
        const account = await createUser();
        await createRedeemedOrder({ buyerFixture: account });
        const { buyer: otherBuyer } = await createRedeemedOrder();
        dependencies.clock.advance(DAY_MS);

        await runDuringDeletion(account, () => sendAftercareReminders(dependencies));

        expect(await listNotificationKinds(otherBuyer.id)).toContain("aftercare_reminder");
    });
});

it("keeps no file of an upload whose account is deleted before the file is written", async () => {
    const { client } = await createUser();
    const { write } = dependencies.photoStore;
    dependencies.photoStore.write = async (...writeArguments) => {
        await client.delete("/me");
        await runQueuedJobs();
        await write(...writeArguments);
    };

    await uploadPhoto(client, await createSolidImage().jpeg().toBuffer());

    expect(await listStoredFiles()).toEqual([]);
});

it("completes a deletion that deadlocks with the approval of the account's application", async () => {
    const { client, application, response } = await submitDoctorApplication();
    const reviewer = await createReviewer();

    const [approval, deletion] = await raceRequests(
        `select pg_advisory_xact_lock(hashtextextended('licence:${application.licenceNo}', 0))`,
        () => reviewer.client.post(`/review/doctors/${response.body.id}/decision`, { decision: "approve" }),
        () => client.delete("/me"),
    );

    expect(deletion.status).toBe(204);
    expect(approval.status).toBeOneOf([200, 404]);
});

import { describe, expect, it } from "vitest";
import { reviewDecisions } from "@/modules/moderation/tables";
import { notifications } from "@/modules/notifications/tables";
import { createReviewer } from "../factories/accounts";
import { approveDiary, buildEntry, createPendingDiary, createPublishedDiary, decideDiary } from "../factories/diaries";
import { database, dependencies } from "../support/test-server";

const REASON = "It contains a phone number.";

describe("GET /review/diaries", () => {
    it("lists diaries with a pending entry, longest waiting first", async () => {
        const updated = await createPublishedDiary();
        await createPublishedDiary();
        const pending = await createPendingDiary();
        dependencies.clock.advance(1000);
        await updated.authorClient.patch(`/diaries/${updated.diary.id}`, { entries: [buildEntry({ dayNumber: 7 })] });
        const { client } = await createReviewer();

        const response = await client.get("/review/diaries");

        expect(response.body.items).toMatchObject([{ id: pending.diary.id }, { id: updated.diary.id }]);
    });

    it("refuses a consumer", async () => {
        const { authorClient } = await createPendingDiary();

        expect((await authorClient.get("/review/diaries")).status).toBe(403);
    });
});

describe("POST /review/diaries/:id/decision", () => {
    it("shows the author a rejected diary as hidden, with the reason", async () => {
        const { diary, authorClient } = await createPendingDiary();

        await decideDiary(diary.id, { decision: "reject", reason: REASON });

        const response = await authorClient.get("/me/diaries");
        expect(response.body.items).toMatchObject([{ status: "hidden", entries: [{ rejectionReason: REASON }] }]);
    });

    it("requires a reason for a rejection", async () => {
        const { diary } = await createPendingDiary();

        expect((await decideDiary(diary.id, { decision: "reject" })).body.code).toBe("reason_required");
    });

    it("refuses to approve content that changed after the reviewer read it", async () => {
        const { diary, authorClient } = await createPendingDiary();
        const { client } = await createReviewer();
        const { revision } = (await client.get(`/review/diaries/${diary.id}`)).body;
        await authorClient.patch(`/diaries/${diary.id}`, { entries: [buildEntry({ dayNumber: 2 })] });

        expect((await decideDiary(diary.id, { decision: "approve", revision })).body.code).toBe("diary_changed");
    });

    it("applies one of two concurrent approvals", async () => {
        const { diary } = await createPendingDiary();

        const responses = await Promise.all([1, 2].map(() => decideDiary(diary.id, { decision: "approve" })));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it("refuses a reviewer's own diary", async () => {
        const { diary, authorClient } = await createPendingDiary({ author: await createReviewer() });

        const response = await authorClient.post(`/review/diaries/${diary.id}/decision`, { decision: "approve" });

        expect(response.body.code).toBe("own_case");
    });

    it("logs the decision", async () => {
        const { diary } = await createPublishedDiary();

        expect(await database.select().from(reviewDecisions)).toMatchObject([
            { subjectId: diary.id, action: "approve" },
        ]);
    });

    it("notifies the author", async () => {
        const { diary, author } = await createPendingDiary();

        await approveDiary(diary.id);

        expect(await database.select().from(notifications)).toMatchObject([
            { userId: author.id, kind: "diary_approved" },
        ]);
    });
});

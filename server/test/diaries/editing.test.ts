import { describe, expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import {
    approveDiary,
    buildEntry,
    createPendingDiary,
    createPublishedDiary,
    decideDiary,
    listDiaryIds,
} from "../factories/diaries";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { dependencies } from "../support/test-server";

const ORIGINAL_TEXT = buildEntry().text;
const EDITED_TEXT = "The swelling was worse than I wrote.";

async function createEditedDiary() {
    const fixture = await createPublishedDiary();
    const { diary, authorClient } = fixture;
    await authorClient.patch(`/diaries/${diary.id}`, {
        entries: [buildEntry({ id: diary.entries[0].id, text: EDITED_TEXT })],
    });
    return fixture;
}

async function listPublicTexts(diaryId: string) {
    const response = await guestClient.get(`/diaries/${diaryId}`);
    return response.body.entries.map(({ text }: { text: string }) => text);
}

describe("PATCH /diaries/:id", () => {
    it("keeps the approved text public while an edit is pending", async () => {
        const { diary } = await createEditedDiary();

        expect(await listPublicTexts(diary.id)).toEqual([ORIGINAL_TEXT]);
    });

    it("shows the author the pending edit", async () => {
        const { diary, authorClient } = await createEditedDiary();

        const response = await authorClient.get(`/diaries/${diary.id}`);

        expect(response.body.entries).toMatchObject([{ text: EDITED_TEXT, status: "pending" }]);
    });

    it("publishes an edit on approval", async () => {
        const { diary } = await createEditedDiary();

        await approveDiary(diary.id);

        expect(await listPublicTexts(diary.id)).toEqual([EDITED_TEXT]);
    });

    it("keeps the approved text public after an edit is rejected", async () => {
        const { diary } = await createEditedDiary();

        await decideDiary(diary.id, { decision: "reject", reason: "It contains a phone number." });

        expect(await listPublicTexts(diary.id)).toEqual([ORIGINAL_TEXT]);
    });

    it("adds one entry when the request is repeated", async () => {
        const { diary, authorClient } = await createPublishedDiary();
        const body = { entries: [buildEntry({ id: crypto.randomUUID(), dayNumber: 7 })] };
        await authorClient.patch(`/diaries/${diary.id}`, body);

        const response = await authorClient.patch(`/diaries/${diary.id}`, body);

        expect(response.body.entries).toHaveLength(2);
    });

    it("leaves an unchanged entry approved", async () => {
        const { diary, authorClient } = await createPublishedDiary();

        const response = await authorClient.patch(`/diaries/${diary.id}`, { entries: diary.entries });

        expect(response.body.entries[0].status).toBe("approved");
    });

    it("returns a rejected diary to review on resubmission", async () => {
        const { diary, authorClient } = await createPendingDiary();
        await decideDiary(diary.id, { decision: "reject", reason: "It contains a phone number." });

        const response = await authorClient.patch(`/diaries/${diary.id}`, { entries: diary.entries });

        expect(response.body).toMatchObject({ status: "pending", entries: [{ rejectionReason: null }] });
    });

    it("moves a diary to the top of the feed when a new entry is approved", async () => {
        const older = await createPublishedDiary();
        const newer = await createPublishedDiary();
        dependencies.clock.advance(1000);
        await older.authorClient.patch(`/diaries/${older.diary.id}`, { entries: [buildEntry({ dayNumber: 7 })] });

        await approveDiary(older.diary.id);

        expect(await listDiaryIds(guestClient)).toEqual([older.diary.id, newer.diary.id]);
    });

    it("keeps a diary's position in the feed when an edit is approved", async () => {
        const older = await createEditedDiary();
        const newer = await createPublishedDiary();
        dependencies.clock.advance(1000);

        await approveDiary(older.diary.id);

        expect(await listDiaryIds(guestClient)).toEqual([newer.diary.id, older.diary.id]);
    });

    it("answers 404 to another user", async () => {
        const { diary } = await createPublishedDiary();
        const { client } = await createUser();

        expect((await client.patch(`/diaries/${diary.id}`, { entries: [buildEntry()] })).status).toBe(404);
    });

    it("answers 404 for the id of an entry in another diary", async () => {
        const other = await createPublishedDiary();
        const { diary, authorClient } = await createPendingDiary();

        const response = await authorClient.patch(`/diaries/${diary.id}`, { entries: other.diary.entries });

        expect(response.status).toBe(404);
    });

    it("keeps a replaced photo public until the edit is approved, then deletes it", async () => {
        const author = await createUser();
        const photoKey = await createPhoto(author.user.id);
        const { diary } = await createPublishedDiary({ author, entries: [{ photoKeys: [photoKey] }] });
        await author.client.patch(`/diaries/${diary.id}`, { entries: [{ ...diary.entries[0], photoKeys: [] }] });
        expect((await guestClient.get(`/media/${photoKey}`)).status).toBe(200);

        await approveDiary(diary.id);

        expect((await author.client.get(`/media/${photoKey}`)).status).toBe(404);
    });
});

describe("DELETE /diaries/:id/entries/:entryId", () => {
    it("removes the public entry and its photo without a review", async () => {
        const author = await createUser();
        const photoKey = await createPhoto(author.user.id);
        const entries = [{}, { dayNumber: 7, text: EDITED_TEXT, photoKeys: [photoKey] }];
        const { diary } = await createPublishedDiary({ author, entries });

        await author.client.delete(`/diaries/${diary.id}/entries/${diary.entries[1].id}`);

        expect(await listPublicTexts(diary.id)).toEqual([ORIGINAL_TEXT]);
        expect((await author.client.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("refuses to delete the only entry of 20 characters", async () => {
        const { diary, authorClient } = await createPublishedDiary();

        const response = await authorClient.delete(`/diaries/${diary.id}/entries/${diary.entries[0].id}`);

        expect(response.body.code).toBe("diary_text_too_short");
    });
});

describe("DELETE /diaries/:id", () => {
    it("removes the diary and its photos", async () => {
        const author = await createUser();
        const photoKey = await createPhoto(author.user.id);
        const { diary } = await createPublishedDiary({ author, entries: [{ photoKeys: [photoKey] }] });

        await author.client.delete(`/diaries/${diary.id}`);

        expect((await author.client.get("/me/diaries")).body.items).toEqual([]);
        expect((await author.client.get(`/media/${photoKey}`)).status).toBe(404);
    });

    it("answers 404 to another user", async () => {
        const { diary } = await createPublishedDiary();
        const { client } = await createUser();

        expect((await client.delete(`/diaries/${diary.id}`)).status).toBe(404);
    });
});

import { describe, expect, it } from "vitest";
import { deleteDiaryData, exportDiaryData } from "@/modules/diaries/personal-data";
import { createUser } from "../factories/accounts";
import { createPendingDiary, createPublishedDiary, decideDiary, listDiaryIds } from "../factories/diaries";
import { guestClient } from "../support/api-client";
import { database } from "../support/test-server";

async function createReader() {
    const fixture = await createPublishedDiary();
    const { user, client } = await createUser();
    return { ...fixture, reader: user, readerClient: client, path: `/diaries/${fixture.diary.id}` };
}

describe("likes", () => {
    it("counts concurrent likes by one user once", async () => {
        const { readerClient, path } = await createReader();

        await Promise.all([1, 2, 3].map(() => readerClient.put(`${path}/like`)));

        expect((await readerClient.get(path)).body).toMatchObject({ isLiked: true, likeCount: 1 });
    });

    it("subtracts a repeated removal once", async () => {
        const { readerClient, path } = await createReader();
        await readerClient.put(`${path}/like`);
        await readerClient.delete(`${path}/like`);

        expect((await readerClient.delete(`${path}/like`)).body).toEqual({ isLiked: false, likeCount: 0 });
    });

    it("answers 404 for a pending diary", async () => {
        const { diary } = await createPendingDiary();
        const { client } = await createUser();

        expect((await client.put(`/diaries/${diary.id}/like`)).status).toBe(404);
    });
});

describe("comments", () => {
    it("pages newest first", async () => {
        const { readerClient, path } = await createReader();
        for (const text of ["First", "Second"]) await readerClient.post(`${path}/comments`, { text });

        const { body: firstPage } = await guestClient.get(`${path}/comments?limit=1`);
        const { body: secondPage } = await guestClient.get(`${path}/comments?limit=1&cursor=${firstPage.nextCursor}`);

        expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ text: "Second" }, { text: "First" }]);
    });

    it("stores one comment for a retry with the same id", async () => {
        const { readerClient, path } = await createReader();
        const comment = { id: crypto.randomUUID(), text: "Did it hurt?" };
        await readerClient.post(`${path}/comments`, comment);

        const response = await readerClient.post(`${path}/comments`, comment);

        expect(response.body).toMatchObject(comment);
        expect((await guestClient.get(path)).body.commentCount).toBe(1);
    });

    it("lets the commenter delete a comment", async () => {
        const { readerClient, path } = await createReader();
        const { body: comment } = await readerClient.post(`${path}/comments`, { text: "Did it hurt?" });

        await readerClient.delete(`/comments/${comment.id}`);

        expect((await guestClient.get(path)).body.commentCount).toBe(0);
    });

    it("does not let the diary's author delete a reader's comment", async () => {
        const { readerClient, authorClient, path } = await createReader();
        const { body: comment } = await readerClient.post(`${path}/comments`, { text: "This looks staged." });

        expect((await authorClient.delete(`/comments/${comment.id}`)).status).toBe(404);
    });

    it("omits the comments of a blocked user", async () => {
        const { reader, readerClient, authorClient, path } = await createReader();
        await readerClient.post(`${path}/comments`, { text: "Did it hurt?" });

        await authorClient.put(`/me/blocks/${reader.id}`);

        expect((await authorClient.get(`${path}/comments`)).body.items).toEqual([]);
    });

    it("refuses a comment from a user whom the author blocked", async () => {
        const { reader, readerClient, authorClient, path } = await createReader();
        await authorClient.put(`/me/blocks/${reader.id}`);

        expect((await readerClient.post(`${path}/comments`, { text: "Hello" })).body.code).toBe("comment_not_allowed");
    });

    it("omits the comments of a hidden diary", async () => {
        const { diary, readerClient, path } = await createReader();
        await readerClient.post(`${path}/comments`, { text: "Did it hurt?" });

        await decideDiary(diary.id, { decision: "reject", reason: "It is an advertisement." });

        expect((await guestClient.get(`${path}/comments`)).body.items).toEqual([]);
    });
});

describe("personal data", () => {
    it("subtracts a deleted user's likes and comments from other diaries", async () => {
        const { reader, readerClient, authorClient, path } = await createReader();
        await readerClient.put(`${path}/like`);
        for (const client of [readerClient, readerClient, authorClient])
            await client.post(`${path}/comments`, { text: "Hi" });

        await database.transaction((transaction) => deleteDiaryData(transaction, reader.id));

        expect((await guestClient.get(path)).body).toMatchObject({ likeCount: 0, commentCount: 1 });
    });

    it("deletes the user's diaries", async () => {
        const { author } = await createPublishedDiary();

        await database.transaction((transaction) => deleteDiaryData(transaction, author.id));

        expect(await listDiaryIds(guestClient)).toEqual([]);
    });

    it("exports pending entries", async () => {
        const { author, diary } = await createPendingDiary();

        const exportedData = await exportDiaryData(database, author.id);

        expect(exportedData.diaries).toMatchObject([{ entries: [{ text: diary.entries[0].text }] }]);
    });
});

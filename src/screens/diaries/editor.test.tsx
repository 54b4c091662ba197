import { screen, userEvent } from "@testing-library/react-native";
import type { Diary } from "@/types/diary";
import { buildUser } from "../../../test/fixtures/accounts";
import { buildDiary, buildDiaryEntry } from "../../../test/fixtures/diaries";
import { pressButton } from "../../../test/support/controls";
import {
    addPhotos,
    buildSubmittedDiary,
    ENTRY_TEXT,
    getLastBody,
    listRequests,
    mockDiaryLists,
    mockSubmission,
    openOrderEditor,
    waitForSubmission,
    writeText,
} from "../../../test/support/diaryEditor";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const user = buildUser();

async function chooseOrder() {
    await pressButton(/Choose an order or a treatment/);
    await userEvent.press(await screen.findByRole("radio", { name: /Double eyelid, incisional/ }));
}

async function openUpdateEditor(query: string, overrides: Partial<Diary> = {}) {
    const diary = buildDiary({ authorId: user.id, orderId: "order-1", ...overrides });
    mockDiaryLists([diary]);
    mockApi.onGet("/diaries/diary-1").reply(200, diary);
    mockApi.onPatch("/diaries/diary-1").reply(200, diary);
    await renderApp({ path: `diary-editor?${query}`, user });
}

describe("a new diary", () => {
    it("is submitted with the chosen order", async () => {
        mockDiaryLists();
        mockSubmission();
        await renderApp({ path: "diary-editor", user });
        await chooseOrder();
        await userEvent.press(screen.getByRole("checkbox", { name: "Day 3" }));
        await writeText();

        await pressButton("Submit for review");

        await waitForSubmission();
        expect(getLastBody("post", "/diaries")).toMatchObject({
            orderId: "order-1",
            entries: [{ dayNumber: 3, text: ENTRY_TEXT }],
        });
    });

    it("needs an order or a treatment", async () => {
        await renderApp({ path: "diary-editor", user });
        await writeText();

        await pressButton("Submit for review");

        expect(await screen.findByRole("alert", { name: "Please choose an order or a treatment." })).toBeOnTheScreen();
    });

    it("needs 20 code points of text", async () => {
        await openOrderEditor();
        await writeText("😀".repeat(19));

        await pressButton("Submit for review");

        expect(await screen.findByText("Please write at least 20 characters in one entry.")).toBeOnTheScreen();
    });

    it("does not count zero-width spaces as text", async () => {
        await openOrderEditor();

        await writeText("Sore\u200B\u200B");

        expect(screen.getByText("4 of at least 20 characters")).toBeOnTheScreen();
    });

    it("takes no tenth photo in an entry", async () => {
        await openOrderEditor();

        await addPhotos(...Array.from({ length: 9 }, (_value, index) => `${index}.jpg`));

        expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
    });

    it("cannot be written by a clinic account", async () => {
        await renderApp({ path: "diary-editor", user: buildUser({ role: "clinic" }) });

        expect(await screen.findByText("Diaries are for patients")).toBeOnTheScreen();
    });
});

describe("an update", () => {
    it("adds an entry when the order already has a diary", async () => {
        await openUpdateEditor("orderId=order-1&dayNumber=30");
        await writeText("Healed.");

        await pressButton("Submit for review");

        await waitForSubmission();
        expect(getLastBody("patch", "/diaries/diary-1").entries).toMatchObject([{ dayNumber: 30, text: "Healed." }]);
    });

    it("shows the reviewer's reason while a rejected entry is edited", async () => {
        const entries = [buildDiaryEntry({ status: "rejected", rejectionReason: "It contains a phone number." })];

        await openUpdateEditor("diaryId=diary-1&isResubmission=true", { entries });

        expect(await screen.findByText(/It contains a phone number/)).toBeOnTheScreen();
    });

    it("resubmits only the rejected entries, with their photos", async () => {
        const rejectedEntry = buildDiaryEntry({ id: "entry-2", status: "rejected", photoKeys: ["photo-1"] });
        await openUpdateEditor("diaryId=diary-1&isResubmission=true", { entries: [buildDiaryEntry(), rejectedEntry] });
        await writeText();

        await pressButton("Submit for review");

        await waitForSubmission();
        expect(getLastBody("patch", "/diaries/diary-1").entries).toMatchObject([
            { id: "entry-2", text: ENTRY_TEXT, photoKeys: ["photo-1"] },
        ]);
    });
});

describe("a failed submission", () => {
    it("uploads only the failed photo on retry", async () => {
        mockApi.onPost("/media").replyOnce(200, { photoKey: "first-key" });
        mockApi.onPost("/media").networkErrorOnce();
        mockSubmission();
        await openOrderEditor();
        await writeText();
        await addPhotos("a.jpg", "b.jpg");
        await pressButton("Submit for review");

        await pressButton("Retry photo 2");

        await waitForSubmission();
        expect(getLastBody("post", "/diaries").entries[0].photoKeys).toEqual(["first-key", "key-1"]);
    });

    it("shows the server's reason for refusing a photo and keeps the text", async () => {
        mockApi.onPost("/media").reply(413, { code: "photo_too_large", message: "That photo is over 10 MB." });
        await openOrderEditor();
        await writeText();
        await addPhotos("a.jpg");

        await pressButton("Submit for review");

        expect(await screen.findByText(/That photo is over 10 MB/)).toBeOnTheScreen();
        expect(screen.getByLabelText("How is it going?")).toHaveDisplayValue(ENTRY_TEXT);
    });

    it("is shown on the draft when the editor was closed during the request", async () => {
        let failRequest = () => {};
        const response = new Promise<[number, object]>((resolve) => {
            failRequest = () => resolve([500, { code: "internal_error", message: "Please try again." }]);
        });
        mockApi.onPost("/diaries").reply(() => response);
        mockDiaryLists([buildDiary()]);
        await renderApp({ path: "my-diaries", user });
        await pressButton("Write a diary");
        await chooseOrder();
        await writeText();
        await pressButton("Submit for review");
        await pressButton("Close");
        await screen.findByText("Sending…");

        failRequest();

        expect(await screen.findByText(/Your draft is safe. Please try again/)).toBeOnTheScreen();
    });

    it("uploads a photo again after the server purged it", async () => {
        mockApi.onPost("/diaries").networkErrorOnce();
        mockApi.onPost("/diaries").replyOnce(400, { code: "photo_unavailable", message: "Add the photo again." });
        mockSubmission();
        await openOrderEditor();
        await writeText();
        await addPhotos("a.jpg");
        await pressButton("Submit for review");
        await screen.findByText(/Your draft is safe/);

        await pressButton("Submit for review");

        await waitForSubmission();
        expect(getLastBody("post", "/diaries").entries[0].photoKeys).toEqual(["key-2"]);
    });

    it("applies an edit that was made after the response was lost", async () => {
        const editedText = "Swollen, and now a little sore.";
        mockApi.onPost("/diaries").networkErrorOnce();
        mockApi.onPost("/diaries").reply(() => [200, buildSubmittedDiary(listRequests("post", "/diaries")[0]?.data)]);
        mockApi.onPatch("/diaries/diary-1").reply(200, buildDiary());
        await openOrderEditor();
        await writeText();
        await pressButton("Submit for review");
        await screen.findByText(/Your draft is safe/);
        await writeText(editedText);

        await pressButton("Submit for review");

        await waitForSubmission();
        const idempotencyKeys = listRequests("post", "/diaries").map(({ headers }) => headers?.["Idempotency-Key"]);
        expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);
        expect(getLastBody("patch", "/diaries/diary-1").entries).toMatchObject([{ text: editedText }]);
    });
});

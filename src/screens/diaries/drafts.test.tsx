import { act, screen, waitFor } from "@testing-library/react-native";
import { useSessionStore } from "@/stores/session";
import { buildUser } from "../../../test/fixtures/accounts";
import { pressButton } from "../../../test/support/controls";
import {
    addPhotos,
    ENTRY_TEXT,
    getLastBody,
    listRequests,
    mockSubmission,
    openOrderEditor,
    waitForSubmission,
    writeText,
} from "../../../test/support/diaryEditor";
import { mockApi, renderApp, setOnline } from "../../../test/support/renderApp";

const user = buildUser();

async function queueDraft() {
    await openOrderEditor();
    await writeText();
    await setOnline(false);
    await pressButton("Submit when online");
    await screen.findByText("Waiting to send");
}

describe("a draft", () => {
    it("delivers its text and three photos from durable storage after the app was killed offline", async () => {
        const { adapters, unmount } = await openOrderEditor();
        await setOnline(false);
        await writeText();
        await addPhotos("a.jpg", "b.jpg", "c.jpg");
        const durableUris = [...adapters.storedFiles.keys()].map(adapters.files.getUri);
        unmount();
        mockSubmission();
        await renderApp({ path: "my-diaries", user, adapters });

        await pressButton(new RegExp(ENTRY_TEXT));
        await pressButton("Submit for review");

        await waitForSubmission();
        expect(adapters.files.appendUploadPart.mock.calls.map(([, , { uri }]) => uri)).toEqual(durableUris);
        expect(getLastBody("post", "/diaries").entries).toMatchObject([
            { text: ENTRY_TEXT, photoKeys: ["key-1", "key-2", "key-3"] },
        ]);
    });

    it("is deleted with its photo files after submission", async () => {
        mockSubmission();
        const { adapters } = await openOrderEditor();
        await writeText();
        await addPhotos("a.jpg");

        await pressButton("Submit for review");

        expect(await screen.findByText("No diaries yet")).toBeOnTheScreen();
        expect(adapters.storedFiles.size).toBe(0);
    });

    it("is sent on reconnection when it was submitted offline", async () => {
        mockSubmission();
        await queueDraft();

        await setOnline(true);

        await waitForSubmission();
        expect(listRequests("post", "/diaries")).toHaveLength(1);
    });

    it("stays queued after a server error and is sent at the next attempt", async () => {
        mockApi.onPost("/diaries").replyOnce(500, { code: "internal_error", message: "Please try again." });
        mockSubmission();
        await queueDraft();
        await setOnline(true);
        await waitFor(() => expect(listRequests("post", "/diaries")).toHaveLength(1));

        await act(() => jest.advanceTimersByTimeAsync(30_000));

        await waitForSubmission();
        expect(listRequests("post", "/diaries")).toHaveLength(2);
    });

    it("leaves the queue with the reason when the server refuses it", async () => {
        mockApi
            .onPost("/diaries")
            .reply(409, { code: "diary_exists_for_order", message: "This order already has a diary." });
        await queueDraft();

        await setOnline(true);

        expect(await screen.findByText(/Your draft is safe. This order already has a diary/)).toBeOnTheScreen();
        expect(screen.getByText("Draft")).toBeOnTheScreen();
    });

    it("is deleted with its photo files when its author signs out", async () => {
        const { adapters, unmount } = await openOrderEditor();
        await writeText();
        await addPhotos("a.jpg");
        unmount();
        const profileApp = await renderApp({ path: "profile", user, adapters });

        await pressButton("Sign out");

        await waitFor(() => expect(adapters.storedFiles.size).toBe(0));
        profileApp.unmount();
        // A restart also discards the in-memory session state.
        useSessionStore.setState(useSessionStore.getInitialState());
        await renderApp({ path: "my-diaries", user, adapters });
        expect(await screen.findByText("No diaries yet")).toBeOnTheScreen();
    });

    it("is not shown offline to the next account on the phone", async () => {
        const { adapters, unmount } = await openOrderEditor();
        await writeText();
        await screen.findByText("Draft saved on this phone");
        unmount();

        await renderApp({
            path: "diary-editor?orderId=order-1",
            user: buildUser({ id: "user-2" }),
            adapters,
            isOnline: false,
        });

        expect(await screen.findByLabelText("How is it going?")).toHaveDisplayValue("");
    });

    it("is resumed when the editor is opened for the same order", async () => {
        const { adapters, unmount } = await openOrderEditor();
        await writeText();
        await screen.findByText("Draft saved on this phone");
        unmount();

        await renderApp({ path: "diary-editor?orderId=order-1", user, adapters, isOnline: false });

        expect(await screen.findByLabelText("How is it going?")).toHaveDisplayValue(ENTRY_TEXT);
    });
});

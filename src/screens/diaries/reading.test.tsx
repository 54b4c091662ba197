import { screen, userEvent, waitFor } from "@testing-library/react-native";
import type { User } from "@/types/api";
import type { Diary } from "@/types/diary";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildComment, buildDiary, buildDiaryEntry, buildDiarySummary } from "../../../test/fixtures/diaries";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const AUTHOR = buildUser({ id: "author-1" });

function getLastFeedQuery() {
    return mockApi.history.get.filter(({ url }) => url === "/diaries").pop()?.params;
}

async function openDiary(overrides: Partial<Diary> = {}, user?: User) {
    mockApi.onGet("/diaries/diary-1").reply(200, buildDiary(overrides));
    mockApi.onGet("/diaries/diary-1/comments").reply(200, buildPage([buildComment()]));
    await renderApp({ path: "diaries/diary-1", user });
    await screen.findByText("Day by day");
}

describe("the feed", () => {
    it("marks a diary without an order as unverified", async () => {
        mockApi.onGet("/diaries").reply(200, buildPage([buildDiarySummary({ verified: false })]));

        await renderApp({ path: "diaries" });

        expect(await screen.findByText("Unverified")).toBeOnTheScreen();
    });

    it("combines the verified and category filters", async () => {
        mockApi.onGet("/diaries").reply(200, buildPage([]));
        await renderApp({ path: "diaries" });

        await userEvent.press(await screen.findByRole("checkbox", { name: "Verified only" }));
        await userEvent.press(screen.getByRole("checkbox", { name: "Nose" }));

        expect(await screen.findByText("No diaries match")).toBeOnTheScreen();
        expect(getLastFeedQuery()).toMatchObject({ verified: true, category: "nose" });
    });

    it("asks a guest to sign in before writing", async () => {
        await renderApp({ path: "diaries" });

        await pressButton("Write");

        expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
    });

    it("lists only cases in the Case Zone", async () => {
        mockApi.onGet("/diaries").reply(200, buildPage([buildDiarySummary({ isCase: true, entryCount: 4 })]));

        await renderApp({ path: "cases" });

        expect(await screen.findByText(/Verified order · 4 entries/)).toBeOnTheScreen();
        expect(getLastFeedQuery()).toMatchObject({ isCase: true });
    });

    it("labels a revoked clinic in that clinic's list", async () => {
        const clinic = { id: "clinic-1", name: "Lanting", isListed: false };
        mockApi.onGet("/diaries").reply(200, buildPage([buildDiarySummary({ clinic })]));

        await renderApp({ path: "diary-list?clinicId=clinic-1" });

        expect(await screen.findByText("Clinic no longer listed")).toBeOnTheScreen();
    });
});

describe("a diary's reader", () => {
    it("compares the before photo with the chosen day", async () => {
        const entries = [0, 7, 30].map((dayNumber) =>
            buildDiaryEntry({ id: `entry-${dayNumber}`, dayNumber, photoKeys: [`photo-${dayNumber}`] }),
        );
        await openDiary({ entries });

        await userEvent.press(screen.getByRole("radio", { name: "Day 7" }));

        expect(screen.getByLabelText("Compare Before with Day 7")).toBeOnTheScreen();
    });

    it("gets no link to a doctor who is no longer listed", async () => {
        await openDiary({ doctor: { id: "doctor-1", name: "Shen Yiran", isListed: false } });

        expect(screen.getByText("No longer listed")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /Shen Yiran/ })).toBeNull();
    });

    it("sees a like before the server answers", async () => {
        mockApi.onPut("/diaries/diary-1/like").reply(() => new Promise(() => undefined));
        await openDiary({}, buildUser());

        await userEvent.press(screen.getByRole("checkbox", { name: "Like: 12 likes" }));

        expect(await screen.findByRole("checkbox", { name: "Like: 13 likes" })).toBeChecked();
    });

    it("sees a failed like undone", async () => {
        mockApi.onPut("/diaries/diary-1/like").reply(500, { code: "internal_error", message: "Please try again." });
        await openDiary({}, buildUser());

        await userEvent.press(screen.getByRole("checkbox", { name: "Like: 12 likes" }));

        await screen.findByText("Please try again.");
        expect(await screen.findByRole("checkbox", { name: "Like: 12 likes" })).not.toBeChecked();
    });

    it("retries a failed comment with the same id", async () => {
        mockApi.onPost("/diaries/diary-1/comments").networkError();
        await openDiary({}, buildUser());
        await userEvent.paste(screen.getByLabelText("Add a comment"), "Did it hurt?");
        await pressButton("Send comment");
        await screen.findByText(/We can’t reach Mingyan/);

        await pressButton("Send comment");

        await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
        expect(mockApi.history.post[1]?.data).toBe(mockApi.history.post[0]?.data);
    });

    it("reports a comment with a reason", async () => {
        mockApi.onPost("/reports").reply(204);
        await openDiary({}, buildUser());
        await pressButton("Options for Momo’s comment");
        await pressButton("Report comment");

        await userEvent.press(await screen.findByRole("radio", { name: "Advertising or spam" }));
        await pressButton("Send report");

        await screen.findByText(/A reviewer will look at this/);
        expect(JSON.parse(mockApi.history.post[0]?.data)).toMatchObject({
            targetType: "comment",
            targetId: "comment-1",
            reason: "advertising",
        });
    });

    it("blocks the author", async () => {
        mockApi.onPut("/me/blocks/author-1").reply(204);
        await openDiary({}, buildUser());

        await pressButton("More options");
        await pressButton("Block Ruoxi");

        expect(await screen.findByText("Ruoxi is blocked")).toBeOnTheScreen();
    });
});

describe("a diary's author", () => {
    it("is offered other patients' entries of the same day", async () => {
        await openDiary({}, AUTHOR);

        await pressButton("Others on day 7");

        await waitFor(() =>
            expect(mockApi.history.get).toContainEqual(
                expect.objectContaining({
                    url: "/treatments/treatment-1/recovery-entries",
                    params: expect.objectContaining({ dayNumber: 7 }),
                }),
            ),
        );
    });

    it("is told that readers still see the approved version", async () => {
        await openDiary({ entries: [buildDiaryEntry({ status: "pending" })] }, AUTHOR);

        expect(screen.getByText(/Readers see the approved version/)).toBeOnTheScreen();
    });

    it("deletes the diary", async () => {
        mockApi.onDelete("/diaries/diary-1").reply(204);
        await openDiary({}, AUTHOR);

        await pressButton("More options");
        await pressButton("Delete diary");

        expect(await screen.findByText("Diary deleted")).toBeOnTheScreen();
    });

    it("sees a hidden diary with its reason in My diaries", async () => {
        const entries = [buildDiaryEntry({ status: "rejected", rejectionReason: "It contains a phone number." })];
        mockApi.onGet("/me/diaries").reply(200, buildPage([buildDiary({ status: "hidden", entries })]));

        await renderApp({ path: "my-diaries", user: AUTHOR });

        expect(await screen.findByText("Hidden")).toBeOnTheScreen();
        expect(screen.getByText(/It contains a phone number/)).toBeOnTheScreen();
    });
});

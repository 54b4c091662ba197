import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent } from "@testing-library/react-native";
import { Image } from "expo-image";
import { buildPage, buildUser } from "./fixtures/accounts";
import { buildClinic, buildHome, buildListing } from "./fixtures/catalog";
import { buildConversation, buildMessage, PATIENT } from "./fixtures/consultations";
import { buildDiary, buildDiarySummary } from "./fixtures/diaries";
import { fakeSocket } from "./support/fakeSocket";
import { mockApi, renderApp } from "./support/renderApp";

/** Each render of a text creates a new props object, so an identical object means that it did not render again. */
function getTextProps(text: string) {
    return screen.getByText(text, { includeHiddenElements: true }).props;
}

describe("Home", () => {
    it("shows cached content before any response", async () => {
        mockApi.onGet("/home").replyOnce(200, buildHome());
        mockApi.onGet("/home").reply(() => new Promise(() => undefined));
        const { unmount } = await renderApp();
        await screen.findByText("Lanting Aesthetic Clinic");
        unmount();

        await renderApp();

        expect(screen.getByText("Lanting Aesthetic Clinic")).toBeOnTheScreen();
    });

    it("loads the stored city in the stored language with one request", async () => {
        const city = { code: "110000", nameZh: "北京", nameEn: "Beijing" };
        await AsyncStorage.setItem("city", JSON.stringify({ state: { city }, version: 0 }));
        await AsyncStorage.setItem("settings", JSON.stringify({ state: { language: "zh" }, version: 0 }));
        mockApi.onGet("/home").reply(200, buildHome());

        await renderApp();
        await screen.findByText("Lanting Aesthetic Clinic");

        expect(mockApi.history.get).toMatchObject([
            { url: "/home", params: { cityCode: "110000" }, headers: { "Accept-Language": "zh" } },
        ]);
    });
});

it.each([
    { path: "clinics", url: "/clinics", item: buildClinic({ photoKey: "photo-1" }), maxWidth: 320 },
    { path: "diaries", url: "/diaries", item: buildDiarySummary({ coverPhotoKey: "photo-1" }), maxWidth: 640 },
])("the $path list requests thumbnails of at most $maxWidth pixels", async ({ path, url, item, maxWidth }) => {
    mockApi.onGet(url).reply(200, buildPage([item]));
    await renderApp({ path });
    await screen.findByText(/Lanting Aesthetic Clinic/);

    const photo = screen.UNSAFE_getAllByType(Image).find(({ props }) => props.recyclingKey === "photo-1");

    expect(Number(/\?width=(\d+)$/.exec(photo?.props.source.uri)?.[1])).toBeLessThanOrEqual(maxWidth);
});

describe("an unchanged row does not render again", () => {
    it("after a like", async () => {
        const otherDiary = buildDiarySummary({ id: "diary-2", title: "Another diary" });
        mockApi.onGet("/diaries").replyOnce(200, buildPage([buildDiarySummary({ likeCount: 12 }), otherDiary]));
        mockApi.onGet("/diaries").reply(200, buildPage([buildDiarySummary({ likeCount: 41 }), otherDiary]));
        mockApi.onGet("/diaries/diary-1").reply(200, buildDiary());
        mockApi.onPut("/diaries/diary-1/like").reply(204);
        await renderApp({ path: "diaries", user: buildUser() });
        await userEvent.press(await screen.findByText("The crease finally looks like mine"));
        const likeButton = await screen.findByRole("checkbox", { name: /^Like/ });
        const previousProps = getTextProps("Another diary");

        await userEvent.press(likeButton);
        await screen.findByText("41", { includeHiddenElements: true });

        expect(getTextProps("Another diary")).toBe(previousProps);
    });

    it("after a Compare toggle", async () => {
        const listings = [
            buildListing({ title: "First offer" }),
            buildListing({ id: "listing-2", title: "Second offer" }),
        ];
        mockApi.onGet("/listings").reply(200, buildPage(listings));
        await renderApp({ path: "listings?treatmentId=treatment-1" });
        const toggle = await screen.findByRole("checkbox", { name: /First offer/ });
        // Each row renders once more when the position query settles.
        await act(() => jest.runOnlyPendingTimersAsync());
        const previousProps = getTextProps("Second offer");

        await userEvent.press(toggle);
        await screen.findByRole("checkbox", { name: /First offer/, checked: true });

        expect(getTextProps("Second offer")).toBe(previousProps);
    });

    it("after a new message", async () => {
        mockApi.onGet("/conversations/conversation-1").reply(200, buildConversation());
        mockApi.onGet("/conversations/conversation-1/messages").reply(200, buildPage([buildMessage(1)]));
        await renderApp({ path: "chat?conversationId=conversation-1", user: PATIENT });
        await screen.findByText("Message 1");
        const previousProps = getTextProps("Message 1");

        await act(async () => fakeSocket.receive("message:new", buildMessage(2)));
        await screen.findByText("Message 2");

        expect(getTextProps("Message 1")).toBe(previousProps);
    });
});

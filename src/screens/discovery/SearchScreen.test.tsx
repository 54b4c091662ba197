import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useGuestSearchHistoryStore } from "@/stores/guestSearchHistory";
import type { Schemas } from "@/types/api";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildListing } from "../../../test/fixtures/catalog";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const SEARCH_BOX_LABEL = "Treatments, clinics, doctors";

function mockResults(results: Schemas["SearchResult"][]) {
    mockApi.onGet("/search").reply(200, buildPage(results));
}

function getLastSearchParameters() {
    return mockApi.history.get.filter(({ url }) => url === "/search").pop()?.params;
}

beforeEach(() => {
    useGuestSearchHistoryStore.setState({ queries: [] });
});

it("shows results while typing", async () => {
    mockResults([{ type: "listing", ...buildListing() }]);
    await renderApp({ path: "search" });

    await userEvent.type(await screen.findByLabelText(SEARCH_BOX_LABEL), "doub");

    expect(await screen.findByText("Double eyelid, incisional")).toBeOnTheScreen();
});

it("searches in the current city", async () => {
    mockResults([]);

    await renderApp({ path: "search?query=eyelid" });

    await waitFor(() => expect(getLastSearchParameters()).toMatchObject({ query: "eyelid", cityCode: "310000" }));
});

it("sends a typed price range in fen", async () => {
    mockResults([]);
    await renderApp({ path: "search?query=eyelid" });
    await pressButton(/^Filters/);

    await userEvent.paste(screen.getByLabelText("To"), "6,800");
    await pressButton("Show results");

    await waitFor(() => expect(getLastSearchParameters()).toMatchObject({ minPrice: undefined, maxPrice: 680_000 }));
});

it("refuses a maximum price below the minimum", async () => {
    mockResults([]);
    await renderApp({ path: "search?query=eyelid" });
    await pressButton(/^Filters/);

    await userEvent.paste(screen.getByLabelText("From"), "5000");
    await userEvent.paste(screen.getByLabelText("To"), "4000");
    await pressButton("Show results");

    expect(await screen.findByText("Must not be below “From”.")).toBeOnTheScreen();
});

it("widens an empty search to all cities", async () => {
    mockResults([]);
    await renderApp({ path: "search?query=eyelid" });

    await pressButton("Search all cities");

    await waitFor(() => expect(getLastSearchParameters().cityCode).toBeUndefined());
});

it("keeps a guest's submitted search on the phone", async () => {
    mockResults([]);
    await renderApp({ path: "search" });

    await userEvent.type(await screen.findByLabelText(SEARCH_BOX_LABEL), "眼", { submitEditing: true });

    await waitFor(() => expect(useGuestSearchHistoryStore.getState().queries).toEqual(["眼"]));
});

it("saves a search whose result is opened", async () => {
    mockResults([{ type: "listing", ...buildListing() }]);
    await renderApp({ path: "search?query=eyelid" });

    await pressButton(/^Double eyelid, incisional/);

    await waitFor(() => expect(useGuestSearchHistoryStore.getState().queries).toEqual(["eyelid"]));
});

it("clears the account's history", async () => {
    mockApi.onGet("/search/history").reply(200, buildPage([{ query: "botox" }]));
    mockApi.onDelete("/search/history").reply(204);
    const { adapters } = await renderApp({ path: "search", user: buildUser() });
    jest.mocked(adapters.showConfirmation).mockResolvedValue(true);

    await pressButton("Clear: Recent searches");

    await waitFor(() => expect(screen.queryByText("botox")).toBeNull());
    expect(mockApi.history.delete).toHaveLength(1);
});

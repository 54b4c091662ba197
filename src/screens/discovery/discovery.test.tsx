import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import * as Location from "expo-location";
import { POSITION_TIMEOUT_MS } from "@/services/position";
import { useCityStore } from "@/stores/city";
import { useCompareStore } from "@/stores/compare";
import { useGuestSearchHistoryStore } from "@/stores/guestSearchHistory";
import type { Schemas } from "@/types/api";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildClinic, buildListing, buildTreatment } from "../../../test/fixtures/catalog";
import { mockApi, renderApp } from "../../../test/support/renderApp";

jest.mock("expo-location");
jest.mock("expo-haptics");

const SHANGHAI = { code: "310000", nameZh: "上海", nameEn: "Shanghai", pinyin: "shanghai", lat: 31.23, lng: 121.47 };
const BEIJING = { code: "110000", nameZh: "北京", nameEn: "Beijing", pinyin: "beijing", lat: 39.9, lng: 116.41 };

function setPermission(granted: boolean) {
    const permission = { granted } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
}

function setPosition(latitude: number, longitude: number) {
    setPermission(true);
    const position = { coords: { latitude, longitude } } as Location.LocationObject;
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position);
}

async function pressButton(name: string | RegExp) {
    await userEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(() => {
    useCityStore.setState({ city: null });
    useCompareStore.setState({ items: [] });
    useGuestSearchHistoryStore.setState({ queries: [] });
    setPermission(false);
    mockApi.onGet("/cities").reply(200, buildPage([BEIJING, SHANGHAI].map((city) => ({ ...city, hasClinics: true }))));
});

describe("city picker", () => {
    it("selects the nearest city", async () => {
        setPosition(39.95, 116.3);
        await renderApp({ path: "city" });

        await pressButton("Use my location");

        await waitFor(() => expect(useCityStore.getState().city?.code).toBe(BEIJING.code));
    });

    it("asks for a manual choice far from every city", async () => {
        setPosition(34.05, -118.24);
        await renderApp({ path: "city" });

        await pressButton("Use my location");

        expect(await screen.findByText(/not near any of our cities/)).toBeOnTheScreen();
    });

    it("asks for a manual choice when permission is granted but no position arrives", async () => {
        setPermission(true);
        jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
        await renderApp({ path: "city" });
        await screen.findByRole("button", { name: "Use my location" });

        await pressButton("Use my location");
        await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

        expect(await screen.findByText(/couldn’t find your location/)).toBeOnTheScreen();
        expect(screen.getByRole("radio", { name: /Beijing/ })).toBeEnabled();
    });

    it.each(["北京市", "bei jing", "BEIJ"])("finds a city by %s", async (query) => {
        await renderApp({ path: "city" });
        await screen.findByRole("radio", { name: /Shanghai/ });

        await userEvent.paste(screen.getByLabelText("City name or pinyin"), query);

        expect(screen.getByRole("radio")).toHaveTextContent(/Beijing/);
    });

    it("stores a manual choice on the phone and in the account", async () => {
        mockApi.onPatch("/me").reply(200, buildUser({ cityCode: BEIJING.code }));
        await renderApp({ path: "city", user: buildUser() });

        await userEvent.press(await screen.findByRole("radio", { name: /Beijing/ }));

        await waitFor(() => expect(mockApi.history.patch.map(({ data }) => data)).toContain('{"cityCode":"110000"}'));
        expect(await AsyncStorage.getItem("city")).toContain(BEIJING.code);
    });
});

describe("search", () => {
    const SEARCH_BOX_LABEL = "Treatments, clinics, doctors";

    function mockResults(results: Schemas["SearchResult"][]) {
        mockApi.onGet("/search").reply(200, buildPage(results));
    }

    function getLastSearchParameters() {
        return mockApi.history.get.filter(({ url }) => url === "/search").pop()?.params;
    }

    it("shows results in the current city while typing", async () => {
        mockResults([{ type: "listing", ...buildListing() }]);
        await renderApp({ path: "search" });

        await userEvent.type(await screen.findByLabelText(SEARCH_BOX_LABEL), "doub");

        expect(await screen.findByText("Double eyelid, incisional")).toBeOnTheScreen();
        await waitFor(() =>
            expect(getLastSearchParameters()).toMatchObject({ query: "doub", cityCode: SHANGHAI.code }),
        );
    });

    it("sends a typed price range in fen", async () => {
        mockResults([]);
        await renderApp({ path: "search?query=eyelid" });
        await pressButton(/^Filters/);

        await userEvent.paste(screen.getByLabelText("To"), "6,800");
        await pressButton("Show results");

        await waitFor(() =>
            expect(getLastSearchParameters()).toMatchObject({ minPrice: undefined, maxPrice: 680_000 }),
        );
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
});

describe("Compare", () => {
    function storeListings(ids: string[]) {
        useCompareStore.setState({
            items: ids.map((id) => ({ kind: "listing", id, name: `Clinic ${id}`, photoKey: null })),
        });
    }

    async function renderComparison(listings: Partial<Schemas["ListingDetail"]>[], storedIds = ["a", "b"]) {
        storeListings(storedIds);
        const items = listings.map((overrides, index) => buildListing({ id: storedIds[index], ...overrides }));
        mockApi.onGet("/listings").reply(200, buildPage(items));
        await renderApp({ path: "compare" });
    }

    async function toggleSearchResult(result: Schemas["SearchResult"]) {
        mockApi.onGet("/search").reply(200, buildPage([result]));
        const { adapters } = await renderApp({ path: "search?query=lanting" });
        jest.mocked(adapters.showConfirmation).mockResolvedValue(true);
        await userEvent.press(await screen.findByRole("checkbox", { name: /^Compare/ }));
    }

    it("blocks a fifth item with a message and a warning haptic", async () => {
        storeListings(["a", "b", "c", "d"]);

        await toggleSearchResult({ type: "listing", ...buildListing() });

        expect(await screen.findByText(/compare up to 4 at a time/)).toBeOnTheScreen();
        expect(notificationAsync).toHaveBeenCalledWith("warning");
        expect(useCompareStore.getState().items).toHaveLength(4);
    });

    it("starts again with an item of another kind after confirmation", async () => {
        storeListings(["a", "b"]);

        await toggleSearchResult({ type: "clinic", ...buildClinic() });

        await waitFor(() => expect(useCompareStore.getState().items).toMatchObject([{ kind: "clinic" }]));
    });

    it("marks the lowest price", async () => {
        await renderComparison([{ priceCny: 680_000 }, { priceCny: 580_000 }]);

        expect(await screen.findByLabelText(/Lowest/)).toHaveTextContent(/¥5,800/);
    });

    it("does not rank the prices of different treatments", async () => {
        await renderComparison([{ priceCny: 680_000 }, { priceCny: 98_000, treatmentId: "treatment-2" }]);

        expect(await screen.findByText(/different treatments/)).toBeOnTheScreen();
        expect(screen.queryByText("Lowest")).toBeNull();
    });

    it("shows each match rate with its sample count, or withholds it", async () => {
        await renderComparison([{}, { clinic: buildClinic({ priceMatchRate: null }) }]);

        expect(await screen.findByLabelText("Charged the listed price")).toHaveTextContent(
            /90%18 of 20—Under 5 answers/,
        );
    });

    it("marks a withdrawn listing as unavailable and disables buying it", async () => {
        await renderComparison([{}]);

        expect(await screen.findByText("Unavailable")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Buy at Clinic b" })).toBeDisabled();
    });

    it("shows dashes for distance without a position", async () => {
        await renderComparison([{}, {}]);

        expect(within(await screen.findByLabelText("Distance")).getAllByText("—")).toHaveLength(2);
    });

    it("shows the distance from the phone's position", async () => {
        setPosition(31, 121);

        // One hundredth of a degree of latitude is 1.11 km.
        await renderComparison([{ clinic: buildClinic({ lat: 31.01, lng: 121 }) }, {}]);

        expect(await screen.findByLabelText(/Nearest/)).toHaveTextContent(/1\.1 km/);
    });
});

describe("favourites", () => {
    it("removes a favourite from the list", async () => {
        mockApi.onGet("/favourites").replyOnce(200, buildPage([{ type: "treatment", ...buildTreatment() }]));
        mockApi.onGet("/favourites").reply(200, buildPage([]));
        mockApi.onDelete("/favourites/treatment/treatment-1").reply(204);
        await renderApp({ path: "favourites", user: buildUser() });

        await pressButton("Remove Double eyelid surgery from favourites");

        expect(await screen.findByText("No favourite treatments")).toBeOnTheScreen();
    });

    it("restores the heart when saving fails", async () => {
        mockApi.onGet("/treatments/treatment-1").reply(200, buildTreatment());
        mockApi.onGet("/favourites/treatment/treatment-1").reply(200, { isFavourite: false });
        mockApi.onPut("/favourites/treatment/treatment-1").networkError();
        await renderApp({ path: "treatments/treatment-1", user: buildUser() });

        await pressButton("Add to favourites");

        expect(await screen.findByText(/can’t reach Mingyan/)).toBeOnTheScreen();
        expect(await screen.findByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
    });
});

import { screen, waitFor, within } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { addCompareItem, useCompareStore } from "@/stores/compare";
import type { Schemas } from "@/types/api";
import { buildPage } from "../../../test/fixtures/accounts";
import { buildClinic, buildListing } from "../../../test/fixtures/catalog";
import { pressControl } from "../../../test/support/controls";
import { mockLocationPermission, mockPosition } from "../../../test/support/location";
import { mockApi, renderApp } from "../../../test/support/renderApp";

jest.mock("expo-location");
jest.mock("expo-haptics");

beforeEach(() => mockLocationPermission({ isGranted: false }));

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
    await pressControl("checkbox", /^Compare/);
}

it("blocks a fifth item with a message", async () => {
    storeListings(["a", "b", "c", "d"]);

    await toggleSearchResult({ type: "listing", ...buildListing() });

    expect(await screen.findByText(/compare up to 4 at a time/)).toBeOnTheScreen();
    expect(useCompareStore.getState().items).toHaveLength(4);
});

it("gives a warning haptic for a fifth item", async () => {
    storeListings(["a", "b", "c", "d"]);

    await toggleSearchResult({ type: "listing", ...buildListing() });

    expect(notificationAsync).toHaveBeenCalledWith("warning");
});

it("ignores an item that is added twice", () => {
    storeListings(["a"]);

    addCompareItem({ kind: "listing", id: "a", name: "Clinic a", photoKey: null });

    expect(useCompareStore.getState().items).toHaveLength(1);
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

it("shows a match rate with its sample count", async () => {
    await renderComparison([{}]);

    expect(await screen.findByLabelText("Charged the listed price")).toHaveTextContent(/90%18 of 20/);
});

it("marks a match rate below 80% as low, as the clinic's page does", async () => {
    await renderComparison([{ clinic: buildClinic({ priceMatchRate: { matchCount: 15, sampleCount: 20 } }) }]);

    expect(await screen.findByLabelText(/75%/)).toHaveTextContent(/Low$/);
});

it("says when a match rate is withheld", async () => {
    await renderComparison([{ clinic: buildClinic({ priceMatchRate: null }) }]);

    expect(await screen.findByLabelText("Charged the listed price")).toHaveTextContent(/Under 5 answers/);
});

it("marks a withdrawn listing as unavailable", async () => {
    await renderComparison([{}]);

    expect(await screen.findByText("Unavailable")).toBeOnTheScreen();
});

it("disables buying a withdrawn listing", async () => {
    await renderComparison([{}]);

    expect(await screen.findByRole("button", { name: "Buy at Clinic b" })).toBeDisabled();
});

it("shows dashes for distance without a position", async () => {
    await renderComparison([{}, {}]);

    expect(within(await screen.findByLabelText("Distance")).getAllByText("—")).toHaveLength(2);
});

it("shows the distance from the phone's position", async () => {
    mockPosition(31, 121);

    // One hundredth of a degree of latitude is 1.11 km.
    await renderComparison([{ clinic: buildClinic({ lat: 31.01, lng: 121 }) }, {}]);

    expect(await screen.findByLabelText(/Nearest/)).toHaveTextContent(/1\.1 km/);
});

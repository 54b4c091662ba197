import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import type { Schemas } from "@/types/api";
import type { Listing, ListingDetail } from "@/types/catalog";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildClinic, buildListing, buildTreatment } from "../../../test/fixtures/catalog";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

const cheapOffer = buildListing({
    id: "listing-cheap",
    priceCny: 460_000,
    depositCny: 20_000,
    clinic: buildClinic({
        id: "clinic-2",
        name: "Xinglan",
        rating: 3.1,
        priceMatchRate: { matchCount: 4, sampleCount: 10 },
    }),
});

async function openTreatment(offers: Listing[], options: Parameters<typeof renderApp>[0] = {}) {
    mockApi.onGet("/treatments/treatment-1").reply(200, buildTreatment());
    mockApi.onGet("/listings").reply(200, buildPage(offers));
    await renderApp({ path: "treatments/treatment-1", ...options });
}

async function openListing(overrides: Partial<ListingDetail> = {}) {
    mockApi.onGet("/listings/listing-1").reply(200, buildListing(overrides));
    await renderApp({ path: "listings/listing-1" });
}

describe("Treatment detail", () => {
    it("shows the listed price range", async () => {
        await openTreatment([buildListing()]);

        expect(await screen.findByText("¥4,600–6,800")).toBeOnTheScreen();
    });

    it("shows the risks", async () => {
        await openTreatment([buildListing()]);

        expect(await screen.findByText(/Swelling and uneven creases/)).toBeOnTheScreen();
    });

    it("preselects the best-rated offer and not the cheapest", async () => {
        await openTreatment([cheapOffer, buildListing()]);

        expect(await screen.findByRole("radio", { name: /Lanting/ })).toBeChecked();
    });

    it("warns beside an offer whose clinic often charged more", async () => {
        await openTreatment([cheapOffer]);

        expect(await screen.findByText("Only 4 of 10 paid as listed")).toBeOnTheScreen();
    });

    it("names the selected offer above Buy", async () => {
        await openTreatment([cheapOffer, buildListing()]);

        await pressControl("radio", /Xinglan/);

        expect(screen.getByText("Xinglan · Double eyelid, incisional")).toBeOnTheScreen();
    });

    it("loads its offers again after a failure", async () => {
        mockApi.onGet("/diaries").reply(200, buildPage([]));
        mockApi.onGet("/listings").replyOnce(429, { code: "rate_limited", message: "Please wait." });
        await openTreatment([buildListing()]);

        await pressButton("Retry");

        expect(await screen.findByRole("radio", { name: /Lanting/ })).toBeOnTheScreen();
    });

    it("opens checkout for the selected offer", async () => {
        mockApi.onGet("/listings/listing-cheap").reply(200, cheapOffer);
        await openTreatment([cheapOffer, buildListing()], { user: buildUser() });

        await pressControl("radio", /Xinglan/);
        await pressButton("Buy");

        expect(await screen.findByRole("heading", { name: "Checkout" })).toBeOnTheScreen();
        expect(mockApi.history.get).toContainEqual(expect.objectContaining({ url: "/listings/listing-cheap" }));
    });

    it("asks a guest to sign in before buying", async () => {
        await openTreatment([buildListing()]);

        await pressButton("Buy");

        expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
    });

    it("has nothing to buy in a city without offers", async () => {
        await openTreatment([]);

        expect(await screen.findByText("No offers in Shanghai yet")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
    });

    it("shares its deep link", async () => {
        const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
        await openTreatment([]);

        await pressButton("Share");

        expect(share.mock.calls[0][0].message).toBe("Double eyelid surgery\nmingyan://treatments/treatment-1");
    });
});

describe("Paid prices", () => {
    async function openWithPaidPrices(prices: Omit<Schemas["PaidPrices"], "minSampleCount">) {
        mockApi.onGet("/treatments/treatment-1/paid-prices").reply(200, { minSampleCount: 5, ...prices });
        await openTreatment([]);
    }

    it("describes the chart by its interquartile range and median", async () => {
        const histogram = [{ from: 500_000, to: 1_000_000, count: 5 }];

        await openWithPaidPrices({
            sampleCount: 5,
            lowerQuartile: 540_000,
            median: 720_000,
            upperQuartile: 960_000,
            histogram,
        });

        expect(await screen.findByLabelText(/paid ¥5,400–9,600\. The median is ¥7,200/)).toBeOnTheScreen();
    });

    it("gives only the count while the figures are withheld", async () => {
        await openWithPaidPrices({
            sampleCount: 4,
            lowerQuartile: null,
            median: null,
            upperQuartile: null,
            histogram: [],
        });

        expect(await screen.findByText(/So far: 4/)).toBeOnTheScreen();
    });
});

describe("Listing detail", () => {
    it("shows a lower price of the past 90 days", async () => {
        await openListing({ lowestRecentPrice: 610_000 });

        expect(await screen.findByText("Lowest price in the past 90 days: ¥6,100")).toBeOnTheScreen();
    });

    it("says when insurance is not included", async () => {
        await openListing({ insured: false });

        expect(await screen.findByText("No insurance")).toBeOnTheScreen();
    });

    it("says that a withdrawn listing is no longer available", async () => {
        mockApi.onGet("/listings/listing-1").reply(404, { code: "not_found", message: "It may have been removed." });
        await renderApp({ path: "listings/listing-1" });

        expect(await screen.findByText("No longer available")).toBeOnTheScreen();
    });
});

it("lists a clinic's offers whatever the current city", async () => {
    mockApi.onGet("/listings").reply(200, buildPage([buildListing()]));
    await renderApp({ path: "listings?clinicId=clinic-1" });

    await screen.findByText("Double eyelid, incisional");

    expect(mockApi.history.get.find(({ url }) => url === "/listings")?.params).toEqual({ clinicId: "clinic-1" });
});

it("narrows a clinic's offers to a category", async () => {
    mockApi
        .onGet("/listings")
        .reply(({ params }) => [200, buildPage([buildListing({ title: `Offer: ${params.category}` })])]);
    await renderApp({ path: "listings?clinicId=clinic-1" });

    await pressControl("tab", "Nose");

    expect(await screen.findByText("Offer: nose")).toBeOnTheScreen();
});

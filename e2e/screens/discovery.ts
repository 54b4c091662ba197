import type { Page } from "@playwright/test";
import type { Api } from "../support/api";
import type { ScreenCase } from "../support/screens";

const EYELID_SEARCH_PATH = "/search?query=double%20eyelid";

async function selectForCompare(page: Page, tabName: string, indexes: number[]) {
    await page.getByRole("tab", { name: tabName }).click();
    for (const index of indexes) {
        await page
            .getByRole("checkbox", { name: /^(Compare|对比)/ })
            .nth(index)
            .click();
    }
}

async function openCompare(page: Page, tabName: string, indexes: number[]) {
    await page.context().grantPermissions(["geolocation"]);
    await page.context().setGeolocation({ latitude: 31.222, longitude: 121.455 });
    await selectForCompare(page, tabName, indexes);
    await page.goto("/compare");
    await page
        .getByText(/^[\d.]+ km$/)
        .first()
        .waitFor();
}

async function getCheapestListingId(api: Api): Promise<string> {
    return (await api.get("/listings?cityCode=310000&limit=1")).items[0].id;
}

/** The stored name is shown only for a listing that the server no longer returns. */
function buildStoredComparison(listingIds: string[]) {
    const items = listingIds.map((id) => ({ kind: "listing", id, name: "Qinghe Clinic", photoKey: null }));
    return { compare: { state: { items }, version: 0 } };
}

export const discoveryScreens: ScreenCase[] = [
    { name: "city-picker", path: "/city" },
    {
        name: "city-picker-denied",
        path: "/city",
        async prepare(page, text) {
            await page.getByRole("button", { name: text("Use my location", "使用我的位置") }).click();
            await page.getByRole("alert").waitFor();
        },
    },
    { name: "city-picker-no-match", path: "/city", prepare: (page) => page.getByRole("searchbox").fill("Paris") },
    {
        name: "search-start",
        login: "new",
        async path({ account }) {
            for (const query of ["Lanting", "玻尿酸", "double eyelid"])
                await account.post("/search/history", { query });
            return "/search";
        },
    },
    { name: "search-results", isMain: true, path: `${EYELID_SEARCH_PATH}&category=eye` },
    {
        name: "search-offers",
        path: EYELID_SEARCH_PATH,
        prepare: (page, text) => selectForCompare(page, text("Offers", "服务"), [0, 2]),
    },
    {
        name: "search-doctors",
        path: EYELID_SEARCH_PATH,
        prepare: (page, text) => page.getByRole("tab", { name: text("Doctors", "医生") }).click(),
    },
    {
        name: "search-diaries",
        path: EYELID_SEARCH_PATH,
        prepare: (page, text) => page.getByRole("tab", { name: text("Diaries", "日记") }).click(),
    },
    {
        name: "search-filters",
        path: `${EYELID_SEARCH_PATH}&category=eye`,
        prepare: (page) => page.getByRole("button", { name: /^(Filters|筛选)/ }).click(),
    },
    { name: "search-empty", skipsStates: true, path: "/search?query=zzzz" },
    {
        name: "compare",
        path: "/search?query=incisional",
        prepare: (page, text) => openCompare(page, text("Offers", "服务"), [0, 1, 2, 3]),
    },
    {
        name: "compare-clinics",
        path: EYELID_SEARCH_PATH,
        prepare: (page, text) => openCompare(page, text("Clinics", "机构"), [0, 4]),
    },
    {
        name: "compare-different-treatments",
        path: "/search?query=Lanting",
        prepare: (page, text) => openCompare(page, text("Offers", "服务"), [0, 1, 2]),
    },
    {
        name: "compare-withdrawn",
        path: "/compare",
        getStoredItems: async (api) => buildStoredComparison([await getCheapestListingId(api), crypto.randomUUID()]),
    },
    {
        name: "compare-one-item",
        skipsStates: true,
        path: "/compare",
        getStoredItems: async (api) => buildStoredComparison([await getCheapestListingId(api)]),
    },
    { name: "compare-empty", skipsStates: true, path: "/compare" },
    {
        name: "favourites",
        login: "secondConsumer",
        async path({ account }) {
            const { items } = await account.get("/treatments?cityCode=310000&limit=3");
            for (const { id } of items) await account.put(`/favourites/treatment/${id}`);
            return "/favourites";
        },
    },
    { name: "favourites-empty", login: "new", path: "/favourites" },
    { name: "favourites-signed-out", skipsStates: true, path: "/favourites" },
];

import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getPosition } from "@/services/position";
import type { Clinic } from "@/types/catalog";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { buildClinic, buildDoctor } from "../../../test/fixtures/catalog";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";
import { createTestAdapters } from "../../../test/support/testAdapters";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("@/services/position");

/** 0.01° of latitude, or 1.1 km, south of the fixture clinic. */
const POSITION = { lat: 31.2186, lng: 121.4482 };

beforeEach(() => {
    jest.mocked(getPosition).mockResolvedValue({ status: "located", position: POSITION });
    mockApi.onGet("/listings").reply(200, buildPage([]));
});

async function openClinic(overrides: Partial<Clinic> = {}, options: Parameters<typeof renderApp>[0] = {}) {
    mockApi.onGet("/clinics/clinic-1").reply(200, buildClinic(overrides));
    await renderApp({ path: "clinics/clinic-1", ...options });
}

function getRequestParameters(path: string) {
    return mockApi.history.get.filter(({ url }) => url === path).map(({ params }) => params);
}

describe("Clinic detail", () => {
    it("shows the licence", async () => {
        await openClinic();

        expect(await screen.findByText(/No\. 3101060428/)).toBeOnTheScreen();
    });

    it("shows the map pin", async () => {
        await openClinic();

        expect(await screen.findByTestId("map")).toBeOnTheScreen();
    });

    it("opens a photo in the viewer", async () => {
        await openClinic({ photoKeys: ["photo-1", "photo-2"] });

        await pressButton("Photo 2 of 2");

        expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
    });

    it("shows a match rate with its sample count", async () => {
        await openClinic({ priceMatchRate: { matchCount: 18, sampleCount: 20 } });

        expect(await screen.findByText("18 of 20")).toBeOnTheScreen();
    });

    it("says when a match rate is withheld", async () => {
        await openClinic({ doctorMatchRate: null });

        expect(await screen.findByText("Too few answers")).toBeOnTheScreen();
    });

    it("labels a clinic without ratings as new", async () => {
        await openClinic({ rating: null, ratingCount: 0 });

        expect(await screen.findByText("New")).toBeOnTheScreen();
    });

    it("opens a consultation with the chosen doctor", async () => {
        const doctors = [buildDoctor(), buildDoctor({ id: "doctor-2", name: "Gu Mingyuan" })];
        await openClinic({ doctors }, { user: buildUser() });

        await pressButton("Consult");
        const sheet = within(screen.getByLabelText("Choose a doctor"));
        await userEvent.press(sheet.getByRole("button", { name: /Gu Mingyuan/ }));

        await waitFor(() => expect(mockApi.history.post[0]?.data).toBe(JSON.stringify({ doctorId: "doctor-2" })));
    });
});

describe("Clinic detail on a phone that cannot show a map", () => {
    const openClinicWithoutMap = () => openClinic({}, { adapters: { ...createTestAdapters(), PinMap: undefined } });

    it("shows the address and the distance", async () => {
        await openClinicWithoutMap();

        expect(await screen.findByText("1.1 km")).toBeOnTheScreen();
        expect(screen.getByText("88 Yunshu Road, Jing’an")).toBeOnTheScreen();
        expect(screen.queryByTestId("map")).toBeNull();
    });

    it("copies the address", async () => {
        await openClinicWithoutMap();

        await pressButton("Copy address");

        expect(setStringAsync).toHaveBeenCalledWith("88 Yunshu Road, Jing’an");
    });
});

describe("Clinic list", () => {
    const farClinic = buildClinic({ id: "clinic-0", name: "Yunhe", lat: 31.4 });
    const clinics = [farClinic, buildClinic()];

    async function openClinicList() {
        mockApi.onGet("/clinics").reply(200, buildPage(clinics));
        mockApi.onGet("/cities/310000/clinic-locations").reply(200, buildPage(clinics));
        await renderApp({ path: "clinics" });
        await screen.findByText("Yunhe");
    }

    it("requests only curated clinics once the filter is on", async () => {
        await openClinicList();

        await pressControl("checkbox", "Curated");

        await waitFor(() =>
            expect(getRequestParameters("/clinics")).toContainEqual({ cityCode: "310000", curated: true }),
        );
    });

    it("puts the nearest clinic first", async () => {
        await openClinicList();

        await pressControl("tab", "Nearest");

        await waitFor(() => expect(screen.getAllByText(/^(Yunhe|Lanting)/)[0]).toHaveTextContent(/Lanting/));
    });

    it("sends neither the position nor the order by distance", async () => {
        await openClinicList();

        await pressControl("tab", "Nearest");

        await waitFor(() =>
            expect(getRequestParameters("/clinics")[1]).toEqual({ ids: "clinic-0,clinic-1", limit: 20 }),
        );
    });

    it("returns to the rating order when location is refused", async () => {
        jest.mocked(getPosition).mockResolvedValue({ status: "denied" });
        await openClinicList();

        await pressControl("tab", "Nearest");

        expect(await screen.findByText(/We couldn’t get your location/)).toBeOnTheScreen();
        expect(screen.getByRole("tab", { name: "Top rated" })).toBeSelected();
    });

    it("warns about a clinic that often charged more", async () => {
        mockApi
            .onGet("/clinics")
            .reply(200, buildPage([buildClinic({ priceMatchRate: { matchCount: 4, sampleCount: 10 } })]));

        await renderApp({ path: "clinics" });

        expect(await screen.findByText("Only 4 of 10 paid as listed")).toBeOnTheScreen();
    });

    it("offers another city when this one has no clinics", async () => {
        mockApi.onGet("/clinics").reply(200, buildPage([]));
        await renderApp({ path: "clinics" });

        expect(await screen.findByRole("button", { name: "Change city" })).toBeOnTheScreen();
    });
});

it("shows a doctor's verification, specialty and clinic", async () => {
    mockApi.onGet("/doctors/doctor-1").reply(200, buildDoctor({ clinics: [buildClinic()] }));
    await renderApp({ path: "doctors/doctor-1" });

    expect(await screen.findByText("Verified doctor")).toBeOnTheScreen();
    expect(screen.getByText("Eyes")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Lanting Aesthetic Clinic/ })).toBeOnTheScreen();
});

it("lists the eye specialists of the current city", async () => {
    mockApi.onGet("/doctors").reply(200, buildPage([buildDoctor()]));
    await renderApp({ path: "eye-specialists" });

    expect(await screen.findByRole("button", { name: "Consult Dr. Shen Yiran" })).toBeOnTheScreen();
    expect(getRequestParameters("/doctors")).toEqual([{ specialty: "eye", cityCode: "310000" }]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { POSITION_TIMEOUT_MS } from "@/services/position";
import { useCityStore } from "@/stores/city";
import { buildPage, buildUser } from "../../../test/fixtures/accounts";
import { pressButton, pressControl } from "../../../test/support/controls";
import { mockLocationPermission, mockPosition } from "../../../test/support/location";
import { mockApi, renderApp } from "../../../test/support/renderApp";

jest.mock("expo-location");

const SHANGHAI = { code: "310000", nameZh: "上海", nameEn: "Shanghai", pinyin: "shanghai", lat: 31.23, lng: 121.47 };
const BEIJING = { code: "110000", nameZh: "北京", nameEn: "Beijing", pinyin: "beijing", lat: 39.9, lng: 116.41 };

beforeEach(() => {
    useCityStore.setState({ city: null });
    mockLocationPermission({ isGranted: false });
    mockApi.onGet("/cities").reply(200, buildPage([BEIJING, SHANGHAI].map((city) => ({ ...city, hasClinics: true }))));
});

it("selects the nearest city", async () => {
    mockPosition(39.95, 116.3);
    await renderApp({ path: "city" });

    await pressButton("Use my location");

    await waitFor(() => expect(useCityStore.getState().city?.code).toBe(BEIJING.code));
});

it("asks for a manual choice far from every city", async () => {
    mockPosition(34.05, -118.24);
    await renderApp({ path: "city" });

    await pressButton("Use my location");

    expect(await screen.findByText(/not near any of our cities/)).toBeOnTheScreen();
});

it("asks for a manual choice when permission is granted but no position arrives", async () => {
    mockLocationPermission({ isGranted: true });
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
    await renderApp({ path: "city" });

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

it("stores a manual choice on the phone", async () => {
    await renderApp({ path: "city" });

    await pressControl("radio", /Beijing/);

    expect(await AsyncStorage.getItem("city")).toContain(BEIJING.code);
});

it("copies a manual choice to the account", async () => {
    mockApi.onPatch("/me").reply(200, buildUser({ cityCode: BEIJING.code }));
    await renderApp({ path: "city", user: buildUser() });

    await pressControl("radio", /Beijing/);

    await waitFor(() => expect(mockApi.history.patch.map(({ data }) => data)).toContain('{"cityCode":"110000"}'));
});
